import { distance } from 'fastest-levenshtein';
import { boxOf, lettersOf } from './phrases.js';

const DIGIT_WORDS = ['KHONG', 'MOT', 'HAI', 'BA', 'BON', 'NAM', 'SAU', 'BAY', 'TAM', 'CHIN'];
const CERTAINTY_BY_ERRORS = [0.95, 0.85, 0.7];

/** The digit that a word names, allowing one wrong letter if no other word is as close. */
function digitOf(word) {
  if (DIGIT_WORDS.includes(word)) return { digit: DIGIT_WORDS.indexOf(word), errors: 0 };
  const close = DIGIT_WORDS.filter((known) => distance(word, known) === 1);
  return close.length === 1 ? { digit: DIGIT_WORDS.indexOf(close[0]), errors: 1 } : null;
}

/** Every way to take `count` digit words in a row from `start`. */
function parses(text, start, count, tolerance) {
  if (count === 0) return [{ value: '', errors: 0, end: start }];
  return [2, 3, 4, 5].flatMap((length) => {
    const word = start + length <= text.length && digitOf(text.slice(start, start + length));
    if (!word || word.errors > tolerance) return [];
    // BA and a Y is always BAY.
    if (word.digit === 3 && length === 2 && /[YV]/.test(text.charAt(start + length))) return [];
    return parses(text, start + length, count - 1, tolerance - word.errors).map((rest) => ({
      value: word.digit + rest.value,
      errors: word.errors + rest.errors,
      end: rest.end,
    }));
  });
}

export const countDigitWords = (line) =>
  lettersOf(line).text.match(new RegExp(DIGIT_WORDS.join('|'), 'g'))?.length ?? 0;

/** The number spelled out in six words, if the line can be read only one way. */
export function spelledNumbersIn(line) {
  if (countDigitWords(line) < 4) return [];
  const letters = lettersOf(line);
  const [best, ...others] = [...letters.text]
    .flatMap((_, start) =>
      parses(letters.text, start, 6, CERTAINTY_BY_ERRORS.length - 1).map((parse) => ({ ...parse, start })),
    )
    .sort((a, b) => a.errors - b.errors);
  if (!best || others.some(({ value, errors }) => errors === best.errors && value !== best.value)) return [];
  return [
    {
      value: best.value,
      certainty: CERTAINTY_BY_ERRORS[best.errors],
      box: boxOf(letters, best.start, best.end),
      isSpelled: true,
    },
  ];
}
