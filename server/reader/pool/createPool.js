import createError from 'http-errors';
import { WorkerProcess } from './workerProcess.js';

/** Runs tasks on `size` processes of `file`, with at most `queueLength` more tasks waiting. */
export async function createPool({ size, queueLength, ...processOptions }) {
  const workers = Array.from({ length: size }, () => new WorkerProcess(processOptions));
  const idle = [...workers];
  const waiting = new Set();
  let admitted = 0;

  const close = () => Promise.all(workers.map((worker) => worker.close()));

  function takeWorker(signal) {
    signal?.throwIfAborted();
    if (idle.length > 0) return idle.shift();
    return new Promise((resolve, reject) => {
      waiting.add(resolve);
      signal?.addEventListener('abort', () => waiting.delete(resolve) && reject(signal.reason));
    });
  }

  async function runOn(worker, task) {
    try {
      return await worker.run(task);
    } catch (cause) {
      throw createError(503, 'The reader failed on this photo: try again', { cause });
    } finally {
      const [next] = waiting;
      if (waiting.delete(next)) next(worker);
      else idle.push(worker);
    }
  }

  /** `prepare` makes the task once it is admitted. `signal` drops it unless a worker has already begun. */
  async function run(prepare, signal) {
    if (admitted >= size + queueLength) throw createError(503, 'The reader is busy: try again shortly');
    admitted++;
    try {
      const task = await prepare();
      return await runOn(await takeWorker(signal), task);
    } finally {
      admitted--;
    }
  }

  try {
    await Promise.all(workers.map(({ ready }) => ready));
  } catch (error) {
    await close();
    throw error;
  }
  return { run, close, workers };
}
