import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'results';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const schedule = ({ id, title, body, link }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link }, sound: true },
    trigger: { ...trigger, channelId: CHANNEL },
  });

async function statusOf({ status, canAskAgain }) {
  if (Platform.OS !== 'android') return status;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  // From Android 13 the library says denied before anyone was asked. Asking is what makes the channel.
  if (!channel) return status === 'denied' && canAskAgain ? 'undetermined' : status;
  // A channel that is switched off drops everything, while the permission stays granted.
  return channel.importance === Notifications.AndroidImportance.NONE ? 'denied' : status;
}

export const notifications = {
  permission: async () => statusOf(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android shows its prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    return statusOf(await Notifications.requestPermissionsAsync());
  },

  // A trigger with a channel and no type fires at once.
  show: (message) => schedule(message),
  setAlarm: (alarm) =>
    schedule(alarm, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: alarm.at }),
  alarmIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancelAlarm: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Calls `listener` with the link of each tapped notification, the one that started the app included. */
  onOpen(listener) {
    function open(response) {
      const link = response?.notification.request.content.data?.link;
      if (!link) return;
      Notifications.clearLastNotificationResponse();
      listener(link);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
