import { focusManager, onlineManager } from '@tanstack/react-query';
import { startPolling } from './poll';

/** Reads what the first screen needs. A failed read shows on the screen that it affects. */
export async function restore({ prefs, feed, diagnostics }) {
  await Promise.all([prefs.load().catch(diagnostics.report), feed.load().catch(diagnostics.report)]);
}

/** What the background task does. It may start in a process with no screens. */
export async function runInBackground(services) {
  await restore(services);
  await Promise.all([services.checker.run(), services.feedback.flush()]);
}

/** Runs the checker at launch, in the foreground, on reconnect and by the poll. Returns a function that stops it. */
export function startForeground(services) {
  const { device, clock, feed, tickets, favourites, announcer, checker, feedback, diagnostics, push } =
    services;
  let stopTicking = clock.startTicking();

  function catchUp(options) {
    feedback.flush();
    push.isAllowed().catch(diagnostics.report);
    return checker.run(options);
  }

  async function resume() {
    stopTicking();
    stopTicking = clock.startTicking();
    // In a browser, another tab may have changed these meanwhile.
    await Promise.all([tickets.reload(), favourites.reload(), announcer.reload()]).catch(diagnostics.report);
    catchUp();
  }

  function everyMinute({ minute }, previous) {
    if (minute === previous.minute || !focusManager.isFocused() || !onlineManager.isOnline()) return;
    if (checker.isSettledCheckDue()) checker.run();
    feedback.flush();
    diagnostics.flush();
  }

  diagnostics.count('launch');
  // The poll starts after the launch's own requests, so that no draw is asked for twice.
  const stores = [tickets.store, favourites.store, announcer.store, clock.store];
  const polling = catchUp({ launch: true }).then(() => startPolling({ feed, checker, stores }));
  device.registerBackgroundTask().catch(diagnostics.report);

  const stops = [
    device.onConnectivity((online) => onlineManager.setOnline(online)),
    device.onForeground((inFront) => focusManager.setFocused(inFront)),
    device.onUncaughtError(diagnostics.report),
    onlineManager.subscribe((online) => online && catchUp()),
    focusManager.subscribe((inFront) => (inFront ? resume() : diagnostics.flush())),
    clock.store.subscribe(everyMinute),
    // iOS drops an alarm that is set before the user has answered its prompt.
    push.store.subscribe(({ permission }) => permission === 'granted' && checker.syncReminders()),
    () => polling.then((stop) => stop()),
    () => stopTicking(),
  ];
  return () => stops.forEach((stop) => stop());
}
