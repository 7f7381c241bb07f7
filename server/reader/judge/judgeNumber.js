import { distance } from 'fastest-levenshtein';
import { looksLikeMoney } from '../interpret/numbers.js';
import { finding, FIRM, isConfirmed, isPrintedTwice, NOT_FOUND, tally, TWO_PRINTS } from './tally.js';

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

// The tightest box, since a coarse detection is loose.
const heightOf = ({ views }) => Math.min(...views.map(({ box }) => box.height));

/** Blur can turn a 3 into an 8 in both prints, so two glances must be very sure, or borne out by a third. */
function isBorneOut({ votes }) {
  const views = votes.flatMap((vote) => vote.views);
  return views.length > 2 || views.every(({ certainty }) => certainty >= 0.95);
}

const isWellRead = ({ votes }) => votes[0].strength >= FIRM && isConfirmed(votes[0], 2, 0.9);

/** Whether a rival is better explained as a second ticket than as a slip, or a neighbour's edge. */
function isAnotherTicket(rival, best) {
  const [vote] = rival.votes;
  if (isPrintedTwice(rival)) return true;
  if (vote.views[0].isSpelled && vote.strength >= 0.7) return true;
  // Poor views of a clear print must not wear it down, unless some of them read it as the best number.
  const isMisread = best.votes.some(({ print }) => print === vote.print);
  if (vote.strength < FIRM && (isMisread || !isConfirmed(vote, 2, 0.95))) return false;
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
  // A ticket prints its number in digits, on a line of its own; a newspaper under it does not.
  const isSetApart = best.votes.some(({ views }) => views.some(({ isAlone }) => isAlone));
  const isContested = rivals.some((rival) => isAnotherTicket(rival, best));
  const isPlainlyOther = (rival) =>
    isPrintedTwice(rival) || (isWellRead(rival) && distance(rival.value, best.value) > 2);
  return {
    ...finding(best.value, lead / TWO_PRINTS, isContested || !isSetApart || !isBorneOut(best)),
    isCrowded: isPrintedTwice(best) && rivals.some(isPlainlyOther),
  };
}
