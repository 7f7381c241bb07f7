import { afterPromises, isAndroid, nativeModule, permissionResponse } from './nativeModule';

const IMPORTANCE = { none: 2, high: 6 };
const MESSAGE = { id: 'one', title: 'Title', body: 'Body', link: '/tickets' };
const CONTENT = { title: 'Title', body: 'Body', data: { link: '/tickets' }, sound: true };

// On iOS the library logs that it has no channels.
jest.spyOn(console, 'debug').mockImplementation(() => {});

let phone;
beforeEach(() => {
  phone = { answer: null, willAnswer: 'granted', channels: new Map(), requests: new Map(), lastTap: null };
});

// From Android 13 notifications count as disabled until they are granted, and disabled is reported as denied.
const permission = async () =>
  permissionResponse(phone.answer ?? (isAndroid ? 'denied' : 'undetermined'), isAndroid || !phone.answer);

// Android hands a notification's data back as JSON text.
const serialised = (identifier, { data, ...content }) => ({
  identifier,
  content: { ...content, ...(isAndroid ? { dataString: JSON.stringify(data) } : { data }) },
});

nativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    if (!isAndroid || phone.channels.size > 0) phone.answer ??= phone.willAnswer;
    return permission();
  },
});
nativeModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
  // Only the user can change the importance of a channel that exists.
  setNotificationChannelAsync: async (id, channel) =>
    phone.channels.set(id, { id, ...channel, ...phone.channels.get(id), name: channel.name }).get(id),
});
nativeModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(id, content, trigger) {
    phone.requests.set(id, { content, trigger });
    return id;
  },
  getAllScheduledNotificationsAsync: async () =>
    [...phone.requests]
      .filter(([, { trigger }]) => trigger?.type === 'date')
      .map(([id, { content }]) => serialised(id, content)),
  cancelScheduledNotificationAsync: async (id) => void phone.requests.delete(id),
});
nativeModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
nativeModule('ExpoNotificationChannelGroupManager');
const handler = nativeModule('ExpoNotificationsHandlerModule', { handleNotificationAsync: jest.fn() });
const emitter = nativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
});

const { notifications } = require('../../src/services/device/notifications');

function tap(data) {
  phone.lastTap = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: 0, request: serialised('one', { ...CONTENT, data }) },
  };
  emitter.emit('onDidReceiveNotificationResponse', phone.lastTap);
}

describe('permission', () => {
  test('is undetermined until it is asked for', async () => {
    expect(await notifications.permission()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])('stays %s once the user has answered', async (answer) => {
    phone.willAnswer = answer;
    expect(await notifications.requestPermission('Draws')).toBe(answer);
    expect(await notifications.permission()).toBe(answer);
  });

  test('comes with a channel on Android, and is denied while that is switched off', async () => {
    await notifications.requestPermission('Draws');
    const channels = [...phone.channels.values()];
    expect(channels).toEqual(
      isAndroid ? [{ id: 'results', name: 'Draws', importance: IMPORTANCE.high }] : [],
    );

    channels.forEach((channel) => (channel.importance = IMPORTANCE.none));
    const status = isAndroid ? 'denied' : 'granted';
    expect(await notifications.permission()).toBe(status);
    expect(await notifications.requestPermission('Draws')).toBe(status);
  });
});

test('a notification is shown while the app is open', async () => {
  handler.emit('onHandleNotification', { id: 'one', notification: { request: serialised('one', CONTENT) } });
  await afterPromises();
  expect(handler.handleNotificationAsync).toHaveBeenCalledWith('one', {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('a message fires at once, under its own id', async () => {
  await notifications.show(MESSAGE);
  const trigger = isAndroid ? { type: 'channel', channelId: 'results' } : null;
  expect(phone.requests.get('one')).toEqual({ content: CONTENT, trigger });
});

test('an alarm waits for its instant, and is listed and cancelled by id', async () => {
  await notifications.setAlarm({ ...MESSAGE, at: 1_773_222_300_000 });
  const trigger = { type: 'date', timestamp: 1_773_222_300_000, channelId: 'results' };
  expect(phone.requests.get('one')).toEqual({ content: CONTENT, trigger });
  expect(await notifications.alarmIds()).toEqual(['one']);
  await notifications.cancelAlarm('one');
  expect(await notifications.alarmIds()).toEqual([]);
});

test('the tap that started the app and later taps each give their link once', () => {
  const listener = jest.fn();
  tap({ link: '/first' });
  const stop = notifications.onOpen(listener);
  tap({});
  tap({ link: '/second' });
  stop();
  notifications.onOpen(listener)();
  tap({ link: '/unheard' });
  expect(listener.mock.calls).toEqual([['/first'], ['/second']]);
});
