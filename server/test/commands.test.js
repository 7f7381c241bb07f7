import assert from 'node:assert/strict';
import { stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand } from './support/command.js';
import { DATABASES } from './support/databases.js';
import { draw, drawsUpTo, firstTiers, jsonLines, vietlottDraw, WEDNESDAY } from './support/draws.js';
import { temporaryFile, testStore } from './support/setup.js';

const CAN_THO = draw('can-tho');

const fileOf = (t, records) => temporaryFile(t, 'results.jsonl', jsonLines(records));

test('import names each refused line and unreadable file, keeps the rest, and exits non-zero', async (t) => {
  const place = await DATABASES.SQLite(t);
  const file = await fileOf(t, [CAN_THO, { ...draw('dong-nai'), date: '2026-03-10' }]);
  const { code, stdout, stderr } = await runCommand(['import', 'absent.csv', file], place);
  assert.equal(code, 1);
  assert.match(stderr, /absent.csv: no such file/);
  assert.match(stderr, /results.jsonl: line 2: Đồng Nai does not draw on Tuesday/);
  assert.match(stdout, /1 added, 0 unchanged, 1 refused/);
});

test('a folder, and a file past the limit, are refused in plain words', async (t) => {
  const place = await DATABASES.SQLite(t);
  const huge = await temporaryFile(t, 'huge', '');
  await truncate(huge, 3e9);
  for (const [command, limit] of Object.entries({ import: '200 MB', scan: '15 MB' })) {
    const { code, stderr } = await runCommand([command, place.dataDir, huge], place);
    assert.equal(code, 1);
    assert.match(stderr, new RegExp(`: a folder, not a file\n.*huge: .*larger than ${limit}`));
  }
});

test('import shows progress on a long file, and a second run changes nothing', async (t) => {
  const place = await DATABASES.SQLite(t);
  const draws = drawsUpTo(WEDNESDAY, 365);
  const file = await fileOf(t, draws);
  const first = await runCommand(['import', file], place);
  assert.match(first.stderr, new RegExp(`${draws.length}/${draws.length}`));
  const before = await runCommand(['export'], place);
  const second = await runCommand(['import', file, '--replace'], place);
  assert.deepEqual([first.code, second.code], [0, 0]);
  assert.match(second.stdout, new RegExp(`0 added, ${draws.length} unchanged`));
  assert.deepEqual(await runCommand(['export'], place), before);
});

test('import corrects only with --replace', async (t) => {
  const place = await DATABASES.SQLite(t);
  await (await testStore(t, place)).publishResults([CAN_THO]);
  const file = await fileOf(t, [draw('can-tho', WEDNESDAY, { G8: ['07'] })]);
  assert.match((await runCommand(['import', file], place)).stderr, /G8 is 56, not 07.*--replace/);
  assert.match((await runCommand(['import', file, '--replace'], place)).stdout, /1 corrected/);
});

test('an export moves every kind of result from SQLite to PostgreSQL unchanged', async (t) => {
  const [from, to] = [await DATABASES.SQLite(t), await DATABASES.PostgreSQL(t)];
  const store = await testStore(t, from);
  const coded = { ...draw('bac-ninh'), specialCodes: ['10CS', '4CS'] };
  await store.publishResults([CAN_THO, coded, firstTiers(draw('da-nang'), 3), draw('dong-nai')]);
  await store.withdrawResult('dong-nai', WEDNESDAY);
  await store.publishVietlott([vietlottDraw('MEGA645'), vietlottDraw('POWER655')]);

  const exported = await runCommand(['export'], from);
  assert.equal(exported.stdout, jsonLines([...(await store.allResults()), ...(await store.allVietlott())]));
  assert.equal(exported.stdout.trim().split('\n').length, 6);
  const backup = await temporaryFile(t, 'backup.jsonl', exported.stdout);
  assert.equal((await runCommand(['import', backup], to)).code, 0);
  assert.deepEqual(await runCommand(['export'], to), exported);
  assert.match((await runCommand(['import', backup], from)).stdout, /0 added, 6 unchanged, 0 refused/);
});

test('a new data folder is private to its user', async (t) => {
  const dataDir = join((await DATABASES.SQLite(t)).dataDir, 'new');
  await runCommand(['export'], { dataDir });
  assert.equal((await stat(dataDir)).mode & 0o777, 0o700);
});

test('bad arguments and settings get one clear line, and no password', async (t) => {
  const place = await DATABASES.SQLite(t);
  const { databaseUrl } = await DATABASES.PostgreSQL(t);
  const absentDatabase = Object.assign(new URL(`${databaseUrl}_absent`), { password: 'hunter2' }).href;
  for (const [args, changes, message] of [
    [['serve', '--port', 'http'], {}, /0 to 65535/],
    [['serve', '--host', ''], {}, /must not be empty/],
    [['serve'], { env: { RECOGNIZE_PER_MINUTE: 'lots' } }, /RECOGNIZE_PER_MINUTE must be/],
    [['serve'], { env: { OPERATOR_TOKEN: 'mật khẩu' } }, /OPERATOR_TOKEN must be/],
    [['serve'], { env: { TRUST_PROXY: '2' } }, /TRUST_PROXY must be/],
    [['serve'], { env: { TRUST_PROXY: '10.0.0.0/8, nginx' } }, /TRUST_PROXY must be/],
    [['export'], { databaseUrl: 'mysql://user:hunter2@localhost/db' }, /must start with postgres/],
    [['export'], { databaseUrl: absentDatabase }, /cannot open the store \(PostgreSQL/],
    [['export'], { dataDir: await temporaryFile(t, 'a-file', '') }, /cannot open the store/],
  ]) {
    const { code, stderr } = await runCommand(args, { ...place, ...changes });
    assert.equal(code, 1);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /hunter2|\n./);
  }
});
