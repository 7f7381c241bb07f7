import fc from 'fast-check';
import { PRIZE_TABLES, STATIONS } from '../index.js';

export const SEEDED = { seed: 20260311, numRuns: 500 };

export const digits = (length) =>
  fc.integer({ min: 0, max: 10 ** length - 1 }).map((number) => String(number).padStart(length, '0'));

export function completeResult(region) {
  const prizes = PRIZE_TABLES[region].tiers.map(({ tier, count, digits: length }) =>
    fc.array(digits(length), { minLength: count, maxLength: count }).map((numbers) => ({ tier, numbers })),
  );
  const stationIds = STATIONS.filter((station) => station.region === region).map(({ id }) => id);
  return fc.record({ stationId: fc.constantFrom(...stationIds), prizes: fc.tuple(...prizes) });
}

/** A result from lines such as `G6: '1111 2222 3333'`. */
export const resultOf = (stationId, tiers) => ({
  stationId,
  status: 'complete',
  prizes: Object.entries(tiers).map(([tier, numbers]) => ({ tier, numbers: numbers.split(' ') })),
});
