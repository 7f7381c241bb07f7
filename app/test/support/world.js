// A local server and phone on jest's fake clock, which starts on the morning of a Wednesday.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { vietnamInstant } from '../../../rules';
import { createServices } from '../../src/services/createServices';
import { restore, startForeground } from '../../src/services/lifecycle';
import { createLocalDevice } from './localDevice';
import { createLocalServer, prizesOf } from './localServer';

export const TODAY = '2026-03-11';
export const LAST_WEEK = '2026-03-04';
export const TICKET = { number: '123456', stationId: 'can-tho', drawDate: TODAY };
export const WINNING = { G8: ['56'] };

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Gives an object whose parts are made anew before each test. */
export function worldForEachTest() {
  const world = {
    publish: (changes, { stationId, drawDate } = TICKET, extra) =>
      world.server.publish(stationId, drawDate, prizesOf(stationId, changes), extra),
    /** Moves the clock with no timer firing, as for an app that is closed. */
    jumpTo: (time, date = TODAY) => jest.setSystemTime(vietnamInstant(date, time)),
    passUntil: (time, date = TODAY) => pass(vietnamInstant(date, time) - Date.now()),
    shown: () => world.device.notifications.shown,
    resultRequests: () => world.server.requests.filter((request) => request.startsWith('results')),

    setOnline(online) {
      world.server.online = online;
      world.device.setOnline?.(online);
    },

    close() {
      world.stop?.();
      world.stop = null;
      world.services?.feed.client.unmount();
      // Clearing the timers also rewinds the clock.
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      focusManager.setFocused(true);
      onlineManager.setOnline(true);
    },

    /** New services on the same phone, with nothing started. */
    restart() {
      world.close();
      world.services = createServices(world.device);
      return world.services;
    },

    async launch() {
      const services = world.restart();
      await restore(services);
      world.stop = startForeground(services);
      await pass();
      return services;
    },
  };

  beforeEach(() => {
    jest.useFakeTimers({ now: vietnamInstant(TODAY, '09:00') });
    world.warnings = jest.spyOn(console, 'warn').mockImplementation(() => {});
    world.server = createLocalServer(() => Date.now());
    world.device = createLocalDevice({ server: world.server, now: () => Date.now() });
  });
  afterEach(() => {
    world.close();
    jest.restoreAllMocks();
  });
  return world;
}
