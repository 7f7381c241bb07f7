import { inChunks, recordsOf } from './queries.js';

/** Keeps the version that each change replaced. */
export async function keepEarlierVersions(transaction, changes, keyOf, { revision, now }) {
  const replacedAt = new Date(now).toISOString();
  const rows = changes
    .filter(({ previous }) => previous)
    .map(({ previous, change }) => ({
      draw: keyOf(previous),
      revision,
      record: JSON.stringify({ ...previous, replacedAt, change }),
    }));
  if (rows.length > 0) await transaction.insertInto('earlier_versions').values(rows).execute();
}

export const earlierVersions = (db, key) =>
  recordsOf(db.selectFrom('earlier_versions').where('draw', '=', key).orderBy('revision', 'desc'));

/** The earlier versions of many draws, in no order. */
export async function earlierVersionsOfAll(db, keys) {
  const chunks = [];
  for (const chunk of inChunks(keys))
    chunks.push(await recordsOf(db.selectFrom('earlier_versions').where('draw', 'in', chunk)));
  return chunks.flat();
}
