import assert from 'node:assert/strict';
import test from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createPool } from '../../reader/pool/createPool.js';

test('replaces crashed and stuck workers, and drops an abandoned task', async (t) => {
  const file = new URL('../support/tickets/scriptedWorker.js', import.meta.url);
  const pool = await createPool({ file, size: 1, queueLength: 1, stuckAfterMs: 3000 });
  t.after(pool.close);
  await assert.rejects(
    pool.run(() => 'crash'),
    { statusCode: 503 },
  );

  const stuck = pool.run(() => 'hang');
  const upload = new AbortController();
  const abandoned = pool.run(() => 'unwanted', upload.signal);
  await setImmediate();
  upload.abort();
  await assert.rejects(abandoned, { name: 'AbortError' });

  const next = pool.run(() => 'wanted');
  await assert.rejects(stuck, { statusCode: 503 });
  assert.equal(await next, 'wanted');
});
