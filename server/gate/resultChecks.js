// What a station's result must be, whatever is stored.
import {
  drawsOn,
  drawWindow,
  formatDate,
  getStation,
  isTetBreak,
  numbersOf,
  PRIZE_TABLES,
  prizesProblem,
  resultStatus,
  SERIES_CODE,
} from '../../rules/index.js';
import { dateProblem, notStarted, sampleProblem, wrongDay } from './draw.js';
import { quote } from './refusal.js';

const MOST_SERIES_CODES = 20;

export const noNorthernDraw = (date) => `the North does not draw on ${formatDate(date)}, for Tet`;

function scheduleProblem(station, date, now) {
  if (isTetBreak(station.region, date)) return noNorthernDraw(date);
  if (!drawsOn(station.id, date)) return wrongDay(station, date);
  const { start } = drawWindow(station.region, date);
  return now < start ? notStarted(station.name, date, start) : null;
}

function codesProblem(region, codes) {
  if (codes == null) return null;
  if (!Array.isArray(codes) || codes.length > MOST_SERIES_CODES)
    return `specialCodes must be a list of at most ${MOST_SERIES_CODES} series codes`;
  if (region !== 'N' && codes.length > 0) return 'only Northern draws have series codes';
  const malformed = codes.findIndex((code) => typeof code !== 'string' || !SERIES_CODE.test(code));
  if (malformed >= 0) return `series code ${quote(codes[malformed])} must look like 10CS`;
  return new Set(codes).size < codes.length ? 'a series code is listed twice' : null;
}

/** Names the tiers that lack numbers; null when none does. */
export function shortfall(region, prizes) {
  const short = PRIZE_TABLES[region].tiers
    .map(({ tier, count }) => ({ tier, count, has: numbersOf(prizes, tier).length }))
    .filter(({ count, has }) => has < count)
    .map(({ tier, count, has }) => (has ? `${tier} has ${has} of ${count} numbers` : `${tier} is missing`));
  return short.length ? short.join(', ') : null;
}

// Some sources fill a draw that they lack with zeros, and every ticket would lose against it.
function placeholderProblem(region, prizes) {
  const isAllZeros = prizes.every(({ numbers }) => numbers.every((number) => Number(number) === 0));
  return isAllZeros && resultStatus(region, prizes) === 'complete'
    ? 'every number is zero, so this is no draw'
    : null;
}

// `claimed` is the status that a file gives; the operator's route leaves it to be derived.
function statusProblem(region, prizes, claimed) {
  const status = resultStatus(region, prizes);
  if (claimed === 'complete') return shortfall(region, prizes);
  if (claimed === 'pending') return status === 'pending' ? null : 'a pending result cannot have numbers';
  if (claimed !== undefined && claimed !== 'live')
    return `status ${quote(claimed)} is not pending, live or complete`;
  return status === 'pending' ? 'there are no numbers; to take a result back, withdraw it' : null;
}

export function resultProblem(submission, now) {
  const { stationId, date, prizes, specialCodes, status } = submission;
  const station = getStation(stationId);
  if (!station) return `unknown stationId ${quote(stationId)}`;
  return (
    sampleProblem(submission) ??
    dateProblem(date) ??
    scheduleProblem(station, date, now) ??
    prizesProblem(station.region, prizes) ??
    placeholderProblem(station.region, prizes) ??
    codesProblem(station.region, specialCodes) ??
    statusProblem(station.region, prizes, status)
  );
}
