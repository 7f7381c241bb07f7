import { availableParallelism } from 'node:os';
import { vietnamDate } from '../../rules/index.js';
import { createPool } from './pool/createPool.js';
import { refuseUnreadableBytes } from './prepare/limits.js';

const THREADS_PER_WORKER = Math.min(2, availableParallelism());
const WAITING_PER_WORKER = 8;
const STUCK_AFTER_MS = 30_000;

/** Starts the ticket reader, and resolves once every worker's models are warm. */
export async function createReader({
  workers = Math.floor(availableParallelism() / THREADS_PER_WORKER),
  queueLength = workers * WAITING_PER_WORKER,
  clock = Date,
} = {}) {
  const { decodePhoto } = await import('./prepare/decodePhoto.js');
  const pool = await createPool({
    file: new URL('./worker.js', import.meta.url),
    args: [THREADS_PER_WORKER],
    env: { ORT_DISABLE_TELEMETRY: '1' },
    size: workers,
    queueLength,
    stuckAfterMs: STUCK_AFTER_MS,
  });

  return {
    async read(bytes, { signal } = {}) {
      refuseUnreadableBytes(bytes);
      // Decoding runs off the event loop and ahead of the queue, so a damaged photo is refused at once.
      return pool.run(
        async () => ({ photo: await decodePhoto(bytes), today: vietnamDate(clock.now()) }),
        signal,
      );
    },
    close: pool.close,
    workers: pool.workers,
  };
}
