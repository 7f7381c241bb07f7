// An issuer is a Southern or Central station's id, or NORTH: Northern tickets name no station.
import { distance } from 'fastest-levenshtein';
import { STATIONS } from '../../../rules/index.js';
import { boxOf, findPhrase, leastCertainty, lettersOf, lettersOfName } from './phrases.js';

export const NORTH = 'north';

const ISSUERS = [
  ...STATIONS.filter(({ region }) => region !== 'N'),
  { id: NORTH, name: 'Miền Bắc', aliases: ['Thủ Đô'], smsCodes: ['XSMB', 'XSTD'] },
];
const NAMES = ISSUERS.flatMap(({ id, name, aliases }) =>
  [name, ...aliases].map((text) => ({ id, name: lettersOfName(text) })),
);
const CODES = ISSUERS.flatMap(({ id, smsCodes }) =>
  // "Gửi" follows a code, often with no space read between: XSDN GUI must not become XSDNG.
  smsCodes.map((code) => ({ id, pattern: new RegExp(`(?<!K[QO])${code}(?=$|[^A-Z]|G[UOD]?I)`) })),
);

// Share of a full witness, by how the name stands in its line.
const WEIGHT_BY_SETTING = { titled: 1, alone: 0.93, passing: 0.5 };

const TITLE_WORDS = /(TH.?[IL1]?ET|T.IET|HIET|K[QO]XS|XSKT|XOSO)(TINH|TP|THANHPHO)?.?$/;
// Addresses and printers give these as often as issuers do.
const PLACE_NAMES = ['TPHCM', 'SAIGON', 'THUDO', 'HUE'];

/** A name's weight with no letter misread, with one, and so on: a longer name survives more. */
function weightsByErrors(name) {
  if (name.length >= 9) return [1, 0.96, 0.7];
  return name.length >= 6 ? [1, 0.85] : [1];
}

/** Where a name differs by one letter from another issuer's, as Kiên Giang does from Tiền Giang; else -1. */
function tellingLetter({ id, name }) {
  const twin = NAMES.find(
    (other) => other.id !== id && other.name.length === name.length && distance(other.name, name) === 1,
  );
  return twin ? [...name].findIndex((letter, index) => letter !== twin.name[index]) : -1;
}
const TELLING_LETTERS = new Map(NAMES.map((entry) => [entry.name, tellingLetter(entry)]));

function settingOf(text, { name, start, end, errors }) {
  if (TITLE_WORDS.test(text.slice(0, start))) return 'titled';
  const isAlone = text.replace(/^(TP|THANHPHO)/, '').length - (end - start) <= 2;
  if (isAlone && !PLACE_NAMES.includes(name)) return 'alone';
  return errors === 0 && name.length > 3 ? 'passing' : null;
}

const beats = (a, b) =>
  a.start < b.end && b.start < a.end && a.name.length - 2 * a.errors > b.name.length - 2 * b.errors;

function namesIn(line) {
  const letters = lettersOf(line);
  // The title's own letters would pass for parts of Kiên Giang, Tiền Giang and Thừa Thiên Huế.
  const searched = letters.text.replace(/KIENTHIET/g, (title) => '#'.repeat(title.length));
  const found = NAMES.flatMap((entry) => {
    const place = findPhrase(searched, entry.name, weightsByErrors(entry.name).length - 1);
    return place ? [{ ...entry, ...place }] : [];
  });
  const best = found.filter((match) => !found.some((other) => beats(other, match)));
  return best.flatMap((match) => {
    const setting = settingOf(letters.text, match);
    if (!setting) return [];
    const telling = TELLING_LETTERS.get(match.name);
    const isTold = telling < 0 || letters.text[match.start + telling] === match.name[telling];
    const letterCertainty = telling < 0 ? 1 : isTold ? letters.marks[match.start + telling].certainty : 0.5;
    return {
      value: match.id,
      certainty: WEIGHT_BY_SETTING[setting] * weightsByErrors(match.name)[match.errors] * letterCertainty,
      box: boxOf(letters, match.start, match.end),
      isPassing: setting === 'passing',
      isDistinctive: setting === 'titled' && match.errors === 0 && telling < 0,
    };
  });
}

const codesIn = (line) =>
  CODES.flatMap(({ id, pattern }) => {
    const match = pattern.exec(line.text);
    if (!match) return [];
    const [start, end] = [match.index, match.index + match[0].length];
    return {
      value: id,
      certainty: leastCertainty(line, start + 'XS'.length, end),
      box: boxOf(line, start, end),
    };
  });

/** The issuers that a line names, by name, alias or SMS code. */
export const issuersIn = (line) => [...namesIn(line), ...codesIn(line)];

const NAME_PARTS = new RegExp(NAMES.flatMap(({ name }) => [name.slice(0, 5), name.slice(-5)]).join('|'));

/** Whether a line has the start or end of a name, so that a better look might give the rest. */
export const hintsAtIssuer = (line) => NAME_PARTS.test(lettersOf(line).text);

/** The printer's imprint, which names a place that is not the issuer. */
export const isImprint = (line) =>
  /^.{0,3}[IL]?NTAI|INTAI|XNIN|C[PT]Y?IN|PHANIN|NGHIEPIN/.test(lettersOf(line).text);
