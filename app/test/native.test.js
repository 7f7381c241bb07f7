// The phone-only modules, against stand-ins shaped from each library's source. None of this proves a phone.
import NetInfo from '@react-native-community/netinfo';
import * as BackgroundTask from 'expo-background-task';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import * as Sharing from 'expo-sharing';
import * as TaskManager from 'expo-task-manager';
import { Platform, Share } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { SERVER_URL } from '../src/config/server';
import { defineBackgroundTask, registerBackgroundTask } from '../src/services/device/backgroundTask';
import { camera } from '../src/services/device/camera';
import { onConnectivity } from '../src/services/device/connectivity';
import { notifications } from '../src/services/device/notifications';
import { photoFiles } from '../src/services/device/photoFiles';
import { photoPart } from '../src/services/device/photoUpload';
import { sharePicture } from '../src/services/device/sharing';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///table.png' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// The library's own code turns a trigger into what the system is given.
const mockScheduled = jest.fn();
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: (...args) => mockScheduled(...args),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mockDisk = new Set();
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
  }
  class File extends Entry {
    async copy({ uri }) {
      await Promise.resolve();
      if (!this.exists || !mockDisk.has(uri.replace(/\/[^/]+$/, ''))) throw new Error('No such file');
      mockDisk.add(uri);
    }
    delete() {
      mockDisk.delete(this.uri);
    }
  }
  class Directory extends Entry {
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error('Already exists');
      mockDisk.add(this.uri);
    }
    list() {
      if (!this.exists) throw new Error('No such folder');
      return [...mockDisk].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: new Directory('file:///documents') } };
});

describe('notifications', () => {
  const MESSAGE = { id: 'one', title: 'Title', body: 'Body', link: '/tickets' };
  const CONTENT = { title: 'Title', body: 'Body', data: { link: '/tickets' }, sound: true };

  test('are shown while the app is open', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test('have their channel before permission is asked', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      status: Notifications.setNotificationChannelAsync.mock.lastCall ? 'granted' : 'undetermined',
    }));
    expect(await notifications.requestPermission('Draws')).toBe('granted');
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('results', {
      name: 'Draws',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  test('a message fires at once, under its own id', async () => {
    await notifications.show(MESSAGE);
    const atOnce = Platform.OS === 'android' ? { type: 'channel', channelId: 'results' } : null;
    expect(mockScheduled).toHaveBeenLastCalledWith('one', CONTENT, atOnce);
  });

  test('an alarm waits for its instant', async () => {
    await notifications.setAlarm({ ...MESSAGE, at: 1_773_222_300_000 });
    const trigger = { type: 'date', timestamp: 1_773_222_300_000, channelId: 'results' };
    expect(mockScheduled).toHaveBeenLastCalledWith('one', CONTENT, trigger);
  });

  test('alarms are listed and cancelled by id', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'one' }]);
    expect(await notifications.alarmIds()).toEqual(['one']);
    await notifications.cancelAlarm('one');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('one');
  });

  test('the tap that started the app and later taps give their links', () => {
    const tapOn = (data) => ({ notification: { request: { content: { data } } } });
    const [listener, remove] = [jest.fn(), jest.fn()];
    Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ link: '/first' }));
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    const stop = notifications.onOpen(listener);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    const [receive] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    receive(tapOn(null));
    receive(tapOn({ link: '/second' }));
    stop();
    expect(listener.mock.calls).toEqual([['/first'], ['/second']]);
    expect(remove).toHaveBeenCalled();
  });
});

describe('the camera', () => {
  const PICTURE = { uri: 'file:///cache/picked.heic' };

  test('reports a refusal', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
    expect(await camera.requestPermission()).toBe(false);
  });

  test('gives the picture, or null when the user backs out', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PICTURE] });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await camera.pick('camera')).toBe(PICTURE);
    expect(await camera.pick('library')).toBeNull();
  });

  test('gives every asker the interrupted picture that Android hands over once', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null).mockResolvedValueOnce({ assets: [PICTURE] });
    expect([await camera.interrupted(), await camera.interrupted()]).toEqual([PICTURE, PICTURE]);
  });

  test.each([
    [3000, 4000, { width: 1200, height: 1600 }],
    [800, 400, { width: 800, height: 400 }],
  ])('encodes %i by %i as a JPEG of %j', async (width, height, size) => {
    const release = jest.fn();
    const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/small.jpg' }));
    const context = {
      release,
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width, height, release, saveAsync }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);

    // The picker's size is from before the rotation.
    const photo = await camera.prepare({ ...PICTURE, width: height, height: width });
    expect(photo).toEqual({ uri: 'file:///cache/small.jpg' });
    expect(context.resize).toHaveBeenCalledWith(size);
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe('requests', () => {
  const usual = { XMLHttpRequest: globalThis.XMLHttpRequest, FormData: globalThis.FormData };
  let api;
  let request;

  class LocalRequest {
    onloadend = null;
    headers = {};
    upload = { addEventListener() {}, removeEventListener() {} };
    open = (method, url) => Object.assign(this, { method, url });
    setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
    send = (body) => (request = Object.assign(this, { body }));
    abort = () => (this.isAborted = true);
    answer(status, headers, responseText = '') {
      Object.assign(this, { status, responseText, getAllResponseHeaders: () => headers });
      this.onloadend();
    }
  }

  // axios looks for XMLHttpRequest as it loads.
  beforeAll(() => {
    jest.useFakeTimers();
    Object.assign(globalThis, { XMLHttpRequest: LocalRequest, FormData: NativeFormData });
    api = require('../src/services/api').createApi({ baseURL: 'https://lottery.example', photoPart });
  });
  afterAll(() => {
    jest.useRealTimers();
    Object.assign(globalThis, usual);
  });

  const upload = (signal) => api.recognize({ uri: 'file:///small.jpg' }, { signal, onProgress() {} });

  async function outcomeOf(asking, happen) {
    const outcome = asking.catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    await happen();
    return outcome;
  }

  test('a photo goes as a JPEG part named image', async () => {
    const reading = await outcomeOf(upload(), () => request.answer(200, '', '{"number":"123456"}'));
    expect(reading).toEqual({ number: '123456' });
    expect(request).toMatchObject({ method: 'POST', url: 'https://lottery.example/recognize' });
    expect(request.body.getParts()).toMatchObject([
      { fieldName: 'image', uri: 'file:///small.jpg', headers: { 'content-type': 'image/jpeg' } },
    ]);
    // Android refuses to send parts under any other type.
    expect(request.headers['content-type'] ?? 'multipart/form-data').toMatch(/^multipart\/form-data/);
  });

  test.each([
    ['results', 10_000, () => api.results('S', '2026-03-11')],
    ['an upload', 15_000, upload],
  ])('the deadline for %s is %i ms', async (_, deadline, ask) => {
    const error = await outcomeOf(ask(), async () => {
      await jest.advanceTimersByTimeAsync(deadline - 1);
      expect(request.isAborted).toBeUndefined();
      await jest.advanceTimersByTimeAsync(1);
    });
    expect(error.kind).toBe('timeout');
    expect(request.isAborted).toBe(true);
  });

  test('each failure has its kind', async () => {
    const user = new AbortController();
    expect(await outcomeOf(upload(user.signal), () => user.abort())).toMatchObject({ kind: 'cancelled' });
    expect(await outcomeOf(upload(), () => request.onerror({}))).toMatchObject({ kind: 'offline' });
    expect(await outcomeOf(upload(), () => request.answer(503, 'Retry-After: 2'))).toMatchObject({
      kind: 'refused',
      status: 503,
      retryAfterSeconds: 2,
    });
  });

  test('the time comes from the server, and not from a Wi-Fi sign-in page', async () => {
    const timeFrom = (status) =>
      outcomeOf(api.serverTime(), () => request.answer(status, 'Date: Wed, 11 Mar 2026 02:00:00 GMT'));
    expect(await timeFrom(204)).toBe(Date.UTC(2026, 2, 11, 2));
    expect(await timeFrom(200)).toMatchObject({ kind: 'malformed' });
  });
});

test('photos are copied out of the cache, listed and removed', async () => {
  const photo = { uri: 'file:///cache/small.jpg' };
  mockDisk.add(photo.uri);
  expect(await photoFiles.names()).toEqual([]);
  await photoFiles.keep('a.jpg', photo);
  await photoFiles.keep('b.jpg', photo);
  await photoFiles.remove('a.jpg');
  expect(await photoFiles.names()).toEqual(['b.jpg']);
  expect(await photoFiles.uriOf('b.jpg')).toBe('file:///documents/ticket-photos/b.jpg');

  mockDisk.delete(photo.uri);
  await expect(photoFiles.keep('c.jpg', photo)).rejects.toThrow('No such file');
});

test('the background task is asked for every 15 minutes, and ends only when its work has', async () => {
  let isDone = false;
  defineBackgroundTask(() => new Promise((resolve) => setTimeout(resolve)).then(() => (isDone = true)));
  await registerBackgroundTask();
  const [name, run] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(await run()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(isDone).toBe(true);
});

test('a picture is shared by the way that keeps it on this platform', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharePicture({}, { title: 'Cần Thơ' });
  expect({ expo: Sharing.shareAsync.mock.calls, native: share.mock.calls }).toEqual(
    Platform.select({
      android: {
        expo: [['file:///table.png', { mimeType: 'image/png', dialogTitle: 'Cần Thơ' }]],
        native: [],
      },
      ios: { expo: [], native: [[{ url: 'file:///table.png' }]] },
    }),
  );
});

describe('connectivity', () => {
  test('is probed at our own server, which a Wi-Fi sign-in page does not pass for', async () => {
    const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe(`${SERVER_URL}/health`);
    expect(await reachabilityTest({ status: 204 })).toBe(true);
    expect(await reachabilityTest({ status: 200 })).toBe(false);
  });

  test.each([
    [null, null, true],
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])('connected %s and reachable %s is online: %s', (isConnected, isInternetReachable, isOnline) => {
    const listener = jest.fn();
    onConnectivity(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});
