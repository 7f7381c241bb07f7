import { isDate, vietnamInstant } from '../../rules/index.js';

// Spreadsheets add a time to dates. One with a zone could mean another day, so it does not match.
const TIME = String.raw`(?:[ T]\d{1,2}:\d\d(?::\d\d(?:\.0+)?)?(?: ?[AP]M)?)?`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[-/.](\d\d?)[-/.](\d\d?)${TIME}$`);
const YEAR_LAST = new RegExp(String.raw`^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)${TIME}$`);
const WITH_MONTH_NAME = /^(\d\d?)[- ]([a-z]{3})[a-z]*[- ](\d{4}|\d\d)$/i;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function dateOf(year, month, day) {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDate(date) ? date : null;
}

function unambiguousDate(text) {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return dateOf(...yearFirst.slice(1));
  const [, day, month, year] = WITH_MONTH_NAME.exec(text) ?? [];
  return year && dateOf(year, String(MONTHS.indexOf(month.toLowerCase()) + 1), day);
}

/** The `date` that text names, day first as in Vietnam, and what it would be if read `monthFirst`. */
export function readDate(text) {
  const date = unambiguousDate(text);
  if (date) return { date, monthFirst: date };
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  return year ? { date: dateOf(year, second, first), monthFirst: dateOf(year, first, second) } : {};
}

function daysCovered(dates) {
  const sorted = dates.toSorted();
  return vietnamInstant(sorted.at(-1)) - vietnamInstant(sorted[0]);
}

/**
 * A row that shows a file's dates to be month first, as an American spreadsheet saves them; else undefined.
 * The signs are that more rows fit the schedule that way or, as many fitting, that they lie closer together.
 */
export function monthFirstRow(rows, fitsSchedule) {
  const differing = rows.filter(({ date, monthFirst }) => date !== monthFirst);
  if (differing.length === 0) return undefined;
  const fitting = (reading) =>
    rows.filter((row) => row[reading] && fitsSchedule(row, row[reading])).map((row) => row[reading]);
  const [asWritten, swapped] = [fitting('date'), fitting('monthFirst')];
  const isMonthFirst =
    swapped.length === asWritten.length
      ? swapped.length > 1 && daysCovered(swapped) < daysCovered(asWritten)
      : swapped.length > asWritten.length;
  return isMonthFirst ? (differing.find(({ date }) => !date) ?? differing[0]) : undefined;
}
