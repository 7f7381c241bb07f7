import { DeviceEventEmitter, NativeModules } from 'react-native';
import { SERVER_URL } from '../../src/config/server';
import { isAndroid } from './nativeModule';

// Only Android has an opinion of its own on whether the internet is there.
const network = (isConnected, isInternetReachable = isConnected) => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  details: {},
  ...(isAndroid && { isInternetReachable }),
});

Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => network(true) });

const { onConnectivity } = require('../../src/services/device/connectivity');

const listener = jest.fn();
const isOnline = () => listener.mock.lastCall[0];
const serverAnswers = (status) => fetch.mockImplementation(async () => ({ status }));

async function changeTo(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

let stop;
beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  globalThis.fetch = jest.fn();
  serverAnswers(204);
  listener.mockClear();
  stop = onConnectivity(listener);
  await changeTo(network(true));
});
afterEach(() => stop());

test('is online from the start, and probes only our own server', () => {
  expect(new Set(listener.mock.calls.flat())).toEqual(new Set([true]));
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set([`${SERVER_URL}/health`]));
});

test('follows airplane mode', async () => {
  await changeTo(network(false));
  expect(isOnline()).toBe(false);
  await changeTo(network(true));
  expect(isOnline()).toBe(true);
});

test('is offline behind a Wi-Fi sign-in page, and online within 5 s of signing in', async () => {
  serverAnswers(200);
  await changeTo(network(true));
  expect(isOnline()).toBe(false);
  serverAnswers(204);
  await jest.advanceTimersByTimeAsync(5000);
  expect(isOnline()).toBe(true);
});

test('is online when the server answers on a network that Android finds no internet on', async () => {
  await changeTo(network(true, false));
  expect(isOnline()).toBe(true);
});

test('says nothing once stopped', async () => {
  stop();
  listener.mockClear();
  await changeTo(network(true));
  expect(listener).not.toHaveBeenCalled();
});
