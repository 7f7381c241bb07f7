const MOST_ERRORS = 20;
const MESSAGE_LENGTH = 200;

// Digits and addresses are where a ticket's number or a photo's name could hide.
const anonymous = (text) =>
  String(text)
    .replace(/\b[a-z]+:\/*\S{8,}/g, '<address>')
    .replace(/\d/g, '#')
    .slice(0, MESSAGE_LENGTH);

/** Error and usage counts for our own server. While the user is opted out, nothing is kept or sent. */
export function createDiagnostics({ api, prefs, appVersion, platform }) {
  let errors = new Map();
  let usage = {};
  const isOn = () => prefs.get().diagnostics;

  function clear() {
    errors = new Map();
    usage = {};
  }

  prefs.store.subscribe(() => isOn() || clear());

  return {
    count(event) {
      if (isOn()) usage[event] = (usage[event] ?? 0) + 1;
    },

    report(error) {
      console.warn(error);
      const entry = {
        name: anonymous(error?.name ?? 'Error').slice(0, 50),
        message: anonymous(error?.message ?? error),
      };
      const count = (errors.get(entry.message)?.count ?? 0) + 1;
      if (isOn() && (count > 1 || errors.size < MOST_ERRORS)) errors.set(entry.message, { ...entry, count });
    },

    /** Best effort: counts that do not arrive are dropped. Nothing goes before the first-launch notice is read. */
    async flush() {
      if (!prefs.get().disclaimerSeen || errors.size + Object.keys(usage).length === 0) return;
      const batch = { appVersion, platform, errors: [...errors.values()], usage };
      clear();
      try {
        const installId = await prefs.installId();
        if (isOn()) await api.sendDiagnostics({ installId, ...batch });
      } catch (error) {
        console.warn(error);
      }
    },
  };
}
