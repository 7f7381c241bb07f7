import { overlap, pad } from '../boxes.js';
import { datesIn, weekdaysIn } from './dates.js';
import { isImprint, issuersIn } from './issuers.js';
import { numbersIn } from './numbers.js';
import { lettersOf } from './phrases.js';
import { spelledNumbersIn } from './spelledNumbers.js';

const LOTTERY_WORDS =
  /XOSO|KIENTH|ENTHIET|K[QO]XS|XSKT|DACBIET|XS[A-Z]{2,3}G[UOD]?I|SOANXS|M[OD]NGAY|M[OD]THUONG/;
const PRIZE_ROW = /^GIAI(NHAT|NHI|BA|TU|NAM|SAU|BAY|TAM)$|^(GIAI|G)\.?[1-8]$/;

/** All that one line says. Each sighting is `{ value, certainty, box }`. */
export function interpretLine(line) {
  const located = (sightings) => sightings.map((sighting) => ({ ...sighting, box: line.box }));
  const imprint = isImprint(line);
  return {
    numbers: located([...numbersIn(line), ...spelledNumbersIn(line)]),
    dates: located(datesIn(line)),
    issuers: imprint ? [] : located(issuersIn(line)),
    weekdays: weekdaysIn(line),
    imprints: imprint ? [line.box] : [],
    lotteryWords: lettersOf(line).text.match(LOTTERY_WORDS) ?? [],
    prizeRows: line.text.replaceAll(' ', '').match(PRIZE_ROW)?.slice(0, 1) ?? [],
  };
}

/** Pools what the lines say into the evidence that is judged. */
export function gatherEvidence(interpretedLines) {
  const all = (kind) => interpretedLines.flatMap((line) => line[kind]);
  const imprints = all('imprints').map((box) => pad(box, 12));
  return {
    numbers: all('numbers'),
    dates: all('dates'),
    // The detector may cut the imprint's place name off into a box of its own.
    issuers: all('issuers').filter(({ box }) => !imprints.some((imprint) => overlap(imprint, box) > 0.7)),
    weekdays: all('weekdays'),
    hasLotteryWords: all('lotteryWords').length > 0,
    prizeRows: new Set(all('prizeRows')).size,
  };
}
