import { once } from 'node:events';
import { createServer } from 'node:net';
import { APP, expo, install, ROOT, serveSamples } from './steps.js';

const HOST = '0.0.0.0';
// Where the app looks for its server in development.
const PORT = 4000;

// Expo's screen would bury the server's own refusal, and the app would then find no server.
async function requireFreePort() {
  const probe = createServer().listen(PORT, HOST);
  try {
    await once(probe, 'listening');
  } catch ({ code }) {
    console.error(`The server needs port ${PORT} (${code}). Stop "npm start", or whatever else is using it.`);
    process.exit(1);
  }
  await once(probe.close(), 'close');
}

install(ROOT);
install(APP);
await requireFreePort();
console.log('The server is open to your local network until you stop this.');
serveSamples(['--host', HOST, '--port', String(PORT)]);
expo(['start', '--go', ...process.argv.slice(2)]);
process.exit();
