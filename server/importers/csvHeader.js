import { parse } from 'csv-parse/sync';
import { foldAccents } from '../../rules/index.js';
import { SERIES_CODES_LABEL, TIER_LABEL, tierNamed } from './labels.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 30;
// Parsing a file that is all one line, once for each delimiter, would take many seconds.
const LONGEST_HEADER = 100_000;

const FIELDS = {
  date: /^(draw ?)?date$|^ngay( (quay|xo|mo thuong)( so| thuong)?| thang( nam)?)?$/,
  station: /^(station|province)( ?(id|name))?$|^(ten )?(tinh( thanh( pho)?| tp)?|dai( xo so)?|nha dai)$/,
  codes: new RegExp(`^${SERIES_CODES_LABEL}$`),
};
const PRIZE_COLUMN = new RegExp(`^${TIER_LABEL}(?: (\\d))?$`);

export const csvOptions = (delimiter) => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
});

/** Where a header row puts each field, as lists of positions; null if it is no header. */
function columnsOf(cells) {
  const columns = { date: [], station: [], codes: [], prizes: [], names: cells };
  cells.forEach((cell, position) => {
    const name = foldAccents(cell)
      .replace(/[^a-z\d]+/g, ' ')
      .trim();
    const field = Object.keys(FIELDS).find((candidate) => FIELDS[candidate].test(name));
    const [, tierName, place = 0] = PRIZE_COLUMN.exec(name) ?? [];
    if (field) columns[field].push(position);
    else if (tierName) columns.prizes.push({ tier: tierNamed(tierName), place: Number(place), position });
  });
  columns.prizes.sort((a, b) => a.place - b.place);
  return columns.date.length > 0 && columns.prizes.length > 1 ? columns : null;
}

/** The header's `line`, `delimiter` and `columns`, below whatever title the file has; null if there is none. */
export function findHeader(lines) {
  for (const [index, text] of lines.slice(0, LINES_SEARCHED).entries()) {
    if (text.length > LONGEST_HEADER) continue;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(text, { ...csvOptions(delimiter), skip_records_with_error: true });
      const columns = columnsOf(cells);
      if (columns) return { line: index + 1, delimiter, columns };
    }
  }
  return null;
}
