import { addDays, MINUTE_MS, vietnamInstant, weekdayOf } from './calendar.js';
import { getStation, STATIONS } from './stations.js';

export const REGIONS = ['S', 'C', 'N'];

const DRAW_START = { S: '16:15', C: '17:15', N: '18:15' };
const DRAW_WINDOW_MS = 30 * MINUTE_MS;
const HUE_SUNDAYS_SINCE = '2022-01-02';

// The first day of each lunar year, by the Vietnamese calendar.
const TET_DAYS = `
  2010-02-14 2011-02-03 2012-01-23 2013-02-10 2014-01-31 2015-02-19 2016-02-08 2017-01-28 2018-02-16
  2019-02-05 2020-01-25 2021-02-12 2022-02-01 2023-01-22 2024-02-10 2025-01-29 2026-02-17 2027-02-06
  2028-01-26 2029-02-13 2030-02-02 2031-01-23 2032-02-11 2033-01-31 2034-02-19 2035-02-08 2036-01-28`
  .trim()
  .split(/\s+/);
const TET_BREAK = new Set(TET_DAYS.flatMap((tet) => [-1, 0, 1, 2].map((day) => addDays(tet, day))));

/** The North rests on Tet's eve and first three days; the other regions draw through. */
export const isTetBreak = (region, date) => region === 'N' && TET_BREAK.has(date);

export function drawsOn(stationId, date) {
  const station = getStation(stationId);
  const weekday = weekdayOf(date);
  if (!station?.drawDays.includes(weekday) || isTetBreak(station.region, date)) return false;
  return !(stationId === 'hue' && weekday === 0 && date < HUE_SUNDAYS_SINCE);
}

export const stationsOn = (region, date) =>
  STATIONS.filter((station) => station.region === region && drawsOn(station.id, date));

/** The station's last `count` draw dates on or before `date`, newest first. */
export function recentDrawDates(stationId, date, count) {
  if (!getStation(stationId)) throw new RangeError(`Unknown station "${stationId}"`);
  const dates = [];
  for (let day = date; dates.length < count; day = addDays(day, -1)) {
    if (drawsOn(stationId, day)) dates.push(day);
  }
  return dates;
}

/** The instants between which a region's numbers are drawn. */
export function drawWindow(region, date) {
  const start = vietnamInstant(date, DRAW_START[region]);
  return { start, end: start + DRAW_WINDOW_MS };
}

/** Where `now` stands to the draw window: `before`, `during` or `after`. */
export function drawPhase(region, date, now) {
  const { start, end } = drawWindow(region, date);
  if (now < start) return 'before';
  return now < end ? 'during' : 'after';
}
