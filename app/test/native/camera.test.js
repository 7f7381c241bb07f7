import { Platform } from 'react-native';
import { isAndroid, nativeModule, permissionResponse } from './nativeModule';

const PICTURE = { uri: 'file:///cache/ImagePicker/picked.heic', type: 'image', width: 4000, height: 3000 };
const PICKED = { canceled: false, assets: [PICTURE] };
const CANCELLED = { canceled: true, assets: null };

let phone;
beforeEach(() => {
  phone = { camera: 'granted', storage: 'denied', pending: null, upright: {}, saved: [], held: new Set() };
  jest.restoreAllMocks();
  picker.launchCameraAsync = jest.fn(async () => PICKED);
  picker.launchImageLibraryAsync = jest.fn(async () => CANCELLED);
});

async function handOverPending() {
  const { pending } = phone;
  phone.pending = null;
  // Copying the picture takes longer than saying that there is none.
  if (pending) await new Promise((resolve) => setTimeout(resolve));
  return pending;
}

const picker = nativeModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: async () => permissionResponse(phone.camera),
  // Reading is removed from the manifest, so asking for it too would be refused.
  requestMediaLibraryPermissionsAsync: async (writeOnly) =>
    permissionResponse(writeOnly ? phone.storage : 'denied'),
  ...(isAndroid && { getPendingResultAsync: handOverPending }),
});

function sharedObject(members) {
  const object = { ...members, release: () => phone.held.delete(object) };
  phone.held.add(object);
  return object;
}

nativeModule('ExpoImageManipulator', {
  manipulate() {
    let size = phone.upright;
    const imageOf = (rendered) =>
      sharedObject({
        ...rendered,
        async saveAsync(options) {
          phone.saved.push({ ...rendered, ...options });
          return { uri: 'file:///cache/ImageManipulator/small.jpg', ...rendered, base64: null };
        },
      });
    const context = sharedObject({
      resize(options) {
        size = options;
        return context;
      },
      renderAsync: async () => imageOf(size),
    });
    return context;
  },
});

const { camera } = require('../../src/services/device/camera');

test.each([
  { version: 36, camera: 'denied', storage: 'granted', android: false, ios: false },
  { version: 29, camera: 'granted', storage: 'denied', android: true, ios: true },
  { version: 28, camera: 'granted', storage: 'denied', android: false, ios: true },
  { version: 28, camera: 'granted', storage: 'granted', android: true, ios: true },
])('permission on API $version, with the camera $camera and storage $storage', async (row) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(row.version);
  Object.assign(phone, { camera: row.camera, storage: row.storage });
  expect(await camera.requestPermission()).toBe(row[Platform.OS]);
});

test('gives a still picture, or null when the user backs out', async () => {
  expect(await camera.pick('camera')).toBe(PICTURE);
  expect(await camera.pick('library')).toBeNull();
  for (const launch of [picker.launchCameraAsync, picker.launchImageLibraryAsync]) {
    expect(launch.mock.calls).toEqual([[{ mediaTypes: ['images'], quality: 1 }]]);
  }
});

test('a double tap opens one picker, whose picture arrives', async () => {
  // Android refuses a second picker by itself. iOS would forget the first.
  picker.launchImageLibraryAsync.mockResolvedValueOnce(PICKED);
  expect(await Promise.all([camera.pick('library'), camera.pick('library')])).toEqual([PICTURE, null]);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledTimes(isAndroid ? 2 : 1);
});

test('a picker that never answers does not block the next', async () => {
  picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  camera.pick('camera');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
  expect(await camera.pick('camera')).toBe(PICTURE);
});

test('a picture that Android hands over once reaches every asker, until it is prepared', async () => {
  expect(await camera.interrupted()).toBeNull();
  phone.pending = PICKED;
  const picture = isAndroid ? PICTURE : null;
  expect(await Promise.all([camera.interrupted(), camera.interrupted()])).toEqual([picture, picture]);
  await camera.prepare(PICTURE);
  expect(await camera.interrupted()).toBeNull();
});

test('Android loads the app again when new screens find a picker unanswered', async () => {
  const reload = (globalThis.expo.reloadAppAsync = jest.fn());
  await camera.pick('camera');
  await camera.interrupted();
  expect(reload).not.toHaveBeenCalled();

  let answer;
  picker.launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const picking = camera.pick('camera');
  expect(await camera.interrupted()).toBeNull();
  expect(reload).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  answer(CANCELLED);
  await picking;
});

test.each([
  [3000, 4000, { width: 1200, height: 1600 }],
  [800, 400, { width: 800, height: 400 }],
])('encodes an upright %i by %i as a JPEG of %j, and frees its memory', async (width, height, size) => {
  phone.upright = { width, height };
  expect(await camera.prepare(PICTURE)).toEqual({ uri: 'file:///cache/ImageManipulator/small.jpg' });
  expect(phone.saved).toEqual([{ ...size, format: 'jpeg', compress: 0.85 }]);
  expect(phone.held.size).toBe(0);
});
