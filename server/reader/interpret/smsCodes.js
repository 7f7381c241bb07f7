import { distance } from 'fastest-levenshtein';
import { ISSUERS, shareADay } from './issuers.js';
import { boxOf, leastCertainty } from './phrases.js';

// "Gửi" follows a code, often with no space read between.
const SEND = 'G[UOD]?I';

const CODES = ISSUERS.flatMap((issuer) => issuer.smsCodes.map((code) => ({ ...issuer, code })));

const PATTERNS = CODES.map((entry) => {
  const twins = CODES.filter((other) => shareADay(other, entry) && distance(other.code, entry.code) === 1);
  // XSDNG may be XSDN and the start of "gửi", unless another "gửi" follows.
  const ending = twins.some(({ code }) => `${code}G` === entry.code)
    ? `[^A-Z\\d]*${SEND}`
    : `$|[^A-Z]|${SEND}|G\\d`;
  return {
    id: entry.id,
    pattern: new RegExp(`(?<!K[QO])${entry.code}(?=${ending})`),
    lookAlike: twins.length > 0 ? 'code' : null,
  };
});

/** The issuers whose SMS codes are in a line. */
export const codesIn = (line) =>
  PATTERNS.flatMap(({ id, pattern, lookAlike }) => {
    const match = pattern.exec(line.text);
    if (!match) return [];
    const [start, end] = [match.index, match.index + match[0].length];
    return {
      value: id,
      certainty: leastCertainty(line, start + 'XS'.length, end),
      box: boxOf(line, start, end),
      isLabelled: !lookAlike,
      lookAlike,
    };
  });
