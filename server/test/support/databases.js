import { createDatabase } from './postgres.js';
import { temporaryFolder, whenDone } from './setup.js';

/** For each kind of database, how a test gets an empty one, as options for `openStore`. */
export const DATABASES = {
  SQLite: async (t) => ({ dataDir: await temporaryFolder(t) }),
  async PostgreSQL(t) {
    const { url, drop } = await createDatabase();
    whenDone(t, drop);
    return { databaseUrl: url, dataDir: await temporaryFolder(t) };
  },
};
