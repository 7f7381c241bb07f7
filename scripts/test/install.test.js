// The package as `npm pack` makes it from a built checkout, installed where the checkout is out of reach.
import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { listening, startProgram } from '../../server/test/support/command.js';
import { draw, jsonLines, WEDNESDAY } from '../../server/test/support/draws.js';
import { renderTicket } from '../../server/test/support/renderTicket.js';
import { temporaryFile, temporaryFolder, whenDone } from '../../server/test/support/setup.js';
import { ROOT } from '../steps.js';

const PHONE_TOOLCHAIN = /node_modules\/@?(expo|react|metro|hermes|babel)/;
const TICKET = { number: '123456', stationId: 'dong-nai', drawDate: WEDNESDAY };

const npm = (command, cwd) =>
  promisify(exec)(`npm ${command}`, { cwd, env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' } });

async function installPacked(t) {
  const project = await temporaryFolder(t);
  await npm(`pack "${ROOT}" --ignore-scripts`, project);
  const [tarball] = await readdir(project);
  await writeFile(join(project, 'package.json'), '{}');
  await npm(`install ./${tarball} --prefer-offline --no-audit --no-fund`, project);
  return project;
}

const readJson = async (...path) => JSON.parse(await readFile(join(...path), 'utf8'));

test('installed from its tarball, lottery-scanner', async (t) => {
  const project = await installPacked(t);
  const installed = join(project, 'node_modules/lottery-scanner');
  const { bin, version } = await readJson(installed, 'package.json');
  const start = (...args) =>
    startProgram([join(installed, bin['lottery-scanner']), ...args, '--data', join(project, 'data')]);

  await t.test('is a command', async () => {
    const { stdout } = await npm('exec --offline --no -- lottery-scanner --version', project);
    assert.equal(stdout.trim(), version);
  });

  await t.test('brings no phone toolchain', async () => {
    const packages = Object.keys((await readJson(project, 'package-lock.json')).packages);
    assert.ok(packages.includes('node_modules/fastify'));
    assert.deepEqual(
      packages.filter((path) => PHONE_TOOLCHAIN.test(path)),
      [],
    );
  });

  await t.test('imports a result, and checks a photo against it', async () => {
    const results = jsonLines([draw('dong-nai', WEDNESDAY, { G8: ['56'] })]);
    const imported = await start('import', await temporaryFile(t, 'results.jsonl', results)).finished;
    assert.match(imported.stdout, /1 added/, imported.stderr);
    const photo = await temporaryFile(t, 'ticket.jpg', await renderTicket(TICKET));
    const { stdout, stderr } = await start('scan', photo).finished;
    assert.match(stdout, /123456 · Đồng Nai · 11\/03\/2026\n +WON 100,000 ₫: G8/, stderr);
  });

  await t.test('serves every file of the web app, the desk and that result', async () => {
    const { address, stop } = await listening(start('serve', '--port', '0'));
    whenDone(t, stop);
    async function get(path) {
      const response = await fetch(`${address}/${path}`);
      assert.equal(response.status, 200, path);
      return response.text();
    }
    // Fonts and icons are exported under a folder named node_modules, which npm is apt to leave out.
    const built = join(ROOT, 'app/dist');
    const entries = await readdir(built, { recursive: true, withFileTypes: true });
    for (const { parentPath, name } of entries.filter((entry) => entry.isFile()))
      await get(relative(built, join(parentPath, name)));
    assert.equal(await get('check'), await readFile(join(built, 'index.html'), 'utf8'));
    for (const path of ['desk', 'desk/files/desk.js', 'desk/font/wght.css']) await get(path);
    assert.equal(JSON.parse(await get(`results?region=S&date=${WEDNESDAY}`))[0].status, 'complete');
  });
});
