// The real command line, in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

// Blank settings count as unset, which keeps the developer's own database out of reach.
const NO_SETTINGS = { DATABASE_URL: '', OPERATOR_TOKEN: '', RECOGNIZE_PER_MINUTE: '', TRUST_PROXY: '' };

/** Starts a Node program. `finished` resolves to its `{ code, stdout, stderr }`. */
export function startProgram(args, env) {
  const child = spawn(process.execPath, args, { env: { ...process.env, ...NO_SETTINGS, ...env } });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output))
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  return { child, output, finished: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** Resolves once a started program has printed its address. */
export async function listening({ child, output, finished }) {
  const address = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, found] = /Listening on (\S+)\n/.exec(output.stdout) ?? [];
      if (found) resolve(found);
    });
    finished.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return finished;
  }
  return { address, stop };
}

const startCommand = (args, { dataDir, databaseUrl = '', env }) =>
  startProgram([CLI, ...args, '--data', dataDir], { DATABASE_URL: databaseUrl, ...env });

export const runCommand = (args, place) => startCommand(args, place).finished;

export const startServing = (place, args = []) =>
  listening(startCommand(['serve', '--port', '0', ...args], place));
