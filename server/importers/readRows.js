import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readCsv } from './csv.js';
import { readJson } from './json.js';

const LARGEST_FILE_MB = 200;

const READERS = { '.csv': readCsv, '.tsv': readCsv, '.json': readJson, '.jsonl': readJson };

// A pipe has no extension to go by.
const readerFor = (file, text) =>
  READERS[extname(file).toLowerCase()] ?? (/^\s*[[{]/.test(text) ? readJson : readCsv);

/**
 * A file's `rows`, each with its `line` and a `record` or a `problem`, and perhaps a `note` for the
 * summary. If nothing in it can be read, there is one `problem` instead.
 */
export async function readRows(file) {
  let text;
  try {
    if ((await stat(file)).size > LARGEST_FILE_MB * 1e6)
      return { problem: `larger than ${LARGEST_FILE_MB} MB; split it` };
    text = legacyHookDecode(await readFile(file), 'utf-8');
  } catch (error) {
    return { problem: getSystemErrorMap().get(error.errno)?.[1] ?? error.message };
  }
  if (!text.trim()) return { problem: 'the file is empty' };
  try {
    const reading = readerFor(file, text)(text);
    return reading.rows?.length === 0 ? { problem: 'the file has no results in it' } : reading;
  } catch (error) {
    // Absurd nesting overflows the stack, which should not stop the other files.
    if (error instanceof RangeError) return { problem: `cannot be read (${error.message})` };
    throw error;
  }
}
