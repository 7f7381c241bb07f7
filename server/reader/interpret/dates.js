import { isDate } from '../../../rules/index.js';
import { boxOf, leastCertainty, lettersOf } from './phrases.js';

const YEAR = '(20[0-4]\\d)';
const SEPARATOR = ' ?[-/.] ?';
const PATTERNS = [
  new RegExp(`(3[01]|[0-2]?\\d)${SEPARATOR}([01]?\\d)${SEPARATOR}${YEAR}`, 'dg'),
  /(\d\d?) ?THANG ?(\d\d?) ?NAM ?(20[0-4]\d)/dg,
];
// With a separator lost, the digits can be split in more than one way: these are only guesses.
const LOOSE = new RegExp(`(3[01]|[0-2]?\\d)[-/.,: ]{0,3}(1[0-2]|0?\\d)[-/.,: ]{0,3}${YEAR}(?!\\d)`, 'dg');
const LOOSE_CERTAINTY = 0.45;
const ANNIVERSARY = /KY ?NIEM|MUNG(?!AY)|[-/.]1[89]\d\d/;

// The accents of "Thứ" often cost it a letter.
const ORDINAL = '(TH[UI]?|T[A-Z]?U|HI?U)';
const WEEKDAYS = [
  /CH[UI]?NHAT/,
  ...['HAI', 'BA(?![YV])', '(?<=U)TU', 'NAM', 'SAU', 'BA[YV]'].map((name) => new RegExp(ORDINAL + name)),
];
const DRAW_LABEL = /M[OD]R?(THUONG|NGAY)/;
const DATE_WORDS = /NGAY|THANG|NAM|KYVE|LOAI(VE)?/g;
const CAPTION_LETTERS = 10;

/** A 15th, 23rd or 31st that has lost its second digit falls on the same weekday; the gap gives it away. */
function hasGapAfterDay({ marks }, [, day, month, year]) {
  const gap = (before, after) => marks[after[0]].place - marks[before[1] - 1].place;
  return day[1] - day[0] === 1 && gap(day, month) > 1.35 * gap(month, year);
}

function matches(line, pattern, cap = 1) {
  const text = line.text.replace(/O(?=\d)|(?<=[\d-])O/g, '0');
  return [...text.matchAll(pattern)]
    .map(({ 1: day, 2: month, 3: year, indices }) => ({
      value: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
      certainty: Math.min(
        hasGapAfterDay(line, indices) ? LOOSE_CERTAINTY : cap,
        ...indices.slice(1).map((span) => leastCertainty(line, ...span)),
      ),
      box: boxOf(line, ...indices[0]),
      digits: day + month + year,
    }))
    .filter(({ value }) => isDate(value));
}

/** A line about a day that the artwork commemorates. */
export const isAnniversary = ({ text }) => ANNIVERSARY.test(text);

function wholeDates(line) {
  const dates = PATTERNS.flatMap((pattern) => matches(line, pattern));
  if (dates.length > 0 || !/\d ?[-/. ] ?\d|NGAY/.test(line.text)) return dates;
  return matches(line, LOOSE, LOOSE_CERTAINTY).filter(
    ({ digits }) => digits.length > 6 || !line.text.includes(digits),
  );
}

/** Whole dates, day first. One among other words, as in the artwork's caption, `isPassing`. */
export function datesIn(line) {
  const letters = lettersOf(line).text;
  const isLabelled = DRAW_LABEL.test(letters) || weekdaysIn(line).length > 0;
  const isPassing = !isLabelled && letters.replace(DATE_WORDS, '').length >= CAPTION_LETTERS;
  return wholeDates(line).map((date) => ({ ...date, isPassing }));
}

/** Days of the week that the line names; 0 is Sunday. */
export function weekdaysIn(line) {
  const { text } = lettersOf(line);
  return WEEKDAYS.flatMap((pattern, weekday) => (pattern.test(text) ? [weekday] : []));
}
