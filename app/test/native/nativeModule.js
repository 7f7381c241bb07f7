// The tests here run each library's own JavaScript over a stand-in for its Swift or Kotlin module, shaped
// from that source. None of this proves a phone.
import { Platform } from 'react-native';

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

const core = require('expo-modules-core');

const modules = new Map();
const requireUsual = core.requireNativeModule;
core.requireNativeModule = (name) => modules.get(name) ?? requireUsual(name);

export const isAndroid = Platform.OS === 'android';

/** Stands in for an Expo module, which can `emit` events. Call it before the library is loaded. */
export function nativeModule(name, members = {}) {
  modules.set(name, Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members));
  return modules.get(name);
}

export const permissionResponse = (status, canAskAgain = true) => ({
  status,
  canAskAgain,
  granted: status === 'granted',
  expires: 'never',
});

export const afterPromises = () => new Promise(jest.requireActual('node:timers').setImmediate);
