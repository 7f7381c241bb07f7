import { overlap, pad } from '../boxes.js';
import { datesIn, weekdaysIn } from './dates.js';
import { isImprint, issuersIn } from './issuers.js';
import { numbersIn } from './numbers.js';
import { lettersOf } from './phrases.js';
import { spelledNumbersIn } from './spelledNumbers.js';

const LOTTERY_WORDS =
  /XOSO|KIENTH|ENTHIET|K[QO]XS|XSKT|G.A.DACBIET|CHNUOC|LOINHA|XS[A-Z]{2,3}G[UOD]?I|SOANXS|M[OD]NGAY|M[OD]THUONG/;
const PRIZE_ROW = /^GIAI(NHAT|NHI|BA|TU|NAM|SAU|BAY|TAM)$|^(GIAI|G)\.?[1-8]$/;

/** All that one line says. Each sighting is `{ value, certainty, box }`. */
export function interpretLine(line) {
  const imprint = isImprint(line);
  return {
    numbers: [...numbersIn(line), ...spelledNumbersIn(line)],
    dates: datesIn(line),
    issuers: imprint ? [] : issuersIn(line),
    weekdays: weekdaysIn(line),
    imprints: imprint ? [line.box] : [],
    lotteryWords: LOTTERY_WORDS.test(lettersOf(line).text) ? [{ box: line.box }] : [],
    legibleBoxes: line.marks.filter(({ certainty }) => certainty > 0.9).length >= 4 ? [line.box] : [],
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
    lotteryWords: all('lotteryWords'),
    legibleBoxes: all('legibleBoxes'),
    prizeRows: new Set(all('prizeRows')).size,
  };
}
