import { issuerDrawsOn } from '../interpret/issuers.js';
import { finding, isConfirmed, NOT_FOUND, tally } from './tally.js';

// A proven day leaves six or seven of the 36 issuers, so less evidence tells them apart.
const NEEDED = {
  amongAll: { support: 0.72, certainty: 0.85 },
  amongTheDays: { support: 0.45, certainty: 0.68 },
};

const isEnoughAlone = (vote, certainty) =>
  vote.views.some(({ isDistinctive }) => isDistinctive) ||
  (isConfirmed(vote, 2, certainty) && vote.views[0].certainty >= (vote.views[0].neededAlone ?? 0));

/**
 * An issuer is proved by its own name or code, which `provenDay` can second but never replace. A place
 * named in passing, as in the artwork's caption, is only a guess.
 */
export function judgeIssuer({ issuers }, provenDay) {
  const isDue = ({ value }) => Boolean(provenDay) && issuerDrawsOn(value, provenDay);
  const weight = (issuer) => issuer.support * (provenDay && !isDue(issuer) ? 0.5 : 1);
  const ranked = (sightings) => tally(sightings).sort((a, b) => weight(b) - weight(a));
  const [best, ...rivals] = ranked(issuers.filter(({ isPassing }) => !isPassing));
  if (!best) return issuers.length > 0 ? finding(ranked(issuers)[0].value, 0.3) : NOT_FOUND;

  const needed = isDue(best) ? NEEDED.amongTheDays : NEEDED.amongAll;
  const lead = best.support - Math.max(0, ...rivals.map((rival) => weight(rival) * (isDue(rival) ? 2 : 1)));
  const isNamedTwice = best.votes[1]?.strength >= 0.3;
  const isSeconded = isNamedTwice || isEnoughAlone(best.votes[0], needed.certainty);
  const isContested = rivals.some(({ votes }) => votes[0].strength >= 0.85);
  return {
    ...finding(best.value, lead / needed.support, !isSeconded || isContested),
    isUnlabelled: !isNamedTwice && !best.votes[0].views.some(({ isTitled }) => isTitled),
  };
}
