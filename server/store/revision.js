import { readCounter } from './queries.js';

// How long another process's write can go unnoticed. This is real time, whatever the server's clock says.
const RECHECK_MS = 250;

/** Follows the counter that every change to a draw advances, without a query for each request. */
export function watchRevision(db) {
  let latest = null;
  const isFresh = () => latest !== null && performance.now() - latest.askedAt <= RECHECK_MS;

  function ask() {
    const reading = { askedAt: performance.now() };
    reading.promise = readCounter(db, 'draws').then((value) => (reading.value = value));
    return reading;
  }

  return {
    current() {
      if (!isFresh()) latest = ask();
      return latest.promise;
    },
    isKnownToBe: (revision) => isFresh() && latest.value === revision,
    forget() {
      latest = null;
    },
  };
}
