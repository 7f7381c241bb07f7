import { APP, expo, install, ROOT, serveSamples } from './steps.js';

install(ROOT);
install(APP);
console.log('The server is open to your local network until you stop this.');
serveSamples(['--host', '0.0.0.0']);
expo(['start', '--go', ...process.argv.slice(2)]);
process.exit();
