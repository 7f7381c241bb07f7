// Workers are processes, not threads: ending a thread that is inside onnxruntime aborts the whole server.
import { fork } from 'node:child_process';

/** One place in the pool, which starts a new process whenever its own is lost. */
export class WorkerProcess {
  #options;
  #child;
  #settle;
  #isClosed = false;

  constructor(options) {
    this.#options = options;
    this.#start();
  }

  get pid() {
    return this.#child?.pid;
  }

  #nextAnswer() {
    return new Promise((resolve, reject) => (this.#settle = { resolve, reject }));
  }

  #start() {
    const { file, args, env } = this.#options;
    const child = fork(file, args, {
      env: { ...process.env, ...env },
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    let hasStarted = false;
    const lose = (error) => {
      if (this.#child !== child) return;
      child.kill('SIGKILL');
      this.#child = null;
      this.#settle.reject(error);
      // One that cannot even start is tried again by the next task, not in a loop.
      if (hasStarted && !this.#isClosed) this.#start();
    };
    child.on('message', ({ result, memory }) => {
      hasStarted = true;
      this.memory = memory;
      this.#settle.resolve(result);
    });
    child.on('error', lose);
    child.on('exit', (code, signal) => lose(new Error(`The worker ended with ${signal ?? `code ${code}`}`)));
    this.#child = child;
    this.ready = this.#nextAnswer();
    // Whoever next waits for it hears of a failure.
    this.ready.catch(() => {});
  }

  async run(task) {
    if (this.#isClosed) throw new Error('The pool is closed');
    if (!this.#child) this.#start();
    const child = this.#child;
    const stuck = setTimeout(() => child.kill('SIGKILL'), this.#options.stuckAfterMs);
    try {
      await this.ready;
      child.send(task);
      return await this.#nextAnswer();
    } finally {
      clearTimeout(stuck);
    }
  }

  async close() {
    this.#isClosed = true;
    const child = this.#child;
    if (child?.kill('SIGKILL')) await new Promise((resolve) => child.once('exit', resolve));
  }
}
