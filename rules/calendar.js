// Dates are `YYYY-MM-DD` strings in Vietnam time, and instants are epoch milliseconds.
// Everything is computed in UTC, so the device's own zone never matters.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const VIETNAM_OFFSET_MS = 7 * HOUR_MS;

const vietnamWallClock = (instant) => dayjs.utc(instant + VIETNAM_OFFSET_MS);
const isoDate = (day) => day.toISOString().slice(0, 10);

export const isDate = (text) =>
  typeof text === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(text) && isoDate(dayjs.utc(text)) === text;

export const vietnamDate = (instant) => isoDate(vietnamWallClock(instant));

export const vietnamTime = (instant) => vietnamWallClock(instant).format('HH:mm');

/** The instant at which clocks in Vietnam show `time` (`HH:MM`) on `date`. */
export const vietnamInstant = (date, time = '00:00') => Date.parse(`${date}T${time}:00+07:00`);

/** 0 is Sunday. */
export const weekdayOf = (date) => dayjs.utc(date).day();

export const addDays = (date, days) => vietnamDate(vietnamInstant(date) + days * DAY_MS);

export const formatDate = (date, pattern = 'DD/MM/YYYY') => dayjs.utc(date).format(pattern);
