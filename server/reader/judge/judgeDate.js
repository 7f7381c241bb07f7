import { distance } from 'fastest-levenshtein';
import { addDays, weekdayOf } from '../../../rules/index.js';
import { finding, isConfirmed, NOT_FOUND, tally } from './tally.js';

const NEEDED_SUPPORT = 0.75;
// Tickets in people's hands are for the last month's draws or the next few.
const CURRENT_DAYS = { past: 30, coming: 3 };

const unpadded = (date) => date.replaceAll('-0', '-');
const isOneDigitApart = (a, b) => distance(a, b) === 1 || distance(unpadded(a), unpadded(b)) === 1;

/** Whether an old date is one digit from a current one, as 2021 is from 2027 with a stroke lost to glare. */
function hasCurrentTwin(date, today, isPossible) {
  const first = addDays(today, -CURRENT_DAYS.past);
  if (date >= first) return false;
  const current = Array.from({ length: CURRENT_DAYS.past + CURRENT_DAYS.coming + 1 }, (_, day) =>
    addDays(first, day),
  );
  return current.some((twin) => isOneDigitApart(twin, date) && isPossible(twin));
}

/**
 * The printed weekday and the issuer's draw days catch most misread dates, but not 18 for 11 or 2021
 * for 2027. So a date also needs a second print, or repeated clear views of its only one, and any other
 * date that would pass the same checks counts heavily against it.
 */
export function judgeDate({ dates, weekdays }, { isDrawDay, drawsDaily, today }) {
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
  const isDayChecked = !drawsDaily || isNamedDay(best.value);
  const isWitnessed =
    isPrintedTwice || (isClear && isDayChecked && !rival && !hasCurrentTwin(best.value, today, isPossible));
  return finding(best.value, lead / NEEDED_SUPPORT, !isWitnessed || !isPossible(best.value));
}
