import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { HOUR_MS } from '../../rules/index.js';
import { openDatabase } from '../store/database.js';
import { DATABASES } from './support/databases.js';
import { draw, drawsUpTo, firstTiers, vietlottDraw, WEDNESDAY } from './support/draws.js';
import { administer } from './support/postgres.js';
import { eventually, stoppedClock, testServer, testStore, whenDone } from './support/setup.js';

const CAN_THO = draw('can-tho');
const DONG_NAI = draw('dong-nai');
const SWAPPED = [
  { ...CAN_THO, prizes: DONG_NAI.prizes },
  { ...DONG_NAI, prizes: CAN_THO.prizes },
];

const changes = (outcomes) => outcomes.map(({ change }) => change);

async function assertHolds(store, ...draws) {
  for (const { stationId, date, prizes } of draws) {
    assert.deepEqual((await store.getResult(stationId, date)).prizes, prizes);
  }
}

async function directly(t, place) {
  const db = await openDatabase(place);
  whenDone(t, () => db.destroy());
  return db;
}

for (const [name, emptyDatabase] of Object.entries(DATABASES)) {
  describe(`the store on ${name}`, () => {
    const emptyStore = async (t, options) => testStore(t, { ...(await emptyDatabase(t)), ...options });

    test('every change moves updatedAt forwards and keeps the earlier version, whatever the clock does', async (t) => {
      const clock = stoppedClock();
      const store = await emptyStore(t, { clock });
      const corrected = draw('can-tho', WEDNESDAY, { G8: ['07'] });
      const versions = [];
      for (const step of [
        () => store.publishResults([firstTiers(CAN_THO, 2)]),
        () => store.publishResults([CAN_THO]),
        () => store.publishResults([corrected], { correction: true }),
        () => store.withdrawResult('can-tho', WEDNESDAY),
        () => store.publishResults([CAN_THO]),
      ]) {
        await step();
        versions.push(await store.getResult('can-tho', WEDNESDAY));
        if (versions.length === 2) clock.instant -= HOUR_MS;
      }

      assert.deepEqual(
        versions.map(({ status }) => status),
        ['live', 'complete', 'complete', 'pending', 'complete'],
      );
      assert.ok(versions.slice(1).every(({ updatedAt }, index) => updatedAt > versions[index].updatedAt));
      const history = (await store.resultHistory('can-tho', WEDNESDAY)).reverse();
      assert.deepEqual(changes(history), ['updated', 'corrected', 'withdrawn', 'added']);
      assert.deepEqual(
        history.map(({ change, replacedAt, ...version }) => version),
        versions.slice(0, -1),
      );
    });

    test('two swapped stations are repaired one at a time, by withdrawing the first', async (t) => {
      const store = await emptyStore(t);
      await store.publishResults(SWAPPED);
      const [blocked] = await store.publishResults([CAN_THO], { correction: true });
      assert.match(blocked.reason, /equals Đồng Nai 11\/03\/2026/);

      await store.withdrawResult('dong-nai', WEDNESDAY);
      assert.deepEqual(changes(await store.publishResults([CAN_THO], { correction: true })), ['corrected']);
      assert.deepEqual(changes(await store.publishResults([DONG_NAI])), ['added']);
      await assertHolds(store, CAN_THO, DONG_NAI);
    });

    test('two swapped stations are repaired together, as one file does it', async (t) => {
      const store = await emptyStore(t);
      await store.publishResults(SWAPPED);
      const outcomes = await store.publishResults([CAN_THO, DONG_NAI], { correction: true });
      assert.deepEqual(changes(outcomes), ['corrected', 'corrected']);
      await assertHolds(store, CAN_THO, DONG_NAI);
    });

    test('a long batch is stored whole, a second time changes nothing, and its copies are found', async (t) => {
      const clock = stoppedClock();
      const store = await emptyStore(t, { clock });
      const draws = drawsUpTo('2026-03-10', 200);
      await store.publishResults(draws);
      const before = await store.allResults();
      assert.equal(before.length, draws.length);
      clock.instant += HOUR_MS;
      assert.deepEqual(new Set(changes(await store.publishResults(draws))), new Set(['unchanged']));
      assert.deepEqual(await store.allResults(), before);
      assert.equal((await store.publishResults([{ ...CAN_THO, prizes: draws[0].prizes }]))[0].code, 'copy');
    });

    test('a batch that fails part of the way leaves nothing behind', async (t) => {
      const store = await emptyStore(t);
      const onProgress = () => assert.fail('interrupted');
      await assert.rejects(store.publishResults(drawsUpTo(WEDNESDAY, 100), { onProgress }), /interrupted/);
      assert.equal(await store.isEmpty(), true);
    });

    test('stores opened at once migrate once, and their writers take turns', async (t) => {
      const place = await emptyDatabase(t);
      const stores = await Promise.all([1, 2, 3].map(() => testStore(t, place)));
      const rivals = stores.map((store, index) =>
        store.publishResults([draw('can-tho', WEDNESDAY, { G8: [`0${index}`] })]),
      );
      assert.deepEqual(changes((await Promise.all(rivals)).flat()).sort(), ['added', 'refused', 'refused']);
    });

    test("two servers show each other's writes", async (t) => {
      const place = await emptyDatabase(t);
      const [one, other] = await Promise.all(
        [1, 2].map(async () => testServer(t, { store: await testStore(t, place), sample: true })),
      );
      const canTho = async ({ get }) => (await get(`/results?region=S&date=${WEDNESDAY}`)).json()[1];
      assert.equal((await canTho(other)).sample, true);
      const published = (await one.publish(CAN_THO)).json();
      await eventually(async () => assert.deepEqual(await canTho(other), published));
      assert.deepEqual(await canTho(one), published);
      await other.operator('DELETE', `/results/can-tho/${WEDNESDAY}`);
      await eventually(async () => assert.equal((await canTho(one)).status, 'pending'));
    });

    test('Vietlott draws keep jackpots beyond 32 bits, and their history', async (t) => {
      const store = await emptyStore(t);
      const [earlier, later] = [vietlottDraw('MEGA645', '2026-03-08'), vietlottDraw('MEGA645')];
      const corrected = { ...later, jackpot1: 303_847_291_550 };
      await store.publishVietlott([later, earlier]);
      await store.publishVietlott([corrected], { correction: true });
      assert.deepEqual(await store.latestVietlott('MEGA645', WEDNESDAY), corrected);
      assert.deepEqual(await store.latestVietlott('MEGA645', '2026-03-10'), earlier);
      assert.equal(await store.latestVietlott('POWER655', WEDNESDAY), null);

      await store.withdrawVietlott('MEGA645', later.drawNo);
      assert.deepEqual(await store.allVietlott(), [earlier]);
      assert.deepEqual(changes(await store.vietlottHistory('MEGA645', later.drawNo)), [
        'withdrawn',
        'corrected',
      ]);
    });

    test('an inbox stores an id once, keeps any text intact, and drops only its oldest', async (t) => {
      const store = await emptyStore(t, { inboxCapacity: 4 });
      const repeated = { id: randomUUID(), message: "Sai rồi \0 \ud83d '); drop table feedback; -- 🎟️" };
      await Promise.all([store.feedback.add(repeated), store.feedback.add(repeated)]);
      await store.feedback.add({ ...repeated, message: 'Another text' });
      assert.deepEqual(
        (await store.feedback.list()).map(({ message }) => message),
        [repeated.message],
      );

      for (let count = 1; count <= 6; count++) await store.diagnostics.add({ count });
      const counts = async (page) => (await store.diagnostics.list(page)).map(({ count }) => count);
      assert.deepEqual(await counts(), [6, 5, 4, 3]);
      assert.deepEqual(await counts({ before: 6, limit: 2 }), [5, 4]);
    });

    test("a newer release's database is refused rather than misread", async (t) => {
      const place = await emptyDatabase(t);
      const db = await directly(t, place);
      await db
        .insertInto('kysely_migration')
        .values({ name: '999-future', timestamp: '2099-01-01T00:00:00Z' })
        .execute();
      await assert.rejects(testStore(t, place), /newer release/);
    });
  });
}

test('a write waits for another process that holds SQLite, while reads go on', async (t) => {
  const place = await DATABASES.SQLite(t);
  const store = await testStore(t, place);
  const holder = await (await directly(t, place)).startTransaction().execute();
  await holder.updateTable('counters').set({ value: 5 }).execute();
  const waiting = store.publishResults([CAN_THO]);
  assert.equal(await store.getResult('can-tho', WEDNESDAY), null);
  await holder.commit().execute();
  assert.deepEqual(changes(await waiting), ['added']);
});

test('without PostgreSQL a server fails rather than answer from memory, and then recovers', async (t) => {
  const place = await DATABASES.PostgreSQL(t);
  const name = new URL(place.databaseUrl).pathname.slice(1);
  const logger = { error: t.mock.fn() };
  const { get, publish } = await testServer(t, { store: await testStore(t, place), logger });
  const results = () => get(`/results?region=S&date=${WEDNESDAY}`);
  await publish(CAN_THO);
  const { body } = await results();

  await administer(`alter database ${name} allow_connections false`);
  await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
  await eventually(async () => assert.equal((await get('/health')).statusCode, 503));
  const failure = await results();
  assert.equal(failure.statusCode, 500);
  assert.doesNotMatch(failure.body, /lottery_test/);
  assert.equal(logger.error.mock.calls.at(-1).arguments[0], 'GET /results failed:');

  await administer(`alter database ${name} allow_connections true`);
  await eventually(async () => assert.equal((await results()).body, body));
});
