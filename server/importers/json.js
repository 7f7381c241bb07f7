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

// JSON.parse knows no lines, so this finds where each value at `depth` starts, and the first mistake.
function locate(text, depth) {
  const lines = [];
  let mistake;
  const onValue = (offset, length, line, column, path) => {
    if (path().length === depth) lines.push(line + 1);
  };
  visit(
    text,
    {
      onObjectBegin: onValue,
      onArrayBegin: onValue,
      onLiteralValue: (value, ...place) => onValue(...place),
      onError: (code, offset, length, line, column) => {
        mistake ??= `line ${line + 1}: not valid JSON at column ${column + 1} (${printParseErrorCode(code)})`;
      },
    },
    { disallowComments: true },
  );
  return { lines, mistake };
}

const isJsonLines = (text) => !/^\s*\[/.test(text) && /^\{.*\}/m.test(text);

export function readJson(text) {
  const { value, error } = tryParse(text);
  if (!error) {
    const isList = Array.isArray(value);
    const { lines } = locate(text, isList ? 1 : 0);
    return { rows: (isList ? value : [value]).map((item, index) => toRow(lines[index], { value: item })) };
  }
  if (!isJsonLines(text)) return { problem: locate(text, 0).mistake ?? `not valid JSON (${error.message})` };
  return {
    rows: splitLines(text).flatMap((line, index) => (line.trim() ? [toRow(index + 1, tryParse(line))] : [])),
  };
}
