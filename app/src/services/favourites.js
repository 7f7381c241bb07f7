import pLimit from 'p-limit';
import { addDays, drawsOn, getStation } from '../../../rules';
import { createCollection } from './collection';

const FAVOURITES_LIMIT = 50;

const isFavourite = ({ id, stationId, notify, notifySince }) =>
  id === stationId && typeof notify === 'boolean' && Number.isFinite(notifySince);

/** The followed stations. `onEdit` is called after each change. */
export function createFavourites({ storage, clock, feed, onEdit, findStation = getStation }) {
  const followed = createCollection({
    storage,
    name: 'favourite',
    isValid: (favourite) => isFavourite(favourite) && Boolean(findStation(favourite.stationId)),
  });
  const lock = pLimit(1);
  const byUser = (action) => lock(() => followed.load().then(action)).finally(onEdit);

  // Yesterday counts too: a phone may not run the background task until after midnight.
  function newsworthyDates(stationId) {
    const today = clock.today();
    return [today, addDays(today, -1)].filter((date) => drawsOn(stationId, date));
  }

  // A result that the phone already has is not news, whatever the two clocks say.
  function newsStartsAt({ id, region }) {
    const seen = newsworthyDates(id)
      .flatMap((date) => feed.held(region, date)?.records ?? [])
      .filter(({ stationId, status }) => stationId === id && status === 'complete');
    return Math.max(clock.now(), ...seen.map(({ updatedAt }) => Date.parse(updatedAt) + 1 || 0));
  }

  return {
    store: followed.store,
    get: followed.get,
    load: followed.load,
    reload: followed.reload,

    /** The draws whose results followers are to be told of, as `{ stationId, date }`. */
    awaitedDraws: () =>
      followed
        .list()
        .filter(({ notify }) => notify)
        .flatMap(({ stationId }) => newsworthyDates(stationId).map((date) => ({ stationId, date }))),

    /** Follows a station, or changes whether it notifies. */
    follow: (stationId, notify = true) =>
      byUser(() => {
        const station = findStation(stationId);
        if (!station) throw new RangeError(`Unknown station "${stationId}"`);
        const before = followed.get(stationId);
        if (!before && followed.list().length >= FAVOURITES_LIMIT) {
          throw new RangeError(`At most ${FAVOURITES_LIMIT} favourites`);
        }
        const addedAt = before?.addedAt ?? new Date(clock.now()).toISOString();
        return followed.put([
          { id: stationId, stationId, notify, addedAt, notifySince: newsStartsAt(station) },
        ]);
      }),

    unfollow: (stationId) => byUser(() => followed.remove([stationId])),
  };
}
