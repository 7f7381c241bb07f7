import { issuerDrawsOn } from '../interpret/issuers.js';
import { finding, isConfirmed, NOT_FOUND, tally } from './tally.js';

// The `support` that proves an issuer, and the `certainty` at which two views of one print are enough.
const NEEDED = {
  amongAll: { support: 0.72, certainty: 0.85 },
  // A proven day leaves only six to eight issuers to tell apart.
  amongTheDays: { support: 0.45, certainty: 0.68 },
  // It does not tell Kiên Giang from Tiền Giang, or XSBT from XSVT.
  lookAlike: { name: { support: 0.72, certainty: 0.85 }, code: { support: 0.85, certainty: 0.92 } },
};

function neededFor({ votes }, isDue) {
  const kinds = votes.map(({ views }) => views[0].lookAlike);
  if (kinds.every(Boolean)) return NEEDED.lookAlike[kinds[0]];
  return isDue ? NEEDED.amongTheDays : NEEDED.amongAll;
}

/**
 * An issuer is proved by its own name or code, which `provenDay` can second but never replace. A place
 * named in passing, as in the artwork's caption, or barely legible, is only a guess.
 */
export function judgeIssuer({ issuers }, provenDay) {
  const isDue = ({ value }) => Boolean(provenDay) && issuerDrawsOn(value, provenDay);
  const weight = (issuer) => issuer.support * (provenDay && !isDue(issuer) ? 0.5 : 1);
  const ranked = (sightings) => tally(sightings).sort((a, b) => weight(b) - weight(a));
  const [best, ...rivals] = ranked(issuers.filter(({ isGuess }) => !isGuess));
  if (!best) return issuers.length > 0 ? finding(ranked(issuers)[0].value, 0.3) : NOT_FOUND;

  const needed = neededFor(best, isDue(best));
  const lead = best.support - Math.max(0, ...rivals.map((rival) => weight(rival) * (isDue(rival) ? 2 : 1)));
  const [first, second] = best.votes;
  const isNamedTwice = first.strength >= 0.45 && second?.strength >= 0.3;
  const isSeconded =
    isNamedTwice ||
    first.views.some(({ isDistinctive }) => isDistinctive) ||
    isConfirmed(first, 2, needed.certainty);
  // A name with no title beside it may be a caption or an agent's stamp, and a look-alike code a slip.
  const isUnlabelled = !isNamedTwice && !first.views.some(({ isLabelled }) => isLabelled);
  const isContested =
    rivals.some(({ votes }) => votes[0].strength >= 0.85) ||
    (isUnlabelled && issuers.some((other) => other.value !== best.value && isDue(other)));
  return { ...finding(best.value, lead / needed.support, !isSeconded || isContested), isUnlabelled };
}
