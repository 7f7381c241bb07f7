// Everything that differs between SQLite and PostgreSQL.
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect, SqliteDialect, SqliteDriver } from 'kysely';
import { migrate } from './migrations.js';

const SQLITE_FILE = 'lottery.db';

const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 50;
const POSTGRES_CONNECT_MS = 5_000;

async function closeOnFailure(db, prepare) {
  try {
    await prepare();
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Waits for another process's lock between turns of the event loop, since SQLite's own wait blocks it. */
export async function whenUnlocked(attempt) {
  for (let waited = 0; ; waited += LOCK_RETRY_MS) {
    try {
      return await attempt();
    } catch (error) {
      if (!String(error.code).startsWith('SQLITE_BUSY') || waited >= LOCK_WAIT_MS) throw error;
      await sleep(LOCK_RETRY_MS);
    }
  }
}

function sqliteDialect(database) {
  class LibsqlDriver extends SqliteDriver {
    // The lock is taken here because libsql never resets a prepared statement that met one, and such a
    // statement would pin the connection to an old snapshot of the data.
    async beginTransaction() {
      database.exec('begin immediate');
    }

    // libsql closes only once garbage is collected. Until then the main file, copied alone, would lack writes.
    async destroy() {
      database.exec('pragma wal_checkpoint(truncate)');
      await super.destroy();
    }
  }
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new LibsqlDriver({ database }),
  });
}

async function openSqlite(dataDir) {
  const { default: Database } = await import('libsql');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // libsql would report only an error's number.
  await access(dataDir, constants.W_OK);
  const database = new Database(join(dataDir, SQLITE_FILE));
  const db = new Kysely({ dialect: sqliteDialect(database) });
  return closeOnFailure(db, async () => {
    await whenUnlocked(() => database.exec('pragma journal_mode = wal; pragma synchronous = full'));
    // Kysely neither locks SQLite for a migration nor makes it atomic.
    await whenUnlocked(() => database.exec('begin immediate'));
    try {
      await migrate(db);
      database.exec('commit');
    } finally {
      if (database.inTransaction) database.exec('rollback');
    }
  });
}

async function openPostgres(databaseUrl) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) throw new Error('DATABASE_URL must start with postgres://');
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: POSTGRES_CONNECT_MS,
    query_timeout: LOCK_WAIT_MS,
  });
  // Unheard, a dropped connection would end the process. Its query fails, and the pool opens another.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return closeOnFailure(db, () => migrate(db));
}

export const openDatabase = ({ dataDir, databaseUrl }) =>
  databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir);
