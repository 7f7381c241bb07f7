import { boxOf, keepOnly, leastCertainty } from './phrases.js';

// The whole line, give or take a series letter; or a word of its own in a longer line.
const ALONE = /(?<=^[-.,:/]?[A-Z]{0,2}[-.:]?)\d{5,6}(?=[-.,:/]?[A-Z]{0,2}[-.,:/]?$)/g;
const AMONG_WORDS = /(?<=^|[A-Z] ?|\d{4} )\d{6}(?=$| ?[A-Z]| \d{1,2}[-/.])/g;
// "XS 8597" with its S read as a 5.
const MISREAD_SMS_NUMBER = /X5\d{4}(?!\d)/;

/** Runs of five or six digits that could be the ticket's number. */
export function numbersIn(line) {
  const unspaced = keepOnly(line, /\S/);
  const [source, pattern] = unspaced.text.match(ALONE) ? [unspaced, ALONE] : [line, AMONG_WORDS];
  if (MISREAD_SMS_NUMBER.test(source.text)) return [];
  return [...source.text.matchAll(pattern)].map(({ 0: value, index }) => ({
    value,
    certainty: leastCertainty(source, index, index + value.length),
    box: boxOf(source, index, index + value.length),
    isAlone: pattern === ALONE,
  }));
}

/** What 10.000đ or 2.000.000.000đ become when their dots are missed. */
export const looksLikeMoney = (digits) => /^\d?[125]0000\d?$|^0000\d{1,2}$/.test(digits);

export const digitsOf = ({ text }) => text.replace(/\D/g, '');

/** Whether a line could be the number, misread or in part. */
export function mayBeNumber(line) {
  const digits = digitsOf(line);
  const others = line.text.replace(/[\d ]/g, '');
  const isOtherFigure = looksLikeMoney(digits) || /\.[0O]{2}|\d[-/]\d|\d[A-Z]\d/.test(line.text);
  return (
    digits.length >= 3 + Math.min(1, others.length) &&
    digits.length <= 8 &&
    others.length <= 2 &&
    !isOtherFigure
  );
}
