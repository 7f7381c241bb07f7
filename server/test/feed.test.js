import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { checkTicket, DAY_MS, vietnamInstant } from '../../rules/index.js';
import { draw, firstTiers, vietlottDraw, WEDNESDAY } from './support/draws.js';
import { eventually, stoppedClock, temporaryFolder, testServer, testStore } from './support/setup.js';

const SOUTH = `/results?region=S&date=${WEDNESDAY}`;
const CAN_THO = draw('can-tho');

const pending = (stationId, date = WEDNESDAY) => ({
  stationId,
  date,
  status: 'pending',
  prizes: [],
  updatedAt: null,
});

test('every scheduled station has a result, pending until it is published', async (t) => {
  const { get, publish } = await testServer(t);
  assert.deepEqual(
    (await get(SOUTH)).json(),
    ['dong-nai', 'can-tho', 'soc-trang'].map((id) => pending(id)),
  );
  await publish(CAN_THO);
  assert.deepEqual((await get(SOUTH)).json(), [
    pending('dong-nai'),
    { ...CAN_THO, status: 'complete', updatedAt: '2026-03-11T14:00:00.000Z' },
    pending('soc-trang'),
  ]);
  assert.deepEqual((await get('/results?region=N&date=2030-01-01')).json(), [
    pending('quang-ninh', '2030-01-01'),
  ]);
  assert.deepEqual((await get('/results?region=N&date=2026-02-17')).json(), []);
});

test('a bad query is refused, naming the parameter, and is not cached', async (t) => {
  const { get } = await testServer(t);
  for (const [url, parameter] of [
    [`/results?date=${WEDNESDAY}`, /region/],
    [`/results?region=V&date=${WEDNESDAY}`, /region/],
    [`/results?region=S&region=N&date=${WEDNESDAY}`, /region/],
    ['/results?region=S', /date/],
    ['/results?region=S&date=2026-02-30', /date/],
    ['/results?region=S&date=11/03/2026', /date/],
    ['/vietlott?game=KENO', /game/],
    ['/vietlott?date=yesterday', /date/],
  ]) {
    const response = await get(url);
    assert.equal(response.statusCode, 400, url);
    assert.match(response.json().message, parameter);
    assert.equal(response.headers['cache-control'], 'no-store');
  }
});

test('phones revalidate by ETag, and a proxy holds an answer for under 30 s', async (t) => {
  const { get, publish } = await testServer(t);
  for (const url of [SOUTH, '/vietlott']) {
    assert.equal(
      (await get(url)).headers['cache-control'],
      'public, max-age=0, s-maxage=10, must-revalidate',
    );
  }
  await publish(firstTiers(CAN_THO, 1));
  const { etag } = (await get(SOUTH)).headers;
  await publish(draw('da-nang'));
  const unchanged = await get(SOUTH, { 'if-none-match': `"other", ${etag}` });
  assert.deepEqual([unchanged.statusCode, unchanged.body, unchanged.headers.etag], [304, '', etag]);
  await publish(firstTiers(CAN_THO, 2));
  assert.equal((await get(SOUTH, { 'if-none-match': etag })).statusCode, 200);
});

test('answers are compressed for those who accept it', async (t) => {
  const { get } = await testServer(t);
  const plain = await get(SOUTH, { 'accept-encoding': 'gzip;q=0, br' });
  const compressed = await get(SOUTH, { 'accept-encoding': 'gzip, deflate, br' });
  assert.equal(plain.headers['content-encoding'], undefined);
  assert.equal(compressed.headers['content-encoding'], 'gzip');
  assert.equal(compressed.headers.vary, 'accept-encoding');
  assert.equal(gunzipSync(compressed.rawPayload).toString(), plain.body);
});

test("the Date header is the server's clock, and other origins may read it", async (t) => {
  const { server, get, clock } = await testServer(t);
  const { etag } = (await get(SOUTH)).headers;
  clock.instant += 3 * DAY_MS;
  const health = [await get('/health'), await server.inject({ method: 'HEAD', url: '/health' })];
  for (const { headers } of [...health, await get(SOUTH), await get(SOUTH, { 'if-none-match': etag })]) {
    assert.equal(headers.date, 'Sat, 14 Mar 2026 14:00:00 GMT');
    assert.equal(headers['access-control-allow-origin'], '*');
    assert.match(headers['access-control-expose-headers'], /Date/);
  }
  for (const { statusCode, headers } of health)
    assert.deepEqual([statusCode, headers['cache-control']], [204, 'no-store']);
});

test('over a socket, a repeated request gets what the route would give, and nothing stale', async (t) => {
  const dataDir = await temporaryFolder(t);
  const { server, get, publish, clock } = await testServer(t, { store: await testStore(t, { dataDir }) });
  const address = await server.listen({ port: 0, host: '127.0.0.1' });
  const fetched = (options) => fetch(address + SOUTH, options);
  const canTho = async () => (await (await fetched()).json())[1].status;

  for (const encoding of ['identity', 'gzip', 'identity']) {
    clock.instant += DAY_MS;
    const headers = { 'accept-encoding': encoding };
    const expected = await get(SOUTH, headers);
    const response = await fetched({ headers });
    for (const [name, value] of Object.entries(expected.headers))
      assert.equal(response.headers.get(name), value, name);
    assert.equal(await response.text(), (await get(SOUTH)).body);
    assert.equal((await fetched({ headers: { 'if-none-match': expected.headers.etag } })).status, 304);
  }
  assert.equal((await fetched({ method: 'POST' })).status, 404);

  await publish(firstTiers(CAN_THO, 1));
  assert.equal(await canTho(), 'live');
  await (await testStore(t, { dataDir })).publishResults([CAN_THO]);
  await eventually(async () => assert.equal(await canTho(), 'complete'));
});

test('Vietlott gives the latest draw on or before a date, for one game or both', async (t) => {
  const { get, store } = await testServer(t);
  assert.deepEqual((await get('/vietlott')).json(), []);
  const [sunday, wednesday, power] = [
    vietlottDraw('MEGA645', '2026-03-08'),
    vietlottDraw('MEGA645'),
    vietlottDraw('POWER655'),
  ];
  await store.publishVietlott([sunday, wednesday, power]);
  assert.deepEqual((await get('/vietlott?game=&date=')).json(), [wednesday, power]);
  assert.deepEqual((await get('/vietlott?game=MEGA645&date=2026-03-10')).json(), [sunday]);
  assert.deepEqual((await get('/vietlott?date=2026-03-09')).json(), [sunday]);
});

describe('sample results', () => {
  test('follow the clock from pending through live to complete, and are never stored', async (t) => {
    const clock = stoppedClock();
    const { get, store } = await testServer(t, { clock, sample: true });
    const seen = [];
    for (const time of ['16:14', '16:15', '16:30', '16:45', '23:00']) {
      clock.instant = vietnamInstant(WEDNESDAY, time);
      seen.push((await get(SOUTH)).json()[1]);
    }
    assert.deepEqual(
      seen.map(({ status }) => status),
      ['pending', 'live', 'live', 'complete', 'complete'],
    );
    assert.ok(seen.every(({ sample }) => sample === true));
    assert.ok(seen[1].updatedAt < seen[2].updatedAt && seen[2].updatedAt < seen[3].updatedAt);
    assert.deepEqual(seen[3], seen[4]);
    assert.equal(await store.isEmpty(), true);
  });

  test('give 123456 the eighth prize at Đồng Nai and Cần Thơ', async (t) => {
    const { get } = await testServer(t, { sample: true });
    for (const result of (await get('/results?region=S&date=2024-05-15')).json().slice(0, 2)) {
      assert.deepEqual(
        checkTicket({ number: '123456' }, result).hits.map(({ tier }) => tier),
        ['G8'],
      );
    }
  });

  test('include Vietlott draws, none before its time', async (t) => {
    const clock = stoppedClock(vietnamInstant(WEDNESDAY, '17:59'));
    const { get } = await testServer(t, { clock, sample: true });
    const draws = (await get('/vietlott?date=2099-01-01')).json();
    assert.deepEqual(
      draws.map(({ game, date, sample }) => [game, date, sample]),
      [
        ['MEGA645', '2026-03-08', true],
        ['POWER655', '2026-03-10', true],
      ],
    );
  });

  test('end for good with the first real result', async (t) => {
    const { get, publish, operator } = await testServer(t, { sample: true });
    assert.match((await get(SOUTH)).body, /sample/);
    await publish(draw('bac-ninh'));
    await operator('DELETE', `/results/bac-ninh/${WEDNESDAY}`);
    assert.deepEqual((await get(SOUTH)).json()[1], pending('can-tho'));
    assert.deepEqual((await get('/vietlott')).json(), []);
  });
});
