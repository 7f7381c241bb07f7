import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { temporaryFolder, testServer } from './support/setup.js';

const GUARD = new URL('./support/noNetwork.js', import.meta.url);
const JOURNEY = join(import.meta.dirname, 'support/offlineJourney.js');

// The guard sees only JavaScript. Where Linux allows it, an empty network namespace holds native code too.
const NAMESPACE = ['unshare', '--map-root-user', '--net'];
const hasNamespaces = spawnSync(NAMESPACE[0], [...NAMESPACE.slice(1), 'true']).status === 0;

async function runGuarded(t, args) {
  const log = join(await temporaryFolder(t), 'network.log');
  const [program, ...rest] = [...(hasNamespaces ? NAMESPACE : []), process.execPath, ...args];
  const env = { ...process.env, NETWORK_LOG: log, NODE_OPTIONS: `--import=${GUARD}` };
  const { stdout } = await promisify(execFile)(program, rest, { env });
  return { stdout, log: (await readFile(log, 'utf8')).trim().split('\n') };
}

test('the guard notices an attempt to connect', async (t) => {
  const address = await (await testServer(t)).server.listen({ port: 0, host: '127.0.0.1' });
  const { log } = await runGuarded(t, ['--eval', `fetch('${address}/health').catch(() => {})`]);
  assert.deepEqual(log, ['guarded', 'connect']);
});

test('the server and its reader check a photo with no network, and never try to use one', async (t) => {
  t.diagnostic(hasNamespaces ? 'in an empty network namespace' : "with Node's networking disabled only");
  const { stdout, log } = await runGuarded(t, [JOURNEY, await temporaryFolder(t)]);
  assert.deepEqual(JSON.parse(stdout), { number: '123456', total: 100_000, pages: [200, 200, 200] });
  assert.deepEqual(new Set(log), new Set(['guarded']));
  assert.ok(log.length > 1, "the reader's worker was guarded too");
});
