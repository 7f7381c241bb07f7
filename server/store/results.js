import { isChange } from '../gate/refusal.js';
import { decideResults, draftResult, resultKey } from '../gate/results.js';
import { earlierVersions, earlierVersionsOfAll, keepEarlierVersions } from './history.js';
import { inChunks, recordsOf, upsert } from './queries.js';

// Every stored draw that the gate could need: those on the entries' dates, and those with their numbers.
async function loadRelated(transaction, entries) {
  const stored = new Map();
  async function load(column, values) {
    for (const chunk of inChunks([...new Set(values)].filter(Boolean))) {
      const query = transaction
        .selectFrom('results')
        .select(['record', 'fingerprint'])
        .where(column, 'in', chunk);
      for (const { record, fingerprint } of await query.execute()) {
        const result = JSON.parse(record);
        stored.set(resultKey(result), { result, fingerprint });
      }
    }
  }
  const dates = entries.map(({ draft }) => draft.date);
  await load('date', dates);
  // Numbers that a complete draw already holds can be in no other.
  const isHeld = ({ key, fingerprint }) =>
    stored.get(key)?.fingerprint === fingerprint && stored.get(key).result.status === 'complete';
  const newNumbers = entries.filter((entry) => !isHeld(entry)).map(({ fingerprint }) => fingerprint);
  await load('fingerprint', newNumbers);
  return stored;
}

// What the draws that are not complete used to hold, so that an old file cannot undo a withdrawal.
function loadTakenBack(transaction, stored) {
  const keys = [...stored].filter(([, { result }]) => result.status !== 'complete').map(([key]) => key);
  return earlierVersionsOfAll(transaction, keys);
}

const toRow = ({ result, fingerprint }) => ({
  date: result.date,
  station_id: result.stationId,
  fingerprint,
  record: JSON.stringify(result),
});

export function resultsStore(db, changeDraws) {
  const results = () => db.selectFrom('results').orderBy('date').orderBy('station_id');

  const getResult = async (stationId, date) =>
    (await recordsOf(results().where('date', '=', date).where('station_id', '=', stationId)))[0] ?? null;

  /** Puts submissions through the gate in one transaction, and gives the outcome of each. */
  const publishResults = (submissions, { correction = false, fromFile = false, onProgress } = {}) =>
    changeDraws(async (transaction, turn) => {
      const entries = submissions.map((submission) => draftResult(submission, turn.now));
      const stored = await loadRelated(
        transaction,
        entries.filter(({ draft }) => draft),
      );
      const barred = fromFile && !correction ? await loadTakenBack(transaction, stored) : [];
      const outcomes = decideResults(entries, stored, { now: turn.now, correction, barred });
      for (const chunk of inChunks(outcomes)) {
        const changes = chunk.filter(isChange);
        await upsert(transaction, 'results', ['date', 'station_id'], changes.map(toRow));
        await keepEarlierVersions(transaction, changes, resultKey, turn);
        onProgress?.(chunk.length);
      }
      return outcomes;
    });

  /** The outcome of withdrawing a result, or null if it was never published. */
  async function withdrawResult(stationId, date) {
    if (!(await getResult(stationId, date))) return null;
    const [outcome] = await publishResults([{ stationId, date, status: 'pending', prizes: [] }], {
      correction: true,
    });
    return outcome;
  }

  return {
    getResult,
    publishResults,
    withdrawResult,
    resultsBetween: (first, last) =>
      recordsOf(results().where('date', '>=', first).where('date', '<=', last)),
    allResults: () => recordsOf(results()),
    resultHistory: (stationId, date) => earlierVersions(db, resultKey({ stationId, date })),
  };
}
