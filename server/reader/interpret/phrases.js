// A line is `{ text, marks, box }`: capitals without accents, and for each character a mark with its
// `certainty` and its `place` along the box.
import { distance } from 'fastest-levenshtein';
import { foldAccents } from '../../../rules/index.js';
import { toPhoto } from '../boxes.js';

const LOOK_ALIKE_LETTERS = { 0: 'O', 1: 'I', 5: 'S', 6: 'O' };

export const lettersOfName = (name) =>
  foldAccents(name)
    .toUpperCase()
    .replace(/[^A-Z]/g, '');

/** The line with only the characters that match `pattern`. */
export function keepOnly(line, pattern) {
  const isKept = (_, index) => pattern.test(line.text[index]);
  return { ...line, text: [...line.text].filter(isKept).join(''), marks: line.marks.filter(isKept) };
}

/** The line's letters alone, since spaces are read unreliably. A lone digit among letters is taken for one. */
export function lettersOf(line) {
  const text = line.text.replace(/(?<=[A-Z])[0156](?!\d)/g, (digit) => LOOK_ALIKE_LETTERS[digit]);
  return keepOnly({ ...line, text }, /[A-Z]/);
}

export const leastCertainty = ({ marks }, start, end) =>
  Math.min(...marks.slice(start, end).map(({ certainty }) => certainty));

/** The part of the line's box that these characters take up. */
export function boxOf({ box, marks }, start, end) {
  const [first, last] = [marks[start].place, marks[end - 1].place].map((place) => place * box.width);
  return { ...box, ...toPhoto(box, (first + last) / 2, 0), width: last - first + box.height / 2 };
}

/** Where `phrase` is closest to a part of `text`, as `{ start, end, errors }`; null beyond `tolerance`. */
export function findPhrase(text, phrase, tolerance) {
  const exact = text.indexOf(phrase);
  if (exact >= 0) return { start: exact, end: exact + phrase.length, errors: 0 };
  if (tolerance === 0) return null;
  let best = null;
  for (const length of [0, -1, 1].map((slack) => phrase.length + slack)) {
    for (let start = 0; start + length <= text.length; start++) {
      const errors = distance(text.slice(start, start + length), phrase);
      if (errors <= tolerance && (!best || errors < best.errors))
        best = { start, end: start + length, errors };
    }
  }
  return best;
}

/** How many of a line's characters were read clearly. */
export const clearCharacters = ({ marks }) => marks.filter(({ certainty }) => certainty > 0.9).length;
