import { distance } from 'fastest-levenshtein';
import { addDays, weekdayOf } from '../../../rules/index.js';
import { range } from '../maths.js';
import { finding, FIRM, isConfirmed, isPrintedTwice, NOT_FOUND, tally, TWO_PRINTS } from './tally.js';

const NEEDED_SUPPORT = 0.75;
// Tickets in people's hands are for the last month's draws or the next few.
const CURRENT_DAYS = { past: 30, coming: 3 };

const unpadded = (date) => date.replaceAll('-0', '-');
const isOneDigitApart = (a, b) => distance(a, b) === 1 || distance(unpadded(a), unpadded(b)) === 1;

/**
 * Whether a later, current draw is one digit away: the 18th from the 11th, the 15th from the 1st, 2027 from
 * 2021. People mostly check their newest ticket, so damage to that date is a likely cause of this one.
 */
function hasLaterTwin(date, today, isPossible) {
  return range(CURRENT_DAYS.past + CURRENT_DAYS.coming + 1)
    .map((day) => addDays(today, day - CURRENT_DAYS.past))
    .some((twin) => twin > date && isOneDigitApart(twin, date) && isPossible(twin));
}

/** Whether several views read a print clearly, in a line that says little else. */
function isClear({ views }) {
  const apart = { views: views.filter(({ isPassing }) => !isPassing) };
  return isConfirmed(apart, 2, 0.95) || isConfirmed(apart, 3, 0.85);
}

/** A date whose day of the week is proved with no help from the issuer, by a second print or by name. */
export function provenDay({ dates, weekdays }) {
  const [best] = tally(dates);
  if (!best || best.votes[0].strength < FIRM) return null;
  const isProven = weekdays.length > 0 ? weekdays.includes(weekdayOf(best.value)) : isPrintedTwice(best);
  return isProven ? best.value : null;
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
  const isDayChecked = !drawsDaily || isNamedDay(best.value);
  const isInQuestion = Boolean(rival) || hasLaterTwin(best.value, today, isPossible);
  const isWitnessed =
    (isPrintedTwice(best) &&
      best.votes[0].strength >= FIRM &&
      (!isInQuestion || best.support >= TWO_PRINTS)) ||
    (isClear(best.votes[0]) && isDayChecked && !isInQuestion);
  return {
    ...finding(best.value, lead / NEEDED_SUPPORT, !isWitnessed || !isPossible(best.value)),
    isUnlabelled: !isPrintedTwice(best) && !isNamedDay(best.value),
  };
}
