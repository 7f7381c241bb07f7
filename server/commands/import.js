import { basename } from 'node:path';
import { SingleBar } from 'cli-progress';
import { groupBy } from '../groupBy.js';
import { importRows } from '../importers/importRows.js';
import { readRows } from '../importers/readRows.js';

const LONG_FILE_ROWS = 2_000;
const CHANGES = ['added', 'updated', 'corrected', 'withdrawn', 'unchanged', 'refused'];
const ALWAYS_COUNTED = ['added', 'unchanged', 'refused'];

function summary(outcomes) {
  const groups = groupBy(outcomes, ({ change }) => change);
  return CHANGES.filter((change) => groups.has(change) || ALWAYS_COUNTED.includes(change))
    .map((change) => `${groups.get(change)?.length ?? 0} ${change}`)
    .join(', ');
}

async function withProgress(file, total, work) {
  if (total < LONG_FILE_ROWS) return work();
  const format = '{file} [{bar}] {value}/{total}';
  const bar = new SingleBar({ format, clearOnComplete: true, noTTYOutput: true });
  bar.start(total, 0, { file: basename(file) });
  try {
    return await work((rows) => bar.increment(rows));
  } finally {
    bar.stop();
  }
}

/** Whether the whole file was taken. */
async function importFile(file, { store, replace }) {
  const { rows, problem, note } = await readRows(file);
  if (problem) {
    console.error(`${file}: ${problem}`);
    return false;
  }
  const outcomes = await withProgress(file, rows.length, (onProgress) =>
    importRows(store, rows, { correction: replace, onProgress }),
  );
  const refusals = outcomes.flatMap(({ change, code, reason }, index) => {
    const advice = code === 'needs-correction' ? '. If the file is right, import it with --replace' : '';
    return change === 'refused' ? [`${file}: line ${rows[index].line}: ${reason}${advice}`] : [];
  });
  if (refusals.length > 0) console.error(refusals.join('\n'));
  console.log(`${file}: ${summary(outcomes)}${note ? ` (${note})` : ''}`);
  return refusals.length === 0;
}

export async function importFiles(files, options) {
  let exitCode = 0;
  for (const file of files) {
    if (!(await importFile(file, options))) exitCode = 1;
  }
  return exitCode;
}
