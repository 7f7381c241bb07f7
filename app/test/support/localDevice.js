// The local version of a phone. It outlives the services made on it, so making them again is a restart.

function createStorage() {
  const entries = new Map();
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

function createNotifications(deviceNow) {
  const alarms = new Map();
  const listeners = new Set();
  const notifications = {
    status: 'granted',
    answer: 'granted',
    shown: [],
    alarms,
    permission: async () => notifications.status,
    async requestPermission() {
      if (notifications.status === 'undetermined') notifications.status = notifications.answer;
      return notifications.status;
    },
    show: async (message) => void notifications.shown.push(message),
    setAlarm: async (alarm) => void alarms.set(alarm.id, alarm),
    alarmIds: async () => [...alarms.keys()],
    cancelAlarm: async (id) => void alarms.delete(id),

    /** What the system does by itself, app or no app. */
    ringAlarms() {
      for (const alarm of [...alarms.values()].filter(({ at }) => at <= deviceNow())) {
        alarms.delete(alarm.id);
        notifications.shown.push(alarm);
      }
    },
    tap({ link }) {
      if (listeners.size === 0) notifications.launchLink = link;
      listeners.forEach((listener) => listener(link));
    },
    onOpen(listener) {
      if (notifications.launchLink) listener(notifications.launchLink);
      notifications.launchLink = null;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return notifications;
}

function createPhotoFiles() {
  const files = new Map();
  return {
    files,
    keep: async (name, photo) => void files.set(name, photo.uri),
    uriOf: async (name) => files.get(name),
    names: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
  };
}

export function createLocalDevice({ server, now }) {
  let idsMade = 0;
  const subscribe = (name) => (listener) => {
    device[name] = listener;
    return () => delete device[name];
  };

  const device = {
    clockError: 0,
    spoken: [],
    celebrations: 0,
    api: server.api,
    storage: createStorage(),
    notifications: createNotifications(() => device.deviceNow()),
    photoFiles: createPhotoFiles(),
    camera: {
      requestPermission: async () => true,
      pick: async () => ({ uri: 'file:///picked.heic' }),
      interrupted: async () => null,
      prepare: async () => ({ uri: 'file:///prepared.jpg' }),
    },
    platform: 'local',
    appVersion: '1.0.0',
    deviceLanguage: 'en',
    deviceNow: () => now() + device.clockError,
    newId: () => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`,
    speak: (text) => device.spoken.push(text),
    celebrate: async () => device.celebrations++,
    registerBackgroundTask: async () => {},
    declareLanguage() {},
    onConnectivity: subscribe('setOnline'),
    onForeground: subscribe('setInFront'),
    onUncaughtError: subscribe('throwUncaught'),
  };
  return device;
}
