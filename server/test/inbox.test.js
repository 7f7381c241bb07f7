import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverSettings } from '../settings.js';
import { WEDNESDAY } from './support/draws.js';
import { testServer } from './support/setup.js';

const RECEIVED = { position: 1, receivedAt: '2026-03-11T14:00:00.000Z' };
const installId = randomUUID();

const feedback = (fields) => ({
  id: randomUUID(),
  stationId: 'can-tho',
  date: WEDNESDAY,
  message: 'Giải tám bị sai',
  installId,
  ...fields,
});
const report = (fields) => ({ installId, appVersion: '1.0.0', errors: [], usage: {}, ...fields });
const error = (message) => ({ name: 'TypeError', message, count: 2 });

test('feedback sent twice is stored once, without the fields that are the phone’s', async (t) => {
  const { post, operator, store } = await testServer(t);
  const sent = feedback({ stationId: 'POWER655' });
  for (const id of [sent.id, sent.id.toUpperCase()]) {
    assert.equal((await post('/feedback', { ...sent, id, state: 'queued', sentAt: null })).statusCode, 204);
  }
  assert.deepEqual(await store.feedback.list(), [{ ...sent, ...RECEIVED }]);
  assert.deepEqual((await operator('GET', '/feedback')).json(), [{ ...sent, ...RECEIVED }]);
});

test('a message has 10 to 1,000 characters, as a reader counts them', async (t) => {
  const { post } = await testServer(t);
  for (const [message, status] of [
    ['Sai', 400],
    ['   Sai rồi   ', 400],
    ['a'.repeat(10), 204],
    ['🎟'.repeat(1000), 204],
    ['ệ'.normalize('NFD').repeat(1000), 204],
    ['a'.repeat(1001), 400],
    ['a'.repeat(17_000), 413],
  ]) {
    assert.equal((await post('/feedback', feedback({ message }))).statusCode, status, message.slice(0, 20));
  }
});

test('malformed feedback is refused, naming the field', async (t) => {
  const { post, store } = await testServer(t);
  for (const [field, value] of Object.entries({
    id: '7',
    stationId: 'atlantis',
    date: 'today',
    installId: null,
  })) {
    assert.match((await post('/feedback', feedback({ [field]: value }))).json().message, new RegExp(field));
  }
  assert.deepEqual(await store.feedback.list(), []);
});

test('diagnostics keep only their own fields, and no ticket number', async (t) => {
  const { post, store, operator } = await testServer(t);
  const sent = report({ platform: 'ios', usage: { checks: 3 } });
  await post('/diagnostics', {
    ...sent,
    number: '123456',
    errors: [{ ...error('No 123456 in 404'), photo: 'AAAA' }],
  });
  const expected = [{ ...sent, errors: [error('No # in 404')], ...RECEIVED }];
  assert.deepEqual(await store.diagnostics.list(), expected);
  assert.deepEqual((await operator('GET', '/diagnostics')).json(), expected);
});

test('diagnostics are taken up to their limits, and no further', async (t) => {
  const { post } = await testServer(t);
  const usage = (count) =>
    Object.fromEntries(Array.from({ length: count }, (_, index) => [`event${index}`, 1]));
  for (const [fields, status] of [
    [{ errors: Array(20).fill(error('ệ'.repeat(200))), usage: usage(50) }, 204],
    [{ errors: Array(21).fill(error('')) }, 400],
    [{ errors: [error('a'.repeat(201))] }, 400],
    [{ usage: usage(51) }, 400],
    [{ usage: { checks: 'many' } }, 400],
    [{ padding: 'x'.repeat(33_000) }, 413],
  ]) {
    assert.equal((await post('/diagnostics', report(fields))).statusCode, status);
  }
});

test('past the rate, an address is told when to retry, and cannot pose as another', async (t) => {
  for (const [url, body, limit] of [
    ['/feedback', feedback, 60],
    ['/diagnostics', report, 120],
  ]) {
    const { post } = await testServer(t);
    for (let sent = 0; sent < limit; sent++) assert.equal((await post(url, body())).statusCode, 204);
    const { statusCode, headers } = await post(url, body(), { 'x-forwarded-for': '192.0.2.9' });
    assert.equal(statusCode, 429);
    assert.ok(Number(headers['retry-after']) > 0);
  }
});

test('behind a trusted proxy, the address that the proxy saw is the one limited', async (t) => {
  const { trustProxy } = serverSettings({ TRUST_PROXY: 'true' });
  const { post } = await testServer(t, { trustProxy });
  const from = async (chain) =>
    (await post('/feedback', feedback(), { 'x-forwarded-for': chain })).statusCode;
  for (let sent = 0; sent < 60; sent++) await from('192.0.2.1');
  assert.equal(await from('198.51.100.7, 192.0.2.1'), 429);
  assert.equal(await from('192.0.2.2'), 204);
});
