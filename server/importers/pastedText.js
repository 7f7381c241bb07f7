// One draw's numbers as a message or a web page gives them: "ĐB: 357120", "3: 59651 - 85173".
import { foldAccents, formatDate, getStation, prizesProblem } from '../../rules/index.js';
import { quote } from '../gate/refusal.js';
import { readDate } from './dates.js';
import { SERIES_CODES_LABEL, splitCodes, splitNumbers, TIER_LABEL, tierNamed } from './labels.js';
import { splitLines } from './lines.js';
import { stationNamed } from './stations.js';

const LABELLED_LINE = new RegExp(`^${TIER_LABEL}[\\s.:)=\\-–—]*((?:\\d.*)?)$`);
const CODES_LINE = new RegExp(`^(?:${SERIES_CODES_LABEL}[\\s:]*)?((?:\\d\\d?[a-z]{2}\\b[\\s,;-]*)+)$`);
const NUMBERS_LINE = /^\d[\d\s,;|\-–—]*$/;
const DATE = /\b(\d\d?[-/.]\d\d?[-/.]20\d\d|20\d\d-\d\d-\d\d)\b/;
// 04/03, 4-3-26 or "4 tháng 3 năm 2026".
const DAY_FIRST =
  /(?<![\d:])(\d\d?)(?:[-/]| thang |\.(?=\d\d?\.\d))(\d\d?)(?:(?:[-/.]| nam )(\d{4}|\d\d))?\b/;
// A text message puts several tiers on one line.
const NEXT_LABEL = new RegExp(`(?<=\\d\\d[,;. ] *)(?=(?! )${TIER_LABEL} *:)`);
const BULLET = /^[^a-z\d]+/;
const LONGEST_NAME_IN_WORDS = 4;

function stationsIn(title) {
  const words = title.split(/[^a-z]+/);
  return words
    .flatMap((_, start) =>
      Array.from({ length: LONGEST_NAME_IN_WORDS }, (_, extra) =>
        words.slice(start, start + extra + 1).join(' '),
      ),
    )
    .map(stationNamed)
    .filter(Boolean);
}

// Pasting the right numbers into the wrong draw is the easiest slip of all.
function titleProblem(title, station, date) {
  const other = stationsIn(title).find(
    ({ id, region }) => id !== station.id && !(region === 'N' && station.region === 'N'),
  );
  if (other) return `the text names ${other.name}, and this is ${station.name}`;
  const [, day, month, year = date.slice(0, 4)] = DAY_FIRST.exec(title) ?? [];
  const written = DATE.exec(title)?.[0] ?? (day && `${day}/${month}/${year}`);
  const named = written && readDate(written).date;
  return named && named !== date
    ? `the text is dated ${formatDate(named)}, and this draw is ${formatDate(date)}`
    : null;
}

/** The `prizes` and `specialCodes` in `text`, and the lines `ignored`; or else a `problem`. No digit is added. */
export function readPastedText(text, { stationId, date }) {
  const station = getStation(stationId);
  const prizes = [];
  const specialCodes = [];
  const ignored = [];
  let current = null;

  for (const line of splitLines(text)) {
    const folded = foldAccents(line.normalize('NFKC')).replace(BULLET, '').replace(/\s+/g, ' ').trim();
    // Splitting also yields the label's own capture, at every odd place.
    for (const part of folded.split(NEXT_LABEL).filter((piece, index) => piece && index % 2 === 0)) {
      const isDated = DATE.test(part);
      const [, tierName, numbers] = (!isDated && LABELLED_LINE.exec(part)) || [];
      const [, codes] = CODES_LINE.exec(part) ?? [];
      if (tierName) {
        current = { tier: tierNamed(tierName), numbers: splitNumbers(numbers.replace(/\. ?$/, '')) };
        prizes.push(current);
      } else if (codes) {
        specialCodes.push(...splitCodes(codes));
      } else if (!isDated && NUMBERS_LINE.test(part)) {
        if (!current) return { problem: `${quote(part)} has no tier; start its line like "3:" or "ĐB:"` };
        current.numbers.push(...splitNumbers(part));
      } else {
        const problem = titleProblem(part, station, date);
        if (problem) return { problem };
        ignored.push(line.trim());
        current = null;
      }
    }
  }

  const problem = prizesProblem(station.region, prizes);
  if (problem) return { problem };
  if (!prizes.some(({ numbers }) => numbers.length > 0))
    return { problem: 'no numbers were found; write lines like "ĐB: 357120" and "3: 59651 - 85173"' };
  return { prizes, specialCodes, ignored };
}
