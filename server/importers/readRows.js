import { extname } from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readUpTo } from '../readUpTo.js';
import { inPlainWords } from '../systemErrors.js';
import { readCsv } from './csv.js';
import { readJson } from './json.js';

const LARGEST_FILE_BYTES = 200e6;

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
    const bytes = await readUpTo(file, LARGEST_FILE_BYTES);
    if (bytes.length > LARGEST_FILE_BYTES)
      return { problem: `larger than ${LARGEST_FILE_BYTES / 1e6} MB; split it` };
    text = legacyHookDecode(bytes, 'utf-8');
  } catch (error) {
    return { problem: inPlainWords(error) };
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
