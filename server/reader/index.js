import { availableParallelism } from 'node:os';
import { createPool } from './pool/createPool.js';
import { refuseUnreadableBytes } from './prepare/limits.js';

const THREADS_PER_WORKER = 2;
const WAITING_PER_WORKER = 8;
const STUCK_AFTER_MS = 20_000;

/** Stripes, which pass for lines of text and so run all three models. */
function warmUpPhoto(width = 640, height = 320) {
  const isInk = (x, y) => y % 80 > 30 && y % 80 < 56 && x > 60 && x < 500 && x % 14 < 5;
  const pixels = Uint8Array.from({ length: width * height * 3 }, (_, index) =>
    isInk(Math.floor(index / 3) % width, Math.floor(index / 3 / width)) ? 0 : 255,
  );
  return { pixels, width, height };
}

/** Starts the ticket reader, and resolves once every worker's models are warm. */
export async function createReader({
  workers = Math.max(1, Math.floor(availableParallelism() / THREADS_PER_WORKER)),
  queueLength = workers * WAITING_PER_WORKER,
} = {}) {
  // Only the main thread's environment reaches onnxruntime's native code.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { decodePhoto } = await import('./prepare/decodePhoto.js');
  const pool = createPool({
    filename: new URL('./pool/worker.js', import.meta.url).href,
    workerData: { threads: Math.min(THREADS_PER_WORKER, availableParallelism()) },
    workers,
    queueLength,
    stuckAfterMs: STUCK_AFTER_MS,
  });
  await pool.warm(warmUpPhoto());

  return {
    async read(bytes, { signal } = {}) {
      refuseUnreadableBytes(bytes);
      // Decoding runs off the event loop and ahead of the queue, so a damaged photo is refused at once.
      return pool.run(() => decodePhoto(bytes), signal);
    },
    close: pool.close,
  };
}
