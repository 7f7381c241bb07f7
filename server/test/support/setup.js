import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createServer } from '../../createServer.js';
import { openStore } from '../../store/index.js';
import { THAT_EVENING } from './draws.js';

export const TOKEN = 'a-token-for-tests-only';

const cleanUps = new WeakMap();

/** Like `t.after`, but in reverse order, so that a folder outlives the store in it. */
export function whenDone(t, cleanUp) {
  if (!cleanUps.has(t)) {
    cleanUps.set(t, []);
    t.after(async () => {
      for (const step of cleanUps.get(t).reverse()) await step();
    });
  }
  cleanUps.get(t).push(cleanUp);
}

export async function temporaryFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'lottery-test-'));
  whenDone(t, () => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function temporaryFile(t, name, content) {
  const file = join(await temporaryFolder(t), name);
  await writeFile(file, content);
  return file;
}

/** A clock that stands still until its `instant` is set. */
export const stoppedClock = (instant = THAT_EVENING) => ({
  instant,
  now() {
    return this.instant;
  },
});

export async function testStore(t, options = {}) {
  const dataDir = options.dataDir ?? (await temporaryFolder(t));
  const store = await openStore({ clock: stoppedClock(), ...options, dataDir });
  whenDone(t, () => store.close());
  return store;
}

/** A server with no reader, and ways to call it as anyone (`get`, `post`) or as the `operator`. */
export async function testServer(t, { clock = stoppedClock(), ...options } = {}) {
  const store = options.store ?? (await testStore(t, { clock }));
  const server = await createServer({ store, clock, operatorToken: TOKEN, ...options });
  whenDone(t, () => server.close());
  const operator = (method, url, payload) =>
    server.inject({ method, url, payload, headers: { authorization: `Bearer ${TOKEN}` } });
  return {
    server,
    store,
    clock,
    operator,
    get: (url, headers) => server.inject({ url, headers }),
    post: (url, payload, headers) => server.inject({ method: 'POST', url, payload, headers }),
    publish: ({ stationId, date, ...body }) => operator('PUT', `/results/${stationId}/${date}`, body),
  };
}

/** Repeats `check` until it passes. The limit only keeps a broken test from hanging. */
export async function eventually(check) {
  for (let triesLeft = 600; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await sleep(50);
    }
  }
}
