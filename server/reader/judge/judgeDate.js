import { weekdayOf } from '../../../rules/index.js';
import { finding, isConfirmed, NOT_FOUND, tally } from './tally.js';

const NEEDED_SUPPORT = 0.75;

/**
 * The printed weekday and the issuer's draw days catch most misread dates, but not 18 for 11 or 2021
 * for 2027. So a date also needs a second print, or repeated clear views of its only one, and any other
 * date that would pass the same checks counts heavily against it.
 */
export function judgeDate({ dates, weekdays }, { isDrawDay, drawsDaily }) {
  const isNamedDay = (date) => weekdays.includes(weekdayOf(date));
  const isPossible = (date) => isDrawDay(date) && (weekdays.length === 0 || isNamedDay(date));
  const rank = ({ value, support }) => support * (isPossible(value) ? 1 : 0.4);
  const [best, ...others] = tally(dates).sort((a, b) => rank(b) - rank(a));
  if (!best) return NOT_FOUND;

  const rival = others.find(({ value }) => isPossible(value));
  const lead = best.support - 3 * (rival?.support ?? 0);
  const isPrintedTwice = best.votes[1]?.strength >= 0.45;
  const [first] = best.votes;
  const isClear = isConfirmed(first, 2, 0.95) || isConfirmed(first, 3, 0.85);
  const isWitnessed = isPrintedTwice || (isClear && !rival && (!drawsDaily || isNamedDay(best.value)));
  return finding(best.value, lead / NEEDED_SUPPORT, !isWitnessed || !isPossible(best.value));
}
