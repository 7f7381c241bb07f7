// Invented draws. 2026-03-11 is a Wednesday: Đồng Nai, Cần Thơ, Sóc Trăng, Đà Nẵng, Khánh Hòa, Bắc Ninh and Mega.
import { addDays, getStation, REGIONS, stationsOn, vietnamInstant } from '../../../rules/index.js';
import { sampleResult, sampleVietlott } from '../../feed/samples.js';

export const WEDNESDAY = '2026-03-11';
export const THAT_EVENING = vietnamInstant(WEDNESDAY, '21:00');

const LONG_AFTER = Date.parse('2100-01-01');

/** A whole draw, the same each time, with any tiers in `changes` replaced. */
export function draw(stationId, date = WEDNESDAY, changes = {}) {
  const { prizes } = sampleResult(getStation(stationId), date, LONG_AFTER);
  return {
    stationId,
    date,
    prizes: prizes.map(({ tier, numbers }) => ({ tier, numbers: changes[tier] ?? numbers })),
  };
}

/** Every station's draw on the `days` days up to `lastDate`. */
export const drawsUpTo = (lastDate, days) =>
  Array.from({ length: days }, (_, index) => addDays(lastDate, index + 1 - days)).flatMap((date) =>
    REGIONS.flatMap((region) => stationsOn(region, date)).map(({ id }) => draw(id, date)),
  );

export const firstTiers = (whole, count) => ({ ...whole, prizes: whole.prizes.slice(0, count) });

export function vietlottDraw(game, date = WEDNESDAY) {
  const { sample, ...record } = sampleVietlott(game, date, LONG_AFTER);
  return record;
}

export const jsonLines = (records) => records.map((record) => `${JSON.stringify(record)}\n`).join('');
