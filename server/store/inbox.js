import { inTurn, recordsOf } from './queries.js';

/** A table of what phones send in, which keeps the newest `capacity` records. */
export function inbox(db, table, { clock, capacity }) {
  const has = async (id) => (await recordsOf(db.selectFrom(table).where('id', '=', id))).length > 0;

  /** Stores a record, once only if it has an `id`. */
  async function add(record) {
    const { id = null } = record;
    if (id && (await has(id))) return;
    await inTurn(db, table, async (transaction, position) => {
      const receivedAt = new Date(clock.now()).toISOString();
      await transaction
        .insertInto(table)
        .values({ position, id, record: JSON.stringify({ ...record, position, receivedAt }) })
        .onConflict((clash) => clash.column('id').doNothing())
        .execute();
      await transaction
        .deleteFrom(table)
        .where('position', '<=', position - capacity)
        .execute();
    });
  }

  /** The newest records whose `position` is below `before`. */
  const list = ({ before = Number.MAX_SAFE_INTEGER, limit = 100 } = {}) =>
    recordsOf(db.selectFrom(table).where('position', '<', before).orderBy('position', 'desc').limit(limit));

  return { add, list };
}
