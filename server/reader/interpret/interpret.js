import { overlap, pad } from '../boxes.js';
import { datesIn, isAnniversary, weekdaysIn } from './dates.js';
import { namesIn } from './names.js';
import { numbersIn } from './numbers.js';
import { clearCharacters, lettersOf } from './phrases.js';
import { codesIn } from './smsCodes.js';
import { spelledNumbersIn } from './spelledNumbers.js';

const LOTTERY_WORDS =
  /XOSO|KIENTH|ENTHIET|K[QO]XS|XSKT|G.A.DACBIET|CHNUOC|LOINHA|XS[A-Z]{2,3}G[UOD]?I|SOANXS|M[OD]NGAY|M[OD]THUONG|TYDONG/;
// The printer's line, which names a place that is not the issuer.
const IMPRINT = /^.{0,3}[IL]?NTAI|INTAI|XNIN|C[PT]Y?IN|PHANIN|NGHIEPIN/;
// A code and the numbers to text it to, which run together into six digits.
const SMS_LINE = /XS[A-Z]{2,3}\D{0,6}\d{3}/;
const PRIZE_ROW = /^GIAI(NHAT|NHI|BA|TU|NAM|SAU|BAY|TAM)$|^(GIAI|G)\.?[1-8]$/;

/** All that one line says. Each sighting is `{ value, certainty, box }`. */
export function interpretLine(line) {
  const letters = lettersOf(line).text;
  const boxIf = (isSo) => (isSo ? [line.box] : []);
  return {
    numbers: [...numbersIn(line), ...spelledNumbersIn(line)],
    dates: datesIn(line),
    issuers: [...namesIn(line), ...codesIn(line)],
    weekdays: weekdaysIn(line),
    imprints: boxIf(IMPRINT.test(letters)),
    smsLines: boxIf(SMS_LINE.test(line.text) && !line.box.isMended),
    anniversaries: boxIf(isAnniversary(line)),
    lotteryWords: boxIf(LOTTERY_WORDS.test(letters)),
    legibleBoxes: boxIf(clearCharacters(line) >= 4),
    prizeRows: line.text.replaceAll(' ', '').match(PRIZE_ROW)?.slice(0, 1) ?? [],
  };
}

/** Pools what the lines say into the evidence that is judged. */
export function gatherEvidence(interpretedLines) {
  const all = (kind) => interpretedLines.flatMap((line) => line[kind]);
  // By place, not by line: another box may hold just the imprint's town, or just the anniversary's date.
  const outside = (sightings, boxes) =>
    sightings.filter(({ box }) => !boxes.some((other) => overlap(other, box) > 0.7));
  return {
    numbers: outside(all('numbers'), all('smsLines')),
    dates: outside(all('dates'), all('anniversaries')),
    issuers: outside(
      all('issuers'),
      all('imprints').map((box) => pad(box, 12)),
    ),
    weekdays: all('weekdays'),
    lotteryWords: all('lotteryWords'),
    legibleBoxes: all('legibleBoxes'),
    prizeRows: new Set(all('prizeRows')).size,
  };
}
