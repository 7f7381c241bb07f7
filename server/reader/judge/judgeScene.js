// Whether the photo shows one ticket, and not several, a results table or a receipt.
import { distance } from 'fastest-levenshtein';
import { enclose } from '../boxes.js';
import { FIRM, tally } from './tally.js';

// A ticket is half as tall as it is wide; two, one above the other, are square.
const TALLEST_TICKET = 0.8;

/** A results table lists many numbers of five digits; a ticket has only scraps of its own. */
function isResultsTable({ numbers, prizeRows }) {
  const isScrap = (value) => numbers.some((other) => other.value !== value && other.value.includes(value));
  const listed = tally(numbers).filter(
    ({ value, votes }) => value.length === 5 && votes[0].strength >= FIRM && !isScrap(value),
  );
  return prizeRows >= 3 || listed.length >= 4;
}

function isTooTall({ numbers, dates, issuers, lotteryWords, legibleBoxes }) {
  const boxes = [...numbers, ...dates, ...issuers].map(({ box }) => box).concat(lotteryWords);
  if (dates.length === 0) return false;
  const { angle } = dates[0].box;
  return enclose(boxes, angle).height > TALLEST_TICKET * enclose([...boxes, ...legibleBoxes], angle).width;
}

function hasTwoDates({ dates }) {
  const [first, ...others] = tally(dates).filter(({ votes }) => votes[0].strength >= FIRM);
  return others.some(({ value }) => distance(value, first.value) > 1);
}

export function judgeScene(evidence) {
  const isTable = isResultsTable(evidence);
  const isCrowded = isTooTall(evidence) || hasTwoDates(evidence);
  return { isTable, isCrowded, isOneTicket: evidence.lotteryWords.length > 0 && !isTable && !isCrowded };
}
