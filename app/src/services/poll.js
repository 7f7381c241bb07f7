// More open draws than this means old tickets, which `checker.run` reaches anyway.
const MOST_POLLED = 12;

/** Keeps the feed polling the checker's open draws as `stores` change, until the returned function is called. */
export function startPolling({ feed, checker, stores }) {
  const watched = new Map();

  function watchOnly(draws) {
    for (const [key, stop] of watched) {
      if (draws.has(key)) continue;
      stop();
      watched.delete(key);
    }
    for (const [key, { region, date }] of draws) {
      if (!watched.has(key)) watched.set(key, feed.watch(region, date));
    }
  }

  const follow = () => watchOnly(new Map([...checker.openDraws()].slice(0, MOST_POLLED)));
  const subscriptions = stores.map((store) => store.subscribe(follow));
  follow();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    watchOnly(new Map());
  };
}
