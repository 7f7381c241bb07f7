// The browser's own notifications. Alarms are timers, so they ring only while the page is open.
const alarms = new Map();
const listeners = new Set();
let supported = 'Notification' in window;

function permission() {
  if (!supported) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function show({ id, title, body, link }) {
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(link));
    };
  } catch {
    // Chrome on Android grants the permission, yet lets only service workers notify.
    supported = false;
  }
}

function cancelAlarm(id) {
  clearTimeout(alarms.get(id));
  alarms.delete(id);
}

export const notifications = {
  permission,
  show,
  cancelAlarm,
  alarmIds: () => [...alarms.keys()],

  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return permission();
  },

  setAlarm(alarm) {
    cancelAlarm(alarm.id);
    alarms.set(
      alarm.id,
      setTimeout(() => permission() === 'granted' && show(alarm), alarm.at - Date.now()),
    );
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
