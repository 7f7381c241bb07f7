import { drawWindow, HOUR_MS, MINUTE_MS } from '../../../rules';

const DRAW_POLL_MS = 30_000;

/** The wait before trying again after this many failures in a row. */
export const backOffDelay = (failures) => Math.min(1000 * 2 ** failures, DRAW_POLL_MS);

/** The wait before asking for a region's results again; false once there is nothing to wait for. */
export function pollDelay({ region, date, results, now }) {
  const { start, end } = drawWindow(region, date);
  if (now < start) return Math.min(Math.max(start - now, 1000), HOUR_MS);
  if (now < end) return DRAW_POLL_MS;
  if (results?.every(({ status }) => status === 'complete')) return false;
  return now < end + HOUR_MS ? MINUTE_MS : 5 * MINUTE_MS;
}
