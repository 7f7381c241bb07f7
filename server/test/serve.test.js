import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { listening, runCommand, startProgram, startServing } from './support/command.js';
import { DATABASES } from './support/databases.js';
import { draw, drawsUpTo, jsonLines, WEDNESDAY } from './support/draws.js';
import { eventually, temporaryFile, temporaryFolder, testStore, TOKEN, whenDone } from './support/setup.js';

const ROOT = join(import.meta.dirname, '../..');
const CAN_THO = draw('can-tho');
const HEADERS = { authorization: `Bearer ${TOKEN}`, 'content-type': 'application/json' };

async function serving(t, place, args) {
  const server = await startServing({ ...place, env: { OPERATOR_TOKEN: TOKEN } }, args);
  whenDone(t, () => server.stop());
  const send = (method, path, body) =>
    fetch(server.address + path, { method, headers: HEADERS, body: JSON.stringify(body) });
  return { ...server, send };
}

for (const [name, emptyDatabase] of Object.entries(DATABASES)) {
  test(`on ${name}, a running server shows an import, and what it acknowledged survives kill -9`, async (t) => {
    const place = await emptyDatabase(t);
    const { send, stop } = await serving(t, place, ['--sample']);
    const canTho = async () => (await (await send('GET', `/results?region=S&date=${WEDNESDAY}`)).json())[1];
    assert.equal((await canTho()).sample, true);
    await runCommand(['import', await temporaryFile(t, 'one.jsonl', jsonLines([CAN_THO]))], place);
    await eventually(async () => assert.equal((await canTho()).sample, undefined));

    const feedback = {
      id: randomUUID(),
      installId: randomUUID(),
      stationId: 'can-tho',
      date: WEDNESDAY,
      message: 'Giải tám bị sai',
    };
    assert.equal((await send('POST', '/feedback', feedback)).status, 204);
    const acknowledged = [];
    await Promise.allSettled(
      drawsUpTo('2026-03-10', 10).map(async (result) => {
        acknowledged.push(
          await (await send('PUT', `/results/${result.stationId}/${result.date}`, result)).json(),
        );
        if (acknowledged.length === 20) await stop('SIGKILL');
      }),
    );

    const store = await testStore(t, place);
    assert.ok(acknowledged.length >= 20);
    for (const result of acknowledged)
      assert.deepEqual(await store.getResult(result.stationId, result.date), result);
    assert.equal((await store.feedback.list())[0].id, feedback.id);
  });
}

test('serve listens on loopback, logs no token or query, and finishes a request when told to stop', async (t) => {
  const place = await DATABASES.SQLite(t);
  const { address, send, stop } = await serving(t, place);
  assert.match(address, /^http:\/\/127\.0\.0\.1:/);
  for (const path of [
    '/check?number=654321',
    '/nowhere?number=654321',
    '/results?number=654321',
    '/%zz?number=654321',
  ]) {
    await (await send('GET', path)).arrayBuffer();
  }
  const rival = await runCommand(['serve', '--port', new URL(address).port], place);
  assert.deepEqual([rival.code, /is in use/.test(rival.stderr)], [1, true]);

  const slow = request(`${address}/results/can-tho/${WEDNESDAY}`, {
    method: 'PUT',
    headers: { ...HEADERS, expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = stop();
  await eventually(() => assert.rejects(fetch(`${address}/health`)));
  const [response] = await once(slow.end(JSON.stringify(CAN_THO)), 'response');
  assert.equal(response.resume().statusCode, 200);

  const { code, stdout, stderr } = await stopped;
  assert.equal(code, 0);
  const copy = await temporaryFolder(t);
  await cp(join(place.dataDir, 'lottery.db'), join(copy, 'lottery.db'));
  assert.equal(
    (await (await testStore(t, { dataDir: copy })).getResult('can-tho', WEDNESDAY)).status,
    'complete',
  );
  assert.doesNotMatch(stdout + stderr, new RegExp(`${TOKEN}|654321`));
});

test('serve says when the web app is missing and the desk is off', async (t) => {
  const folder = await temporaryFolder(t);
  for (const part of ['package.json', 'rules', 'server'])
    await cp(join(ROOT, part), join(folder, part), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  const program = startProgram([
    join(folder, 'server/cli.js'),
    'serve',
    '--port',
    '0',
    '--data',
    join(folder, 'data'),
  ]);
  const { stdout, stderr } = await (await listening(program)).stop();
  assert.match(stderr, /web app is not built.*npm run build/);
  assert.match(stdout, /off; set OPERATOR_TOKEN/);
});
