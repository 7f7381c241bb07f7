// JSON Lines, a JSON array, or a single record.
import { printParseErrorCode, visit } from 'jsonc-parser';
import { splitLines } from './lines.js';

function tryParse(text) {
  try {
    return { value: JSON.parse(text) };
  } catch (error) {
    return { error };
  }
}

function toRow(line, { value, error }) {
  if (error) return { line, problem: `not valid JSON (${error.message})` };
  const isRecord = typeof value === 'object' && value !== null && ('stationId' in value || 'game' in value);
  return isRecord
    ? { line, record: value }
    : { line, problem: 'expected a result with "stationId", or a Vietlott draw with "game"' };
}

// JSON.parse knows no lines, so this finds where each item of the outer array starts, or the first mistake.
function locate(text) {
  const lines = [];
  let mistake;
  let inArray = false;
  const item = (line) => {
    lines.push(line + 1);
    return false;
  };
  visit(
    text,
    {
      onObjectBegin: (offset, length, line) => item(line),
      onLiteralValue: (value, offset, length, line) => item(line),
      onArrayBegin: (offset, length, line) => (inArray ? item(line) : (inArray = true)),
      onError: (code, offset, length, line) => {
        mistake ??= `line ${line + 1}: not valid JSON (${printParseErrorCode(code)})`;
      },
    },
    { disallowComments: true },
  );
  return { lines, mistake };
}

export function readJson(text) {
  const whole = tryParse(text);
  if (!whole.error) {
    const { lines } = locate(text);
    const values = Array.isArray(whole.value) ? whole.value : [whole.value];
    return { rows: values.map((value, index) => toRow(lines[index], { value })) };
  }
  if (/^\s*(\[|\{\s*[\r\n])/.test(text)) return { problem: locate(text).mistake };
  return {
    rows: splitLines(text).flatMap((line, index) => (line.trim() ? [toRow(index + 1, tryParse(line))] : [])),
  };
}
