import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, vietnamDate } from '../../../rules';

// Smaller differences are the request's own delay, not a wrong clock.
const TOLERANCE_MS = 15_000;

/** The device's clock, set right by the server's once that is known. `store` holds the current minute. */
export function createClock({ deviceNow, api }) {
  let offset = 0;
  const now = () => deviceNow() + offset;
  const currentMinute = () => now() - (now() % MINUTE_MS);
  const store = createStore(() => ({ minute: currentMinute() }));
  const tick = () => store.setState({ minute: currentMinute() });

  return {
    store,
    now,
    today: () => vietnamDate(now()),
    toDeviceTime: (instant) => instant - offset,

    /** Asks the server for its time, and resolves to it. */
    async sync() {
      const serverTime = await api.serverTime();
      const difference = serverTime - deviceNow();
      offset = Math.abs(difference) > TOLERANCE_MS ? difference : 0;
      tick();
      return serverTime;
    },

    /** Keeps `store` current until the returned function is called. */
    startTicking() {
      let timer;
      (function next() {
        tick();
        timer = setTimeout(next, MINUTE_MS - (now() % MINUTE_MS));
      })();
      return () => clearTimeout(timer);
    },
  };
}
