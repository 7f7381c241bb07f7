import { DAY_MS } from './calendar.js';
import { PRIZE_TABLES } from './prizes.js';
import { drawPhase, drawWindow } from './schedule.js';
import { getStation } from './stations.js';

export const SERIES_CODE = /^\d{1,2}[A-Z]{2}$/;

export const numbersOf = (prizes, tier) => prizes.find((prize) => prize.tier === tier)?.numbers ?? [];

/** Why these cannot be a draw's numbers, whole or so far, as a sentence; null when they can. */
export function prizesProblem(region, prizes) {
  if (!Array.isArray(prizes)) return 'prizes must be a list of { tier, numbers }';
  const seen = new Set();
  for (const prize of prizes) {
    const rule = PRIZE_TABLES[region].tiers.find(({ tier }) => tier === prize?.tier);
    if (!rule) return `${JSON.stringify(prize?.tier)} is not a tier of region ${region}`;
    const { tier, count, digits } = rule;
    if (seen.has(tier)) return `${tier} is listed twice`;
    seen.add(tier);
    if (!Array.isArray(prize.numbers)) return `${tier} needs a list of numbers`;
    if (prize.numbers.length > count)
      return `${tier} has ${prize.numbers.length} numbers; a draw has ${count}`;
    for (const number of prize.numbers) {
      if (typeof number !== 'string') return `${tier} number ${JSON.stringify(number)} must be a string`;
      if (number.length !== digits || /\D/.test(number))
        return `${tier} number "${number}" must be ${digits} digits`;
    }
  }
  return null;
}

/** `pending` with no numbers, `complete` with every tier filled, and `live` in between. */
export function resultStatus(region, prizes) {
  if (PRIZE_TABLES[region].tiers.every(({ tier, count }) => numbersOf(prizes, tier).length === count))
    return 'complete';
  return prizes.some(({ numbers }) => numbers.length > 0) ? 'live' : 'pending';
}

/** The instant from which a result that is still not complete counts as missing. */
export const missingFrom = (region, date) => drawWindow(region, date).end + DAY_MS;

/** What to tell people about a result: `upcoming`, `drawing`, `late`, `missing` or `complete`. */
export function drawStage({ stationId, date, status }, now) {
  if (status === 'complete') return 'complete';
  const { region } = getStation(stationId);
  const phase = drawPhase(region, date, now);
  if (phase === 'after') return now < missingFrom(region, date) ? 'late' : 'missing';
  return phase === 'during' || status === 'live' ? 'drawing' : 'upcoming';
}
