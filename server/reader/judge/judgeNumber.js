import { distance } from 'fastest-levenshtein';
import { looksLikeMoney } from '../interpret/numbers.js';
import { finding, NOT_FOUND, tally } from './tally.js';

// More than any one print can give.
const NEEDED_SUPPORT = 1.45;
const FIRM = 0.75;

function candidates({ numbers, dates }, isNorthern) {
  const spelled = numbers.filter(({ isSpelled }) => isSpelled).map(({ value }) => value);
  const sightings = numbers.filter(
    ({ value }) =>
      (!looksLikeMoney(value) || spelled.includes(value)) &&
      !dates.some(({ digits }) => digits.includes(value)),
  );
  const sixDigits = sightings.filter(({ value }) => value.length === 6);
  if (!isNorthern) return sixDigits;
  // Five digits may be a Northern number, or the six printed with an end cut off.
  const isPart = (value) => value.startsWith('0') || sixDigits.some((six) => six.value.includes(value));
  return sightings
    .filter(({ value }) => (value.length === 6 ? value.startsWith('0') : !isPart(value)))
    .map((sighting) => ({ ...sighting, value: sighting.value.slice(-5) }));
}

const heightOf = ({ views }) => views[0].box.height;

/** Whether a rival is better explained as a second ticket than as a slip, or a neighbour's edge. */
function isAnotherTicket(rival, best) {
  const firm = rival.votes.filter(({ strength }) => strength >= FIRM);
  if (rival.votes.filter(({ strength }) => strength >= 0.45).length >= 2) return true;
  if (firm.length === 0) return false;
  const size = heightOf(firm[0]) / Math.max(...best.votes.map(heightOf));
  return distance(rival.value, best.value) > 1 || (size > 0.65 && size < 1.5);
}

/** A number is proved by two separate prints, in digits or in words, that outweigh any other number. */
export function judgeNumber(evidence, isNorthern) {
  const [best, ...rivals] = tally(candidates(evidence, isNorthern));
  if (!best) return NOT_FOUND;
  const lead = best.support - (rivals[0]?.support ?? 0);
  const isOnlySpelled = best.votes.every(({ views }) => views[0].isSpelled);
  const isCrowded = rivals.some((rival) => isAnotherTicket(rival, best));
  return { ...finding(best.value, lead / NEEDED_SUPPORT, isCrowded || isOnlySpelled), isCrowded };
}
