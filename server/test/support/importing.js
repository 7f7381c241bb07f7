import { importRows } from '../../importers/importRows.js';
import { readRows } from '../../importers/readRows.js';
import { temporaryFile, testStore } from './setup.js';

/** Imports a file into an empty store. Gives what is `stored`, and the `problems` with their lines. */
export async function importContent(t, name, content) {
  const store = await testStore(t);
  const { rows = [], problem } = await readRows(await temporaryFile(t, name, content));
  const outcomes = await importRows(store, rows);
  const results = (await store.allResults()).map(({ status, updatedAt, ...rest }) => rest);
  return {
    stored: [...results, ...(await store.allVietlott())],
    problems: problem
      ? [problem]
      : outcomes.flatMap(({ reason }, index) => (reason ? `${rows[index].line}: ${reason}` : [])),
  };
}
