import { Linking } from 'react-native';

export const openSettings = () => Linking.openSettings();

export function onUncaughtError(listener) {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usual(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}

// Phones' screen readers go by the system's language.
export function declareLanguage() {}
