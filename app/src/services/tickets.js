import pLimit from 'p-limit';
import {
  DAY_MS,
  drawWindow,
  getStation,
  isDate,
  isSameTicket,
  isTicketNumber,
  isValidTicket,
} from '../../../rules';
import { createCollection } from './collection';
import { applyResult, UNCHECKED } from './ticketVerdict';

const KEPT_MS = 180 * DAY_MS;

const isTicket = (ticket) =>
  isTicketNumber(getStation(ticket.stationId).region, ticket.number) &&
  isDate(ticket.drawDate) &&
  ['pending', 'won', 'lost', 'error'].includes(ticket.status) &&
  Array.isArray(ticket.hits) &&
  (ticket.status === 'won') === ticket.hits.length > 0 &&
  Number.isInteger(ticket.verdictCount);

const isExpired = ({ createdAt, stationId, drawDate }, serverTime) =>
  serverTime - Date.parse(createdAt) >= KEPT_MS &&
  serverTime - drawWindow(getStation(stationId).region, drawDate).end >= KEPT_MS;

/** The saved tickets and their photos. `onEdit` is called after each change that the user makes. */
export function createTickets({ storage, photoFiles, clock, newId, report, onEdit }) {
  const saved = createCollection({ storage, name: 'ticket', isValid: isTicket });
  let undoable = null;
  const lock = pLimit(1);
  const inTurn = (action) => lock(() => saved.load().then(action));
  const byUser = (action) => inTurn(action).finally(onEdit);
  const timestamp = () => new Date(clock.now()).toISOString();

  const findSame = (ticket) => saved.list().find((other) => isSameTicket(other, ticket));
  const holds = (id) => saved.holds(id) || undoable?.id === id;

  function checkedEntry({ number, stationId, drawDate }) {
    const entry = { number, stationId, drawDate };
    if (!isValidTicket(entry, clock.today())) throw new RangeError('Not a valid ticket');
    return entry;
  }

  async function keepPhoto(id, photo) {
    try {
      await photoFiles.keep(`${id}.jpg`, photo);
      return `${id}.jpg`;
    } catch (error) {
      report(error);
      return null;
    }
  }

  async function deleteOrphanPhotos() {
    const orphans = (await photoFiles.names()).filter((name) => !holds(name.replace('.jpg', '')));
    await Promise.all(orphans.map((name) => photoFiles.remove(name)));
  }

  const change = (id, fields) =>
    saved.update([id], (ticket) => ({ ...ticket, ...fields, updatedAt: timestamp() }));

  return {
    store: saved.store,
    get: saved.get,
    list: saved.list,
    load: saved.load,
    reload: saved.reload,
    holds,
    withResult: applyResult,

    /**
     * Resolves to `saved`, `savedWithoutPhoto` or `alreadySaved`. `shownResult` is the result whose
     * verdict is on screen, if any: the ticket starts with that verdict and is not notified of it.
     */
    save: (draft, { photo, remind = false, trySample = false, shownResult } = {}) =>
      byUser(async () => {
        const entry = checkedEntry(draft);
        const same = findSame(entry);
        if (same) {
          await change(same.id, { remind: remind || same.remind, trySample: trySample || same.trySample });
          if (saved.get(same.id)) return 'alreadySaved';
        }
        const id = newId();
        const imageUri = photo ? await keepPhoto(id, photo) : null;
        const createdAt = timestamp();
        const source = photo?.source ?? 'manual';
        const ticket = {
          id,
          ...entry,
          ...UNCHECKED,
          verdictCount: 0,
          imageUri,
          source,
          remind,
          trySample,
          createdAt,
          updatedAt: createdAt,
        };
        await saved.put([shownResult ? { ...applyResult(ticket, shownResult), verdictCount: 0 } : ticket]);
        return photo && !imageUri ? 'savedWithoutPhoto' : 'saved';
      }),

    /** Resolves to `saved`, or to `alreadySaved` when another ticket has that number, station and date. */
    edit: (id, draft) =>
      byUser(async () => {
        const entry = checkedEntry(draft);
        const same = findSame(entry);
        if (same) return same.id === id ? 'saved' : 'alreadySaved';
        await change(id, { ...entry, ...UNCHECKED });
        return 'saved';
      }),

    trySample: (id) => byUser(() => change(id, { trySample: true })),

    /** Deletes at once. The photo stays until `forgetRemoved`, so that `undoRemove` can bring it back. */
    remove: (id) =>
      byUser(async () => {
        const removed = saved.get(id);
        await saved.remove([id]);
        undoable = removed ?? undoable;
      }),

    undoRemove: () =>
      byUser(async () => {
        if (undoable && !findSame(undoable)) await saved.put([undoable]);
        undoable = null;
      }),

    forgetRemoved: () =>
      inTurn(async () => {
        undoable = null;
        await saved.reload();
        await deleteOrphanPhotos();
      }),

    /** Settles the tickets that these replies speak of, and resolves to the ids of those that changed. */
    applyReplies: (replies) =>
      inTurn(async () => {
        const byDate = new Map();
        for (const reply of replies) byDate.set(reply.date, [...(byDate.get(reply.date) ?? []), reply]);
        const settle = (ticket) => {
          let next = ticket;
          for (const { records, answeredAt } of byDate.get(ticket.drawDate) ?? []) {
            for (const result of records) next = applyResult(next, result, answeredAt);
          }
          return next;
        };
        const settled = new Map();
        for (const ticket of saved.list()) {
          const next = settle(ticket);
          if (next !== ticket) settled.set(ticket, next);
        }
        const ids = [...settled.keys()].map(({ id }) => id);
        const updatedAt = timestamp();
        // A ticket that another tab has changed meanwhile is a new object, and is settled as it is now.
        const update = (ticket) => ({ ...(settled.get(ticket) ?? settle(ticket)), updatedAt });
        if (ids.length > 0) await saved.update(ids, update);
        return ids;
      }),

    /** Takes the server's time, so that a phone with a wrong clock deletes nothing. */
    deleteExpired: (serverTime) =>
      inTurn(async () => {
        await saved.remove(
          saved
            .list()
            .filter((ticket) => isExpired(ticket, serverTime))
            .map(({ id }) => id),
        );
        await deleteOrphanPhotos();
      }),
  };
}
