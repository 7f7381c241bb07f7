import { createStore } from 'zustand/vanilla';
import { drawWindow, getStation } from '../../../rules';
import { links } from '../config/links';

const reminderId = (stationId, date) => `reminder:${getStation(stationId).region}:${date}`;

/** The PushService: local notifications over the device's own, with no vendor in between. */
export function createPush({ notifications, clock, texts }) {
  const store = createStore(() => ({ permission: 'undetermined' }));

  function granted(permission) {
    if (permission !== store.getState().permission) store.setState({ permission });
    return permission === 'granted';
  }

  return {
    store,
    onOpen: notifications.onOpen,
    isAllowed: async () => granted(await notifications.permission()),
    requestPermission: async () => granted(await notifications.requestPermission(texts().t('push.channel'))),

    /** Showing an `id` again replaces the earlier notification. A tap opens `link`. */
    notify: (title, body, { id, link }) => notifications.show({ id, title, body, link }),

    /** Sets the alarm for the end of a station's draw. The stations of a region share one. */
    async schedule(stationId, date = clock.today()) {
      const { region } = getStation(stationId);
      const { end } = drawWindow(region, date);
      if (end <= clock.now()) return;
      const { t } = texts();
      await notifications.setAlarm({
        id: reminderId(stationId, date),
        at: clock.toDeviceTime(end),
        title: t('push.reminderTitle'),
        body: t(`push.reminderBody.${region}`),
        link: links.tickets,
      });
    },

    /** Cancels every alarm but those for these tickets' draws. */
    async cancelAllBut(tickets) {
      const wanted = new Set(tickets.map(({ stationId, drawDate }) => reminderId(stationId, drawDate)));
      const unwanted = (await notifications.alarmIds()).filter(
        (id) => id.startsWith('reminder:') && !wanted.has(id),
      );
      await Promise.all(unwanted.map((id) => notifications.cancelAlarm(id)));
    },
  };
}
