// A PostgreSQL for tests: the one at TEST_DATABASE_URL, or else a throwaway cluster.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import pg from 'pg';
import which from 'which';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or null. Debian keeps them off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const path = [process.env.PATH, ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin'))].join(
    delimiter,
  );
  const initdb = which.sync('initdb', { path, nothrow: true });
  return initdb && dirname(initdb);
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function startCluster() {
  const programs = findPostgres();
  if (!programs)
    throw new Error(
      'These tests need PostgreSQL: install it (apt install postgresql), or set TEST_DATABASE_URL',
    );
  const owner = clusterOwner();
  // Root's own TMPDIR may be closed to other users.
  const folder = mkdtempSync(join(owner.uid ? '/tmp' : tmpdir(), 'lottery-postgres-'));
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...options) =>
    execFileSync(join(programs, program), ['-D', 'data', ...options], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  run('initdb', '--username=tester', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -c unix_socket_directories=`, 'start');
  process.once('exit', () => {
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  });
  // A signal would otherwise skip the exit handler and leave the cluster running.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  return `postgres://tester@127.0.0.1:${port}/postgres`;
}

let serverUrl;

export async function administer(statement) {
  serverUrl ??= process.env.TEST_DATABASE_URL || startCluster();
  const client = new pg.Client(await serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new empty database, as its `url` and a function to `drop` it. */
export async function createDatabase() {
  const name = `lottery_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(await serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}
