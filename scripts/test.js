// Runs every stage, or those named: `npm test -- rules app`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP, buildWebAppIfStale, expo, filesIn, install, node, ROOT, run } from './steps.js';

install(ROOT);
install(APP);
const { installChromium, installPostgres } = await import('./programs.js');

const nodeTests = (folder, ...flags) =>
  node([
    '--test',
    '--test-reporter=spec',
    ...flags,
    ...filesIn(folder).filter((file) => file.endsWith('.test.js')),
  ]);

const STAGES = {
  lint: () => run('npm', ['run', 'lint']),
  rules: () => nodeTests('rules/test'),
  server() {
    installPostgres();
    nodeTests('server/test');
  },
  app: () => node(['node_modules/jest/bin/jest.js'], { cwd: APP }),
  phone() {
    const output = mkdtempSync(join(tmpdir(), 'lottery-bundles-'));
    // Hermes's compiler ships for x64 Linux only.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...bytecode], {
      EXPO_PUBLIC_API_URL: 'https://lottery.example',
    });
    rmSync(output, { recursive: true });
  },
  browser() {
    installChromium();
    buildWebAppIfStale();
    // The app's texts are ES modules in a package that Metro needs to be CommonJS.
    nodeTests('e2e', '--test-concurrency=2', '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON');
  },
  install() {
    buildWebAppIfStale();
    nodeTests('scripts/test');
  },
};

const named = process.argv.slice(2);
const unknown = named.find((name) => !Object.hasOwn(STAGES, name));
if (unknown)
  throw new Error(`There is no stage "${unknown}". The stages are ${Object.keys(STAGES).join(', ')}.`);

for (const name of named.length > 0 ? named : Object.keys(STAGES)) {
  console.log(`\n== ${name}`);
  STAGES[name]();
}
