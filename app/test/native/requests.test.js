// axios over React Native's own XMLHttpRequest and FormData, down to the native networking module.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { photoPart } from '../../src/services/device/photoUpload';
import { isAndroid } from './nativeModule';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const { sendRequest, abortRequest } = NativeModules.Networking;

let request;
let iosRequests = 0;
sendRequest.mockImplementation(
  isAndroid
    ? (method, url, id, headers, data) => (request = { id, method, url, data, headers })
    : ({ method, url, data, headers }, onCreated) => {
        request = { id: ++iosRequests, method, url, data, headers: Object.entries(headers) };
        onCreated(request.id);
      },
);

const emit = (event, ...values) => DeviceEventEmitter.emit(event, [request.id, ...values]);

function answer(status, headers, body = '') {
  emit('didReceiveNetworkResponse', status, headers, request.url);
  emit('didReceiveNetworkData', body);
  emit('didCompleteNetworkResponse', null, false);
}

let api;

// axios looks for XMLHttpRequest as it loads.
beforeAll(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    XMLHttpRequest: NativeRequest,
    FormData: installFormDataPatch(NativeFormData),
  });
  api = require('../../src/services/api').createApi({ baseURL: 'https://lottery.example', photoPart });
});
beforeEach(() => abortRequest.mockClear());

const upload = (options) => api.recognize({ uri: 'file:///small.jpg' }, { onProgress() {}, ...options });

async function outcomeOf(asking, happen) {
  const outcome = asking.catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  await happen();
  return outcome;
}

test('a photo goes as a JPEG part named image, and reports its progress', async () => {
  const onProgress = jest.fn();
  const reading = await outcomeOf(upload({ onProgress }), () => {
    emit('didSendNetworkData', 50, 200);
    answer(200, { 'Content-Type': 'application/json' }, '{"number":"123456"}');
  });
  expect(reading).toEqual({ number: '123456' });
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(request).toMatchObject({ method: 'POST', url: 'https://lottery.example/recognize' });

  const [part, ...others] = request.data.formData;
  expect(others).toEqual([]);
  expect(part.uri).toBe('file:///small.jpg');
  expect(isAndroid ? Object.fromEntries(part.headers) : part.headers).toEqual({
    'content-disposition': expect.stringMatching(/^form-data; name="image"; filename="ticket.jpg"/),
    'content-type': 'image/jpeg',
  });
  // The system writes the type, with its boundary. Android refuses parts under any other.
  expect(request.headers.map(([name]) => name)).not.toContain('content-type');
});

test.each([
  ['results', 10_000, () => api.results('S', '2026-03-11')],
  ['an upload', 15_000, upload],
])('the deadline for %s is %i ms', async (_, deadline, ask) => {
  const error = await outcomeOf(ask(), async () => {
    await jest.advanceTimersByTimeAsync(deadline - 1);
    expect(abortRequest).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
  });
  expect(error.kind).toBe('timeout');
  expect(abortRequest).toHaveBeenCalledWith(request.id);
});

test('each failure has its kind', async () => {
  const user = new AbortController();
  const loseNetwork = () => emit('didCompleteNetworkResponse', 'Unable to resolve host', false);
  expect(await outcomeOf(upload({ signal: user.signal }), () => user.abort())).toMatchObject({
    kind: 'cancelled',
  });
  expect(await outcomeOf(upload(), loseNetwork)).toMatchObject({ kind: 'offline' });
  expect(await outcomeOf(upload(), () => answer(503, { 'Retry-After': '2' }))).toMatchObject({
    kind: 'refused',
    status: 503,
    retryAfterSeconds: 2,
  });
});

test('a connection that drops in the middle of an answer is offline', async () => {
  const error = await outcomeOf(api.results('S', '2026-03-11'), () => {
    emit('didReceiveNetworkResponse', 200, { 'Content-Type': 'application/json' }, request.url);
    emit('didCompleteNetworkResponse', 'unexpected end of stream', false);
  });
  expect(error.kind).toBe('offline');
});

test('the time comes from the server, and not from a Wi-Fi sign-in page', async () => {
  const timeFrom = (status) =>
    outcomeOf(api.serverTime(), () => answer(status, { Date: 'Wed, 11 Mar 2026 02:00:00 GMT' }));
  expect(await timeFrom(204)).toBe(Date.UTC(2026, 2, 11, 2));
  expect(await timeFrom(200)).toMatchObject({ kind: 'malformed' });
});
