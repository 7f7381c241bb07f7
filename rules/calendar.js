// Dates are `YYYY-MM-DD` strings in Vietnam time, and instants are epoch milliseconds.
// Everything is computed in UTC, so the device's own zone never matters.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const VIETNAM_OFFSET_MS = 7 * HOUR_MS;

// These run for every saved ticket and imported row, so they use Date, which is several times quicker than dayjs.
// Date rolls 30 February over into March, hence the second look at the day.
export const isDate = (text) =>
  typeof text === 'string' &&
  /^(?!00)\d{4}-\d{2}-\d{2}$/.test(text) &&
  new Date(text).getUTCDate() === Number(text.slice(8));

export const vietnamDate = (instant) => new Date(instant + VIETNAM_OFFSET_MS).toISOString().slice(0, 10);

export const vietnamTime = (instant) => dayjs.utc(instant + VIETNAM_OFFSET_MS).format('HH:mm');

/** The instant at which clocks in Vietnam show `time` (`HH:MM`) on `date`. */
export const vietnamInstant = (date, time = '00:00') => Date.parse(`${date}T${time}:00+07:00`);

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const addDays = (date, days) => vietnamDate(vietnamInstant(date) + days * DAY_MS);

/** Day first, or by a dayjs `pattern`. */
export const formatDate = (date, pattern) =>
  pattern ? dayjs.utc(date).format(pattern) : date.split('-').reverse().join('/');
