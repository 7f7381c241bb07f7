import { invalid } from '../gate/refusal.js';

const isVietlott = ({ record }) => 'game' in record;

// A saved reply of GET /results lists unpublished draws too. A withdrawn one has an `updatedAt`.
const isUnpublished = ({ record: { status, prizes, updatedAt } }) =>
  status === 'pending' && prizes?.length === 0 && !updatedAt;

// Only a row that says it is live may be short.
const asSubmission = ({ record }) => ({ ...record, status: record.status ?? 'complete' });

/** Publishes a file's rows, each a `record` or a `problem`, and gives their outcomes in order. */
export async function importRows(store, rows, options) {
  const outcomes = new Map();
  const results = [];
  const vietlott = [];
  for (const row of rows) {
    if (row.problem) outcomes.set(row, invalid(row.problem));
    else if (isVietlott(row)) vietlott.push(row);
    else if (isUnpublished(row)) outcomes.set(row, { change: 'unchanged' });
    else results.push(row);
  }

  async function publishAll(batch, publish, toSubmission) {
    if (batch.length === 0) return;
    const decided = await publish(batch.map(toSubmission), { ...options, fromFile: true });
    batch.forEach((row, index) => outcomes.set(row, decided[index]));
  }
  await publishAll(results, store.publishResults, asSubmission);
  await publishAll(vietlott, store.publishVietlott, ({ record }) => record);
  return rows.map((row) => outcomes.get(row));
}
