// An issuer is a Southern or Central station's id, or NORTH: Northern tickets name no station.
import { distance } from 'fastest-levenshtein';
import { STATIONS } from '../../../rules/index.js';
import { findPhrase, leastCertainty, lettersOf, lettersOfName } from './phrases.js';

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

// Share of a full witness, by how the name stands in its line and by its misread letters.
const WEIGHT_BY_SETTING = { titled: 1, alone: 0.9, passing: 0.5 };
const WEIGHT_BY_ERRORS = [1, 0.88, 0.62];
const TITLE_WORDS = /(TH.?[IL1]?ET|T.IET|HIET|K[QO]XS|XSKT|XOSO)(TINH|TP|THANHPHO)?.?$/;
// Addresses and printers give these as often as issuers do.
const PLACE_NAMES = ['TPHCM', 'SAIGON', 'THUDO', 'HUE'];

const toleranceFor = (name) => (name.length >= 9 ? 2 : Number(name.length >= 6));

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
    const place = findPhrase(searched, entry.name, toleranceFor(entry.name));
    return place ? [{ ...entry, ...place }] : [];
  });
  const best = found.filter((match) => !found.some((other) => beats(other, match)));
  return best.flatMap((match) => {
    const setting = settingOf(letters.text, match);
    if (!setting) return [];
    const telling = TELLING_LETTERS.get(match.name);
    const isTold = telling < 0 || letters.text[match.start + telling] === match.name[telling];
    const letterCertainty = telling < 0 ? 1 : isTold ? letters.certainty[match.start + telling] : 0.5;
    return {
      value: match.id,
      certainty: WEIGHT_BY_SETTING[setting] * WEIGHT_BY_ERRORS[match.errors] * letterCertainty,
      isPassing: setting === 'passing',
      isDistinctive: setting === 'titled' && match.errors === 0 && telling < 0,
    };
  });
}

const codesIn = (line) =>
  CODES.flatMap(({ id, pattern }) => {
    const match = pattern.exec(line.text);
    if (!match) return [];
    return { value: id, certainty: leastCertainty(line, match.index + 2, match.index + match[0].length) };
  });

/** The issuers that a line names, by name, alias or SMS code. */
export const issuersIn = (line) => [...namesIn(line), ...codesIn(line)];

/** The printer's imprint, which names a place that is not the issuer. */
export const isImprint = (line) =>
  /^.{0,3}[IL]?NTAI|INTAI|XNIN|C[PT]Y?IN|PHANIN|NGHIEPIN/.test(lettersOf(line).text);
