import { distance } from 'fastest-levenshtein';
import { looksLikeMoney } from '../interpret/numbers.js';
import { finding, FIRM, NOT_FOUND, tally } from './tally.js';

// More than any one print can give.
const NEEDED_SUPPORT = 1.45;

function candidates({ numbers, dates }, isNorthern) {
  const spelled = numbers.filter(({ isSpelled }) => isSpelled).map(({ value }) => value);
  const isOtherFigure = (value) =>
    (looksLikeMoney(value) && !spelled.includes(value)) ||
    dates.some(({ digits, certainty }) => certainty > 0.8 && digits.includes(value));
  const sightings = numbers.filter(({ value }) => !isOtherFigure(value));
  const sixDigits = sightings.filter(({ value }) => value.length === 6);
  if (!isNorthern) return sixDigits;
  // Five digits may be a Northern number, or the six printed with an end cut off.
  const isPart = (value) => value.startsWith('0') || sixDigits.some((six) => six.value.includes(value));
  return sightings
    .filter(({ value }) => value.length === 6 || !isPart(value))
    .map((sighting) => ({ ...sighting, value: sighting.value.replace(/^0(?=\d{5})/, '') }));
}

const heightOf = ({ views }) => views[0].box.height;

const isPrintedTwice = ({ votes }) => votes[1]?.strength >= 0.45;

/** Whether a rival is better explained as a second ticket than as a slip, or a neighbour's edge. */
function isAnotherTicket(rival, best) {
  const [vote] = rival.votes;
  if (isPrintedTwice(rival)) return true;
  if (vote.strength < FIRM) return false;
  const size = heightOf(vote) / Math.max(...best.votes.map(heightOf));
  return distance(rival.value, best.value) > 1 || (size > 0.65 && size < 1.5);
}

/** A number is proved by two separate prints, in digits or in words, that outweigh any other number. */
export function judgeNumber(evidence, isNorthern) {
  const tallied = tally(candidates(evidence, isNorthern));
  const best = tallied.find(({ value }) => !isNorthern || value.length === 5);
  if (!best) return NOT_FOUND;
  const rivals = tallied.filter((other) => other !== best);
  const lead = best.support - (rivals[0]?.support ?? 0);
  const isOnlySpelled = best.votes.every(({ views }) => views[0].isSpelled);
  const isContested = rivals.some((rival) => isAnotherTicket(rival, best));
  return {
    ...finding(best.value, lead / NEEDED_SUPPORT, isContested || isOnlySpelled),
    isCrowded: isPrintedTwice(best) && rivals.some(isPrintedTwice),
  };
}
