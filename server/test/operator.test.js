import assert from 'node:assert/strict';
import { test } from 'node:test';
import { draw, firstTiers, vietlottDraw, WEDNESDAY } from './support/draws.js';
import { testServer, TOKEN } from './support/setup.js';

const CAN_THO = draw('can-tho');
const PATH = `/results/can-tho/${WEDNESDAY}`;
const OPERATOR_ROUTES = [
  ['PUT', PATH],
  ['DELETE', PATH],
  ['GET', `${PATH}/history`],
  ['PUT', '/vietlott/MEGA645/1'],
  ['DELETE', '/vietlott/MEGA645/1'],
  ['GET', '/vietlott/MEGA645/1/history'],
  ['GET', '/feedback'],
  ['HEAD', '/feedback'],
  ['GET', '/diagnostics'],
  ['GET', '/desk/day'],
  ['POST', '/desk/paste'],
];

async function statusesWith(server, authorization) {
  const statuses = new Set();
  for (const [method, url] of OPERATOR_ROUTES) {
    const headers = authorization ? { authorization } : {};
    statuses.add((await server.inject({ method, url, headers, payload: CAN_THO })).statusCode);
  }
  return [...statuses];
}

test("with no token set, the operator's routes are off", async (t) => {
  for (const operatorToken of [undefined, '']) {
    const { server, store } = await testServer(t, { operatorToken });
    for (const header of [undefined, 'Bearer ', 'Bearer undefined'])
      assert.deepEqual(await statusesWith(server, header), [403]);
    assert.equal(await store.isEmpty(), true);
  }
});

test('only the whole token opens them', async (t) => {
  const { server, store } = await testServer(t);
  for (const header of [undefined, TOKEN, `Bearer ${TOKEN.slice(0, -1)}`, `Bearer ${TOKEN}x`]) {
    assert.deepEqual(await statusesWith(server, header), [401]);
  }
  assert.equal(await store.isEmpty(), true);
});

test('an address that keeps guessing is shut out, and no other is', async (t) => {
  const { server } = await testServer(t);
  const attempt = (token, remoteAddress) =>
    server.inject({ url: '/feedback', remoteAddress, headers: { authorization: `Bearer ${token}` } });
  for (let guess = 0; guess < 60; guess++) assert.equal((await attempt(guess, '192.0.2.1')).statusCode, 401);
  const { statusCode, headers } = await attempt(TOKEN, '192.0.2.1');
  assert.equal(statusCode, 429);
  assert.ok(Number(headers['retry-after']) > 0);
  for (let use = 0; use < 70; use++) assert.equal((await attempt(TOKEN, '192.0.2.2')).statusCode, 200);
});

test('the server derives the status, and changes a complete result only as a correction', async (t) => {
  const { publish, operator } = await testServer(t);
  assert.equal((await publish({ ...firstTiers(CAN_THO, 3), status: 'complete' })).json().status, 'live');
  const complete = (await publish(CAN_THO)).json();
  assert.equal(complete.status, 'complete');
  assert.deepEqual((await publish(CAN_THO)).json(), complete);

  const changed = draw('can-tho', WEDNESDAY, { G8: ['07'] });
  const refusal = await publish(changed);
  assert.equal(refusal.statusCode, 409);
  assert.match(refusal.json().message, /G8 is 56, not 07.*correction: true/);
  assert.equal((await publish({ ...changed, correction: 'true' })).statusCode, 400);
  assert.deepEqual((await publish({ ...changed, correction: true })).json().prizes, changed.prizes);
  assert.deepEqual((await operator('GET', `${PATH}/history`)).json()[0].prizes, CAN_THO.prizes);
});

test('no digit is invented: numbers are never converted or padded', async (t) => {
  const { publish, store } = await testServer(t);
  assert.equal((await publish(draw('can-tho', WEDNESDAY, { G8: [56] }))).statusCode, 400);
  assert.equal((await publish(draw('can-tho', WEDNESDAY, { G8: ['7'] }))).statusCode, 422);
  assert.equal(await store.isEmpty(), true);
});

test("one draw's record is refused at another's address", async (t) => {
  const { operator } = await testServer(t);
  assert.match((await operator('PUT', PATH, draw('dong-nai'))).json().message, /stationId in the body/);
  assert.match(
    (await operator('PUT', '/vietlott/MEGA645/1', vietlottDraw('MEGA645'))).json().message,
    /drawNo in the body/,
  );
});

test('a withdrawal leaves a pending result with a later updatedAt, and can be repeated', async (t) => {
  const { publish, operator } = await testServer(t);
  assert.equal((await operator('DELETE', PATH)).statusCode, 404);
  await publish(CAN_THO);
  const expected = { ...CAN_THO, status: 'pending', prizes: [], updatedAt: '2026-03-11T14:00:00.001Z' };
  assert.deepEqual((await operator('DELETE', PATH)).json(), expected);
  assert.deepEqual((await operator('DELETE', PATH)).json(), expected);
});

test('a Vietlott draw is published, corrected and withdrawn', async (t) => {
  const { get, operator } = await testServer(t);
  const power = vietlottDraw('POWER655');
  const path = `/vietlott/POWER655/${power.drawNo}`;
  assert.deepEqual((await operator('PUT', path, power)).json(), power);
  const changed = { ...power, jackpot2: 4_000_000_000 };
  assert.equal((await operator('PUT', path, changed)).statusCode, 409);
  await operator('PUT', path, { ...changed, correction: true });
  assert.deepEqual((await get('/vietlott')).json(), [changed]);
  assert.equal((await operator('DELETE', path)).statusCode, 204);
  assert.deepEqual((await get('/vietlott')).json(), []);
  assert.equal((await operator('GET', `${path}/history`)).json().length, 2);
});

test('a body over 16 kB is refused', async (t) => {
  const { publish } = await testServer(t);
  assert.equal((await publish({ ...CAN_THO, padding: 'x'.repeat(16 * 1024) })).statusCode, 413);
});

test('the OpenAPI description lists the routes, and which need the token', async (t) => {
  const { get } = await testServer(t);
  const { paths } = (await get('/openapi.json')).json();
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, { security }]) => `${method} ${path}${security ? ' (operator)' : ''}`,
    ),
  );
  assert.deepEqual(routes.sort(), [
    'delete /results/{stationId}/{date} (operator)',
    'delete /vietlott/{game}/{drawNo} (operator)',
    'get /diagnostics (operator)',
    'get /feedback (operator)',
    'get /health',
    'get /results',
    'get /results/{stationId}/{date}/history (operator)',
    'get /vietlott',
    'get /vietlott/{game}/{drawNo}/history (operator)',
    'post /diagnostics',
    'post /feedback',
    'put /results/{stationId}/{date} (operator)',
    'put /vietlott/{game}/{drawNo} (operator)',
  ]);
});

test('a request that does not fit says what would', async (t) => {
  const { get, operator } = await testServer(t);
  for (const [response, message] of [
    [get(`/results?region=south&date=${WEDNESDAY}`), /region must be one of S, C, N$/],
    [get('/results?region=S&date=11/03/2026'), /date must be a date like 2026-12-31$/],
    [get('/vietlott?game=mega'), /game must be one of MEGA645, POWER655$/],
    [operator('PUT', `/results/cantho/${WEDNESDAY}`, CAN_THO), /stationId must be one of .*can-tho/],
  ]) {
    assert.equal((await response).statusCode, 400);
    assert.match((await response).json().message, message);
  }
});
