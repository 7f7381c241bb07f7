import { systemClock } from '../clock.js';
import { openDatabase } from './database.js';
import { inbox } from './inbox.js';
import { inTurn, recordsOf } from './queries.js';
import { resultsStore } from './results.js';
import { watchRevision } from './revision.js';
import { vietlottStore } from './vietlott.js';

const INBOX_CAPACITY = 20_000;

/** Opens PostgreSQL at `databaseUrl`, or else SQLite in `dataDir`, and brings its tables up to date. */
export async function openStore({
  dataDir,
  databaseUrl,
  clock = systemClock,
  inboxCapacity = INBOX_CAPACITY,
}) {
  const db = await openDatabase({ dataDir, databaseUrl });
  const revision = watchRevision(db);

  const changeDraws = (work) =>
    inTurn(db, 'draws', (transaction, count) =>
      work(transaction, { revision: count, now: clock.now() }),
    ).finally(revision.forget);

  const isBare = async (table) => (await recordsOf(db.selectFrom(table).limit(1))).length === 0;

  return {
    ...resultsStore(db, changeDraws),
    ...vietlottStore(db, changeDraws),
    feedback: inbox(db, 'feedback', { clock, capacity: inboxCapacity }),
    diagnostics: inbox(db, 'diagnostics', { clock, capacity: inboxCapacity }),
    /** A number that changes whenever any draw does, in this process or another. */
    revision: revision.current,
    /** Answers at once, and so says no whenever the database would have to be asked. */
    isAtRevision: revision.isKnownToBe,
    isEmpty: async () => (await isBare('results')) && isBare('vietlott_draws'),
    close: () => db.destroy(),
  };
}
