import { distance } from 'fastest-levenshtein';
import { ISSUERS, shareADay } from './issuers.js';
import { boxOf, findPhrase, lettersOf, lettersOfName } from './phrases.js';

const NAMES = ISSUERS.flatMap((issuer) =>
  [issuer.name, ...issuer.aliases].map((text) => ({ ...issuer, name: lettersOfName(text) })),
);

// Share of a full witness, by how the name stands in its line.
const WEIGHT_BY_SETTING = { titled: 1, alone: 0.93, passing: 0.5 };
const AMBIGUOUS = 0.5;
// At this weight or less, ordinary words can pass for a name.
const GUESS = 0.6;

const TITLE = 'KIENTHIET';
const TITLE_WORDS = /(TH.?[IL1]?ET|T.IET|HIET|K[QO]XS|XSKT|XOSO)(TINH|TP|THANHPHO)?.?$/;
// Addresses and printers give these as often as issuers do.
const PLACE_NAMES = ['TPHCM', 'SAIGON', 'THUDO', 'HUE'];

/** A name's weight with no letter misread, with one, and so on: a longer name survives more. */
function weightsByErrors(name) {
  if (name.length >= 9) return [1, 0.96, 0.76, 0.5];
  if (name.length >= 7) return [1, 0.85, 0.6];
  if (name.length >= 6) return [1, 0.85];
  return name.length === 5 ? [1, 0.7] : [1];
}

/** The one letter that tells a name from another of its day, as Kiên Giang from Tiền Giang; else -1. */
function tellingLetter(entry) {
  const { name } = entry;
  const twin = NAMES.find(
    (other) =>
      shareADay(other, entry) && other.name.length === name.length && distance(other.name, name) === 1,
  );
  return twin ? [...name].findIndex((letter, index) => letter !== twin.name[index]) : -1;
}
const TELLING_LETTERS = new Map(NAMES.map((entry) => [entry.name, tellingLetter(entry)]));

const endsWithTitle = (text) => TITLE_WORDS.test(text) || findPhrase(text.slice(-TITLE.length), TITLE, 2);

function settingOf(text, { name, start, end, errors }) {
  // A name that has lost a letter is matched from the title's last one.
  const starts = errors > 0 ? [start, start + 1] : [start];
  if (starts.some((at) => endsWithTitle(text.slice(0, at)))) return 'titled';
  const isAlone = text.replace(/^(TP|THANHPHO)/, '').length - (end - start) <= 2;
  if (isAlone && !PLACE_NAMES.includes(name) && errors <= name.length / 3 - 1) return 'alone';
  return errors === 0 && name.length > 3 ? 'passing' : null;
}

/** How surely a match is this name and not another of the same day. */
function distinctness({ text, marks }, match) {
  const telling = TELLING_LETTERS.get(match.name);
  if (telling >= 0) {
    const at = match.start + telling;
    return text[at] === match.name[telling] ? marks[at].certainty : AMBIGUOUS;
  }
  const read = text.slice(match.start, match.end);
  const isNearlyAsClose = (other) =>
    shareADay(other, match) && distance(read, other.name) <= match.errors + 1;
  return match.errors > 0 && NAMES.some(isNearlyAsClose) ? AMBIGUOUS : 1;
}

/** Blanks the words that would pass for parts of Kiên Giang, Tiền Giang, Thừa Thiên Huế or Miền Bắc. */
function withoutTitles(text) {
  const blank = (words) => '#'.repeat(words.length);
  const title = findPhrase(text, TITLE, 1);
  const untitled = title ? text.replaceAll(text.slice(title.start, title.end), blank) : text;
  return untitled.replace(/MIEN?N[A-Z]M|MIENTRUNG/g, blank);
}

const fit = ({ name, errors }) => name.length - 2 * errors;
const beats = (a, b) => a.start < b.end && b.start < a.end && fit(a) > fit(b);

/** The issuers that a line names, by name or alias. */
export function namesIn(line) {
  const letters = lettersOf(line);
  const searched = withoutTitles(letters.text);
  const found = NAMES.flatMap((entry) => {
    const place = findPhrase(searched, entry.name, weightsByErrors(entry.name).length - 1);
    if (!place) return [];
    const blanked = searched.slice(place.start, place.end).search(/[^#]/);
    return [{ ...entry, ...place, start: place.start + blanked }];
  });
  const best = found.filter((match) => !found.some((other) => beats(other, match)));
  return best.flatMap((match) => {
    const setting = settingOf(letters.text, match);
    if (!setting) return [];
    const hasTwin = TELLING_LETTERS.get(match.name) >= 0;
    const weight = WEIGHT_BY_SETTING[setting] * weightsByErrors(match.name)[match.errors];
    return {
      value: match.id,
      certainty: weight * distinctness({ ...letters, text: searched }, match),
      box: boxOf(letters, match.start, match.end),
      isGuess: weight <= GUESS,
      lookAlike: hasTwin ? 'name' : null,
      isLabelled: setting === 'titled',
      isDistinctive: setting === 'titled' && match.errors === 0 && !hasTwin,
    };
  });
}

const NAME_PARTS = new RegExp(NAMES.flatMap(({ name }) => [name.slice(0, 5), name.slice(-5)]).join('|'));

/** Whether a line has the start or end of a name, so that a better look might give the rest. */
export const hintsAtName = (line) => NAME_PARTS.test(lettersOf(line).text);
