import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

const FORMAT_VERSION = 1;

/**
 * Records kept one to a storage key and mirrored in `store`. No write ever covers more than the records
 * it names, so a damaged record or a failed read cannot cost the others. The mirror changes only
 * after storage has confirmed.
 */
export function createCollection({ storage, name, isValid }) {
  const prefix = `${name}:`;
  const keyOf = (id) => prefix + id;
  const inTurn = pLimit(1);
  const records = new Map();
  const damagedIds = new Set();
  const storedAs = new WeakMap();
  const store = createStore(() => ({ status: 'loading', list: [], damaged: 0, writeFailed: false }));

  const publish = (state) =>
    store.setState({ list: [...records.values()], damaged: damagedIds.size, ...state });

  // An unchanged record stays the same object, so nothing checks or draws it again.
  function decode(id, text) {
    if (storedAs.get(records.get(id)) === text) return records.get(id);
    try {
      const { version, record } = JSON.parse(text);
      if (version !== FORMAT_VERSION || record.id !== id || !isValid(record)) return null;
      storedAs.set(record, text);
      return record;
    } catch {
      return null;
    }
  }

  // Unreadable records stay in storage untouched: a later release may be able to open them.
  function mirror(entries) {
    for (const [key, text] of entries) {
      const id = key.slice(prefix.length);
      const record = text === null ? null : decode(id, text);
      if (record) records.set(id, record);
      else records.delete(id);
      if (text !== null && !record) damagedIds.add(id);
    }
  }

  async function readAll() {
    try {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = await storage.multiGet(keys);
      const present = new Set(keys);
      for (const id of records.keys()) if (!present.has(keyOf(id))) records.delete(id);
      damagedIds.clear();
      mirror(entries);
      publish({ status: 'ready' });
    } catch (error) {
      if (!isReady()) store.setState({ status: 'failed' });
      throw error;
    }
  }

  async function write(changed) {
    if (changed.length === 0) return;
    try {
      await storage.multiSet(
        changed.map((record) => [keyOf(record.id), JSON.stringify({ version: FORMAT_VERSION, record })]),
      );
    } catch (error) {
      store.setState({ writeFailed: true });
      throw error;
    }
    for (const record of changed) {
      records.set(record.id, record);
      damagedIds.delete(record.id);
    }
    publish({ writeFailed: false });
  }

  const isReady = () => store.getState().status === 'ready';

  return {
    store,
    get: (id) => records.get(id),
    list: () => store.getState().list,
    holds: (id) => records.has(id) || damagedIds.has(id),
    reload: () => inTurn(readAll),
    load: async () => (isReady() ? undefined : inTurn(() => isReady() || readAll())),
    put: (changed) => inTurn(() => write(changed)),

    /** Applies `change` to the records as storage has them now, since another tab may have edited them. */
    update: (ids, change) =>
      inTurn(async () => {
        mirror(await storage.multiGet(ids.map(keyOf)));
        const changed = ids.flatMap((id) => {
          const stored = records.get(id);
          const next = stored && change(stored);
          return next === stored ? [] : [next];
        });
        if (changed.length > 0) await write(changed);
        else publish();
      }),

    remove: (ids) =>
      inTurn(async () => {
        if (ids.length === 0) return;
        await storage.multiRemove(ids.map(keyOf));
        ids.forEach((id) => records.delete(id));
        publish();
      }),
  };
}
