import { readCounter } from './queries.js';

// How long another process's write can go unnoticed. This is real time, whatever the server's clock says.
const RECHECK_MS = 250;

/** Follows the counter that every change to a draw advances, without a query for each request. */
export function watchRevision(db) {
  let latest = null;
  let askedAt = 0;
  return {
    current() {
      if (!latest || performance.now() - askedAt > RECHECK_MS) {
        askedAt = performance.now();
        latest = readCounter(db, 'draws');
      }
      return latest;
    },
    forget() {
      latest = null;
    },
  };
}
