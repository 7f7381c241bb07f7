import { whenUnlocked } from './database.js';

// Keeps a statement well within both databases' limits on parameters.
const ROWS_PER_STATEMENT = 500;

export function* inChunks(items) {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

export const recordsOf = async (query) =>
  (await query.select('record').execute()).map(({ record }) => JSON.parse(record));

/** Inserts rows, each replacing any stored row with the same `key` columns. */
export async function upsert(db, table, key, rows) {
  if (rows.length === 0) return;
  const replacements = (row) =>
    Object.fromEntries(Object.keys(rows[0]).map((column) => [column, row.ref(`excluded.${column}`)]));
  await db
    .insertInto(table)
    .values(rows)
    .onConflict((clash) => clash.columns(key).doUpdateSet(replacements))
    .execute();
}

/**
 * Runs `work(transaction, count)` after advancing a counter. Its row stays locked until the commit,
 * so writers in every process take turns and each sees what the last one did.
 */
export const inTurn = (db, counter, work) =>
  whenUnlocked(() =>
    db.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('counters')
        .set((row) => ({ value: row('value', '+', 1) }))
        .where('name', '=', counter)
        .execute();
      return work(transaction, await readCounter(transaction, counter));
    }),
  );

export async function readCounter(db, name) {
  const { value } = await db
    .selectFrom('counters')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return Number(value);
}
