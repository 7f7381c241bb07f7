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
const ANNIVERSARY = /KY ?NIEM|MUNG|[-/.]1[89]\d\d/;

const WEEKDAYS = [/CH[UI]?NHAT/, /THU?HAI/, /THU?BA(?![YV])/, /THUTU/, /THU?NAM/, /THU?SAU/, /THU?BA[YV]/];

function matches(line, pattern, cap = 1) {
  const text = line.text.replace(/O(?=\d)|(?<=[\d-])O/g, '0');
  return [...text.matchAll(pattern)]
    .map(({ 1: day, 2: month, 3: year, indices }) => ({
      value: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
      certainty: Math.min(cap, ...indices.slice(1).map((span) => leastCertainty(line, ...span))),
      box: boxOf(line, ...indices[0]),
      digits: day + month + year,
    }))
    .filter(({ value }) => isDate(value));
}

/** Whole dates, day first, other than those that the artwork commemorates. */
export function datesIn(line) {
  if (ANNIVERSARY.test(line.text)) return [];
  const dates = PATTERNS.flatMap((pattern) => matches(line, pattern));
  if (dates.length > 0 || !/\d ?[-/.] ?\d|NGAY/.test(line.text)) return dates;
  return matches(line, LOOSE, LOOSE_CERTAINTY).filter(
    ({ digits }) => digits.length > 6 || !line.text.includes(digits),
  );
}

/** Days of the week that the line names; 0 is Sunday. */
export function weekdaysIn(line) {
  const { text } = lettersOf(line);
  return WEEKDAYS.flatMap((pattern, weekday) => (pattern.test(text) ? [weekday] : []));
}
