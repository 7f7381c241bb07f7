import { finding, isConfirmed, NOT_FOUND, tally } from './tally.js';

const NEEDED_SUPPORT = 0.72;

const isEnoughAlone = (vote) =>
  vote.views.some(({ isDistinctive }) => isDistinctive) || isConfirmed(vote, 2, 0.85);

/**
 * An issuer is proved by its own name or code, never by the date, so that the date stays an
 * independent check. A place named in passing, as in the artwork's caption, is only a guess.
 */
export function judgeIssuer({ issuers }) {
  const [best, rival] = tally(issuers.filter(({ isPassing }) => !isPassing));
  if (!best) return issuers.length > 0 ? finding(tally(issuers)[0].value, 0.3) : NOT_FOUND;
  const lead = best.support - (rival?.support ?? 0);
  const isSeconded = best.votes[1]?.strength >= 0.3 || isEnoughAlone(best.votes[0]);
  const isContested = rival?.votes[0].strength >= 0.85;
  return finding(best.value, lead / NEEDED_SUPPORT, !isSeconded || isContested);
}
