// A page cannot open the browser's settings.
export const openSettings = null;

export function onUncaughtError(listener) {
  const onError = ({ error, message }) => listener(error ?? message);
  window.addEventListener('error', onError);
  return () => window.removeEventListener('error', onError);
}

export function declareLanguage(language) {
  document.documentElement.lang = language;
}
