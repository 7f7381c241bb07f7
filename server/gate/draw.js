// Checks that every kind of draw shares.
import { isDeepStrictEqual } from 'node:util';
import { formatDate, isDate, vietnamTime } from '../../rules/index.js';
import { groupBy } from '../groupBy.js';
import { conflict, quote } from './refusal.js';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const dateProblem = (date) => (isDate(date) ? null : `date ${quote(date)} is not a YYYY-MM-DD date`);

export const sampleProblem = ({ sample }) => (sample ? 'sample results are invented and never stored' : null);

export const withWeekday = (date) => formatDate(date, 'dddd DD/MM/YYYY');

export const wrongDay = ({ name, drawDays }, date) =>
  `${name} does not draw on ${withWeekday(date)}; ` +
  `it draws on ${drawDays.map((day) => WEEKDAYS[day]).join(', ')}`;

export const notStarted = (name, date, start) =>
  `${name} has not drawn yet: the draw starts at ${vietnamTime(start)} on ${formatDate(date)}, Vietnam time`;

/**
 * Settles entries that name the same draw. Exact repeats count once. Where they differ there is no
 * telling which is right, so none passes.
 */
export function settleRepeats(entries, contentOf) {
  for (const group of groupBy(entries, ({ key }) => key).values()) {
    const [first, ...repeats] = group;
    if (repeats.every((entry) => isDeepStrictEqual(contentOf(entry), contentOf(first)))) {
      for (const entry of repeats) entry.outcome = { change: 'unchanged' };
    } else {
      const outcome = conflict(
        'contradiction',
        `${first.label} is listed more than once, with different numbers`,
      );
      for (const entry of group) entry.outcome = outcome;
    }
  }
}
