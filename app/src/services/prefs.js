import { createStore } from 'zustand/vanilla';
import { createCollection } from './collection';

const isBoolean = (value) => typeof value === 'boolean';

const RULES = {
  digitFilter: (value) => ['full', 'last2', 'last3'].includes(value),
  language: (value) => ['vi', 'en'].includes(value),
  notifyTickets: isBoolean,
  diagnostics: isBoolean,
  disclaimerSeen: isBoolean,
  installId: (value) => typeof value === 'string',
  settledCheckedAt: Number.isFinite,
};

/** Settings, one storage key each. `store` holds them by name, with defaults for those never set. */
export function createPrefs({ storage, deviceLanguage, newId }) {
  const stored = createCollection({ storage, name: 'pref', isValid: ({ id, value }) => RULES[id](value) });

  function current() {
    const { status, list } = stored.store.getState();
    return {
      digitFilter: 'full',
      language: deviceLanguage === 'vi' ? 'vi' : 'en',
      notifyTickets: true,
      // An opt-out that cannot be read still counts as one.
      diagnostics: status === 'ready' && !stored.holds('diagnostics'),
      disclaimerSeen: false,
      settledCheckedAt: 0,
      ...Object.fromEntries(list.map(({ id, value }) => [id, value])),
    };
  }

  const store = createStore(current);
  stored.store.subscribe(() => store.setState(current()));
  const set = (id, value) => stored.put([{ id, value }]);
  let newInstallId;

  return {
    store,
    get: store.getState,
    set,
    load: stored.load,

    async installId() {
      await stored.load();
      if (!stored.get('installId')) await set('installId', (newInstallId ??= newId()));
      return stored.get('installId').value;
    },
  };
}
