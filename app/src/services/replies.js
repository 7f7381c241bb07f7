// What the app accepts from the feed, and which of two copies of a result it believes.
import { getStation, isDate, prizesProblem, resultStatus, stationsOn, VIETLOTT_GAMES } from '../../../rules';
import { RequestError } from './RequestError';

const timeOf = (updatedAt) => (updatedAt ? Date.parse(updatedAt) : 0);

/** Whether `next` may take the place of `held`: real beats sample, and otherwise an older copy never wins. */
export function supersedes(next, held) {
  if (Boolean(next.sample) !== Boolean(held.sample)) return !next.sample || !held.updatedAt;
  return timeOf(next.updatedAt) >= timeOf(held.updatedAt);
}

export function isDrawResult(result) {
  const region = getStation(result?.stationId)?.region;
  return (
    Boolean(region) &&
    isDate(result.date) &&
    !prizesProblem(region, result.prizes) &&
    result.status === resultStatus(region, result.prizes) &&
    !Number.isNaN(timeOf(result.updatedAt)) &&
    Array.isArray(result.specialCodes ?? [])
  );
}

export const isVietlottDraw = (draw) =>
  Boolean(VIETLOTT_GAMES[draw?.game]) &&
  isDate(draw.date) &&
  Array.isArray(draw.numbers) &&
  draw.numbers.length === 6 &&
  Array.isArray(draw.tiers) &&
  draw.tiers.every((tier) => typeof tier?.name === 'string') &&
  [
    draw.drawNo,
    draw.bonus ?? 0,
    draw.jackpot1,
    draw.jackpot2 ?? 0,
    ...draw.numbers,
    ...draw.tiers.flatMap(({ winners, amount }) => [winners, amount]),
  ].every(Number.isFinite);

function requireAll(records, isValid) {
  if (!Array.isArray(records) || !records.every(isValid)) throw new RequestError('malformed');
  return records;
}

export const acceptVietlott = (records) => requireAll(records, isVietlottDraw);

/** One result for each station that draws that day: the one in `records`, unless `held` has a newer one. */
export function acceptResults(records, { region, date, held = [] }) {
  requireAll(records, (result) => isDrawResult(result) && result.date === date);
  return stationsOn(region, date).map(({ id }) => {
    const isStation = ({ stationId }) => stationId === id;
    const next = records.find(isStation) ?? {
      stationId: id,
      date,
      status: 'pending',
      prizes: [],
      updatedAt: null,
    };
    const before = held.find(isStation);
    return before && !supersedes(next, before) ? before : next;
  });
}
