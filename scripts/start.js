import { join } from 'node:path';
import { buildWebAppIfStale, install, ROOT, serveSamples } from './steps.js';

install(ROOT);
buildWebAppIfStale();
console.log(
  `\nOpen the address below, go to Check, tap Photo library and pick\n  ${join(ROOT, 'docs/sample-ticket.jpg')}\n`,
);
serveSamples(process.argv.slice(2));
