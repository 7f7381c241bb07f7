import { Piscina } from 'piscina';
import { refusal } from '../refusal.js';

/**
 * Runs tasks on `workers` threads, with at most `queueLength` more waiting. The queue is kept here:
 * Piscina does not count abortable tasks against its own limit, and would end a warm worker to
 * abandon a task that is nearly done.
 */
export function createPool({ filename, workerData, workers, queueLength, stuckAfterMs }) {
  const piscina = new Piscina({ filename, workerData, minThreads: workers, maxThreads: workers });
  // Piscina replaces a worker that dies while idle, but reports it as an event that would end the process.
  piscina.on('error', (error) => process.emitWarning(error));
  const waiting = new Set();
  let admitted = 0;
  let running = 0;

  async function takeTurn(signal) {
    signal?.throwIfAborted();
    if (running < workers) return void running++;
    await new Promise((resolve, reject) => {
      waiting.add(resolve);
      signal?.addEventListener('abort', () => waiting.delete(resolve) && reject(signal.reason));
    });
  }

  function passTurn() {
    const [next] = waiting;
    if (waiting.delete(next)) next();
    else running--;
  }

  async function runOnWorker(task) {
    try {
      return await piscina.run(task, { signal: AbortSignal.timeout(stuckAfterMs) });
    } catch (cause) {
      throw refusal(503, 'The reader failed on this photo: try again', cause);
    } finally {
      passTurn();
    }
  }

  return {
    /** `prepare` makes the task, once it has a place in the queue. */
    async run(prepare, signal) {
      if (admitted >= workers + queueLength) throw refusal(503, 'The reader is busy: try again shortly');
      admitted++;
      try {
        const task = await prepare();
        await takeTurn(signal);
        return await runOnWorker(task);
      } finally {
        admitted--;
      }
    },
    /** Runs `task` once on every worker, however long they take to start. */
    warm: (task) => Promise.all(Array.from({ length: workers }, () => piscina.run(task))),
    close: () => piscina.close(),
  };
}
