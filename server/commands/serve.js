import closeWithGrace from 'close-with-grace';
import { createServer } from '../createServer.js';
import { createReader } from '../reader/index.js';
import { DEFAULT_WEB_DIR, hasWebApp, WEB_APP_MISSING } from '../routes/web.js';
import { inPlainWords } from '../systemErrors.js';

const SHUTDOWN_LIMIT_MS = 15_000;
const SHORTEST_SAFE_TOKEN = 16;

async function listen(server, { port, host }) {
  try {
    await server.listen({ port, host });
  } catch (error) {
    if (!error.syscall) throw error;
    const message =
      error.code === 'EADDRINUSE'
        ? `port ${port} is in use; choose another with --port`
        : `cannot listen on --host ${host} --port ${port}: ${inPlainWords(error)}`;
    throw new Error(message, { cause: error });
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${server.server.address().port}`;
}

function resultsNote(isEmpty, sample) {
  if (isEmpty) return sample ? 'samples, not real draws, until the first is published' : 'none published yet';
  return sample ? 'as published; --sample applies only to an empty store' : 'as published';
}

async function announce(address, { store, storeName, sample, operatorToken }) {
  console.log(
    [
      `Listening on ${address}`,
      `  Data:    ${storeName}`,
      `  Results: ${resultsNote(await store.isEmpty(), sample)}`,
      `  Desk:    ${operatorToken ? `${address}/desk` : 'off; set OPERATOR_TOKEN to publish results'}`,
    ].join('\n'),
  );
  if (!hasWebApp(DEFAULT_WEB_DIR)) console.error(`${WEB_APP_MISSING}. The API and the desk work without it.`);
  if (operatorToken?.length < SHORTEST_SAFE_TOKEN)
    console.error('OPERATOR_TOKEN is short enough to guess; make one with "openssl rand -hex 24".');
}

/** Serves until a signal arrives, then finishes the requests in hand, closes the store and exits. */
export async function serve({ store, storeName, clock, port, host, sample, settings }) {
  const reader = await createReader({ clock });
  try {
    const server = await createServer({ store, reader, clock, sample, ...settings, logger: console });
    const address = await listen(server, { port, host });
    closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, async ({ err }) => {
      if (err) console.error(err);
      await server.close();
      await reader.close();
      await store.close();
    });
    await announce(address, { store, storeName, sample, ...settings });
  } catch (error) {
    await reader.close();
    throw error;
  }
}
