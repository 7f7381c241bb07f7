import { pipeline } from 'node:stream/promises';
import { inChunks } from '../store/queries.js';

function* jsonLines(records) {
  for (const chunk of inChunks(records)) yield chunk.map((record) => `${JSON.stringify(record)}\n`).join('');
}

export async function exportResults({ store, storeName }) {
  const records = [...(await store.allResults()), ...(await store.allVietlott())];
  // A mistyped --data would otherwise pass for a good backup.
  if (records.length === 0) console.error(`Nothing to export: there are no results in ${storeName}`);
  try {
    await pipeline(jsonLines(records), process.stdout, { end: false });
  } catch (error) {
    // `export | head` closes the pipe early, which is no failure.
    if (error.code !== 'EPIPE') throw error;
  }
  return 0;
}
