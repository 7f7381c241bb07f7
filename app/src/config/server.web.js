// The server hands out the built web app, so it is at the page's own address.
export const SERVER_URL = __DEV__ ? `http://${window.location.hostname}:4000` : '';
