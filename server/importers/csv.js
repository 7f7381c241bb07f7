// A table with one draw to a row, as spreadsheets save it.
import { parse } from 'csv-parse/sync';
import { drawsOn, stationsOn } from '../../rules/index.js';
import { quote } from '../gate/refusal.js';
import { noNorthernDraw, shortfall } from '../gate/resultChecks.js';
import { groupBy } from '../groupBy.js';
import { csvOptions, findHeader } from './csvHeader.js';
import { monthFirstRow, readDate } from './dates.js';
import { splitCodes } from './labels.js';
import { splitLines } from './lines.js';
import { describeRestored, isShort, restoreLostZeros } from './lostZeros.js';
import { readPrizeCells } from './prizeCells.js';
import { namesTheNorth, stationNamed } from './stations.js';

const NO_HEADER =
  'no header row found. A table needs columns for the date, the station and each prize, such as ' +
  '"date,station,special,prize1,…", and a workbook must be saved as "CSV UTF-8"';
const CUT_OFF =
  'the file ends in a short number and may be cut off; if it is whole, end it with a line break';

function readRow({ line, record }, columns) {
  const cell = (position) => record[position]?.trim() ?? '';
  const dateText = cell(columns.date[0]);
  const stationText = cell(columns.station[0]);
  const isNorth = columns.station.length === 0 || namesTheNorth(stationText);
  const station = isNorth ? undefined : stationNamed(stationText);
  const region = isNorth ? 'N' : station?.region;
  return {
    line,
    dateText,
    ...readDate(dateText),
    stationText,
    station,
    region,
    cells: readPrizeCells(cell, columns.prizes, region),
    codes: splitCodes(columns.codes.map(cell).join(' ')),
    lastPosition: record.length - 1,
    overflows: record.slice(columns.names.length).some(Boolean),
  };
}

const prizesOf = ({ cells }) =>
  [...groupBy(cells, ({ tier }) => tier)]
    .map(([tier, group]) => ({ tier, numbers: group.flatMap(({ numbers }) => numbers) }))
    .filter(({ numbers }) => numbers.length > 0);

function unknownStation({ stationText }, prizes) {
  const advice = /[?\ufffd]/.test(stationText)
    ? ' (its accents were lost: save the file as "CSV UTF-8")'
    : '';
  const short = shortfall(prizes.some(({ tier }) => tier === 'G8') ? 'S' : 'N', prizes);
  const problem = stationText ? `unknown station ${quote(stationText)}${advice}` : 'the station is missing';
  return short ? `${problem}; ${short}` : problem;
}

function toRecord(row) {
  const { date, dateText, region, codes } = row;
  const prizes = prizesOf(row);
  if (row.overflows)
    return { problem: 'more cells than the header has; quote cells that hold several numbers' };
  if (!date) return { problem: `date ${quote(dateText)} is not a date like 31/12/2026 or 2026-12-31` };
  if (!region) return { problem: unknownStation(row, prizes) };
  const station = row.station ?? stationsOn('N', date)[0];
  if (!station) return { problem: noNorthernDraw(date) };
  if (row.problem) return { problem: row.problem };
  return {
    record: { stationId: station.id, date, prizes, specialCodes: codes.length > 0 ? codes : undefined },
  };
}

function headerProblem({ date, station, prizes, names }) {
  const repeated = [date, station].find((positions) => positions.length > 1);
  if (repeated)
    return `columns ${repeated.map((position) => quote(names[position])).join(' and ')} mean the same; remove one`;
  if (station.length === 0 && prizes.some(({ tier }) => tier === 'G8'))
    return 'Southern and Central draws need a column named "station" or "Tỉnh"';
  return null;
}

// Numbers each record by the line on which it starts, and leaves out blank rows and repeated headers.
function readRecords(lines, { line: headerLine, delimiter, columns }) {
  const records = [];
  let line = headerLine + 1;
  const collect = (record) => {
    const isHeader = record[columns.date[0]] === columns.names[columns.date[0]];
    if (record.some((cell) => cell.trim()) && !isHeader) records.push({ line, record });
    line += splitLines(record.join()).length;
  };
  try {
    parse(lines.slice(headerLine).join('\n'), { ...csvOptions(delimiter), on_record: collect });
    return { records };
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) throw error;
    return { problem: `line ${line}: a quotation mark is out of place or never closed` };
  }
}

const fitsSchedule = ({ station, region }, date) => (station ? drawsOn(station.id, date) : region === 'N');

const endsInShortNumber = (row) =>
  row?.cells.some((cell) => cell.position === row.lastPosition && isShort(cell));

export function readCsv(text) {
  const lines = splitLines(text);
  const header = findHeader(lines);
  if (!header) return { problem: NO_HEADER };
  const badHeader = headerProblem(header.columns);
  if (badHeader) return { problem: `line ${header.line}: ${badHeader}` };
  const { records, problem } = readRecords(lines, header);
  if (problem) return { problem };

  const rows = records.map((record) => readRow(record, header.columns));
  const swapped = monthFirstRow(rows, fitsSchedule);
  if (swapped) {
    const example = `line ${swapped.line}: ${quote(swapped.dateText)}`;
    return { problem: `${example} and the other dates look month first; write them all like 2026-12-31` };
  }

  // A file cut off inside its last number looks like one that lost a zero there.
  const mayBeCutOff = lines.at(-1).trim() && endsInShortNumber(rows.at(-1));
  const restoredRows = restoreLostZeros(rows);
  if (mayBeCutOff) restoredRows.at(-1).problem ??= CUT_OFF;
  const read = restoredRows.map((row) => ({ line: row.line, ...toRecord(row) }));
  const restored = restoredRows.flatMap((row, index) => (read[index].record && row.restored) ?? []);
  return { rows: read, note: describeRestored(restored) };
}
