// What the native projects would be generated from, read through Expo's own tools.
import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import english from '../src/locales/native/en.json';
import vietnamese from '../src/locales/native/vi.json';

const node = (args, env) =>
  JSON.parse(
    execFileSync(process.execPath, args, {
      cwd: dirname(require.resolve('../app.json')),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      encoding: 'utf8',
    }),
  );

describe('the native configuration', () => {
  let android;
  let ios;

  beforeAll(() => {
    const config = node([require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']);
    ({ android, ios } = config._internal.modResults);
  });

  const permissions = (isRemoved) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('Android asks for these permissions and no others', () => {
    expect(permissions(false)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      // The camera needs it before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android drops the permissions that libraries would add', () => {
    expect(permissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('iOS explains the camera and photos in both languages, and asks for no microphone', () => {
    const usageTexts = (texts) =>
      Object.fromEntries(Object.entries(texts.ios ?? texts).filter(([key]) => /UsageDescription$/.test(key)));
    const texts = usageTexts(ios.infoPlist);
    expect(texts).toEqual({
      NSCameraUsageDescription:
        'The camera photographs your lottery ticket so that the app can read its number.',
      NSPhotoLibraryUsageDescription: 'The app reads the lottery ticket in the photo that you choose.',
      NSPhotoLibraryAddUsageDescription: 'The app saves the picture of a results table when you ask it to.',
    });
    expect(usageTexts(english)).toEqual(texts);
    expect(Object.keys(usageTexts(vietnamese)).sort()).toEqual(Object.keys(texts).sort());
  });

  test('iOS may run the background task, and has no remote push', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
    expect(ios.entitlements).toEqual({});
  });
});

describe('bundling', () => {
  // In a process of its own, as Metro loads it.
  const ASK_METRO = `
    const { getTransformOptions } = require('./metro.config').transformer;
    const ask = (platform, dev) => getTransformOptions([], { platform, dev }).then(() => 'ok', (e) => e.message);
    Promise.all([ask('ios', false), ask('android', false), ask('web', false), ask('ios', true)]).then(
      ([ios, android, web, development]) => console.log(JSON.stringify({ ios, android, web, development })),
    );`;
  const answersFor = (address) => node(['-e', ASK_METRO], { EXPO_PUBLIC_API_URL: address });

  test.each([undefined, 'http://lottery.example', 'https://'])(
    'refuses a phone release for %s',
    (address) => {
      const refusal = expect.stringContaining('set EXPO_PUBLIC_API_URL');
      expect(answersFor(address)).toEqual({ ios: refusal, android: refusal, web: 'ok', development: 'ok' });
    },
  );

  test('allows a phone release for an https address', () => {
    expect(answersFor('https://lottery.example')).toMatchObject({ ios: 'ok', android: 'ok' });
  });
});
