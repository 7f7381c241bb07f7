#!/usr/bin/env node
// Each command loads its own module, so that `import` does not wait for the reader's libraries.
import { resolve } from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import envPaths from 'env-paths';
import { systemClock as clock } from './clock.js';
import { packageInfo } from './packageInfo.js';
import { serverSettings } from './settings.js';
import { openStore } from './store/index.js';
import { inPlainWords } from './systemErrors.js';

const databaseUrl = process.env.DATABASE_URL?.trim() || undefined;

const SETTINGS_HELP = `
Settings, from the environment:
  DATABASE_URL          PostgreSQL, instead of SQLite in the data folder
  OPERATOR_TOKEN        turns on the desk and the operator's routes
  RECOGNIZE_PER_MINUTE  photos read for one address (default 120, 0 for no limit)
  TRUST_PROXY           true behind a proxy on a private network, or the proxies' addresses`;

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('Expected 0 to 65535.');
  return Number(text);
}

// From an unset shell variable, an empty host would mean every interface and an empty folder this one.
function notEmpty(text) {
  if (!text.trim()) throw new InvalidArgumentError('It must not be empty.');
  return text;
}

const storeName = ({ data }) => (databaseUrl ? 'PostgreSQL at DATABASE_URL' : resolve(data));

const open = (options) =>
  openStore({ dataDir: options.data, databaseUrl, clock }).catch((cause) => {
    throw new Error(`cannot open the store (${storeName(options)}): ${inPlainWords(cause)}`, {
      cause,
    });
  });

async function runWithStore(options, run) {
  const store = await open(options);
  try {
    process.exitCode = await run(store);
  } finally {
    await store.close();
  }
}

const command = (usage, description) =>
  program
    .command(usage)
    .description(description)
    .option(
      '--data <dir>',
      'folder of the embedded database',
      notEmpty,
      envPaths('lottery-scanner', { suffix: '' }).data,
    );

program
  .name('lottery-scanner')
  .description(packageInfo.description)
  .version(packageInfo.version)
  .addHelpText('afterAll', SETTINGS_HELP);

command('serve', "serve the API, the web app and the operator's desk")
  .option('--port <port>', 'port to listen on', parsePort, 4000)
  .option('--host <host>', 'address to listen on', notEmpty, '127.0.0.1')
  .option('--sample', 'serve invented results while the store is empty')
  .action(async (options) => {
    const settings = serverSettings(process.env);
    const { serve } = await import('./commands/serve.js');
    const store = await open(options);
    await serve({ ...options, settings, store, storeName: storeName(options), clock }).catch(
      async (error) => {
        await store.close();
        throw error;
      },
    );
  });

command('import <file...>', 'load results from JSON, JSON Lines or CSV files')
  .option('--replace', 'allow corrections to results that are already complete')
  .action(async (files, options) => {
    const { importFiles } = await import('./commands/import.js');
    console.log(`Importing into ${storeName(options)}`);
    await runWithStore(options, (store) => importFiles(files, { store, replace: options.replace }));
  });

command('export', 'print every result as JSON Lines that import reads back').action(async (options) => {
  const { exportResults } = await import('./commands/export.js');
  await runWithStore(options, (store) => exportResults({ store, storeName: storeName(options) }));
});

command('scan <photo...>', 'read tickets from photos and check them')
  .option('--json', 'print one line of JSON for each photo')
  .action(async (photos, options) => {
    const { scan } = await import('./commands/scan.js');
    await runWithStore(options, (store) => scan(photos, { store, json: options.json, clock }));
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(`lottery-scanner: ${error.message}`);
  process.exitCode = 1;
}
