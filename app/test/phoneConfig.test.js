// The native projects that Expo generates, as text, in a temporary folder. Nothing here compiles them.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { packages } from '../package-lock.json';
import english from '../src/locales/native/en.json';
import vietnamese from '../src/locales/native/vi.json';

const APP = dirname(require.resolve('../app.json'));
const PROJECT_FILES = ['app.json', 'package.json', 'assets', 'plugins', 'src/locales/native'];

const node = (args, { cwd = APP, env } = {}) =>
  execFileSync(process.execPath, args, {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const shortName = (permission) => permission.replace('android.permission.', '');

function librariesPermissions() {
  const manifests = Object.keys(packages).map((name) =>
    join(APP, name, 'android/src/main/AndroidManifest.xml'),
  );
  return manifests
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?name="([^"]+)"/g)])
    .map(([, permission]) => shortName(permission));
}

describe('the native projects', () => {
  let project;
  let android;
  let ios;

  beforeAll(() => {
    project = mkdtempSync(join(tmpdir(), 'lottery-prebuild-'));
    for (const name of PROJECT_FILES) cpSync(join(APP, name), join(project, name), { recursive: true });
    symlinkSync(join(APP, 'node_modules'), join(project, 'node_modules'), 'junction');
    const expo = (...args) => node([require.resolve('expo/bin/cli'), ...args], { cwd: project });
    expo('prebuild', '--no-install');
    // Without the projects to read, introspection starts from defaults that no build has.
    ({ android, ios } = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal.modResults);
  });
  afterAll(() => rmSync(project, { recursive: true }));

  const generated = (path) => readFileSync(join(project, path), 'utf8');

  const permissions = (isRemoved) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => shortName($['android:name']))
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

  test('Android keeps or removes each permission that a library would merge in', () => {
    const wanted = librariesPermissions();
    expect(wanted).toContain('ACCESS_WIFI_STATE');
    expect([...permissions(false), ...permissions(true)]).toEqual(expect.arrayContaining(wanted));
  });

  test('Android removes the microphone, overlays, and what Gradle’s packages ask for', () => {
    expect(permissions(true)).toEqual(
      expect.arrayContaining([
        'READ_APP_BADGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ]),
    );
  });

  test('plain HTTP is only for Android’s debug builds and an iPhone’s local network', () => {
    expect(generated('android/app/src/main/AndroidManifest.xml')).not.toMatch(
      /Cleartext|networkSecurityConfig/,
    );
    expect(generated('android/app/src/debug/AndroidManifest.xml')).toContain('usesCleartextTraffic="true"');
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('tickets and photos are left out of backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
    // AsyncStorage leaves its folder out unless this key says otherwise.
    expect(ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
    expect(generated('ios/LotteryScanner/AppDelegate.swift')).toMatch(
      /\.documentDirectory.+isExcludedFromBackup = true.+return super\.application\(application, didFinish/s,
    );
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
    const strings = generated('ios/LotteryScanner/Supporting/vi.lproj/InfoPlist.strings');
    for (const key of Object.keys(texts)) expect(strings).toContain(`${key} = "${vietnamese.ios[key]}";`);
  });

  test('iOS may run the background task, and has no remote push', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
    expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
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
  const answersFor = (address) =>
    JSON.parse(node(['-e', ASK_METRO], { env: { EXPO_PUBLIC_API_URL: address } }));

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
