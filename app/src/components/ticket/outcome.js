// What a verdict card says. Only `won` and `lost` are verdicts; every other kind means "keep your ticket".
import { checkTicket, drawStage } from '../../../../rules';

export const hasVerdict = ({ kind }) => kind === 'won' || kind === 'lost';

export const verdictOutcome = (hits, total, sample) => ({
  kind: hits.length > 0 ? 'won' : 'lost',
  hits,
  total,
  sample,
});

/** `result` must be fresh from the server: a cached one may since have been corrected. */
export function outcomeOf(ticket, { result, trouble, trySample, now }) {
  if (!result) return { kind: trouble ?? 'checking', hits: [] };
  const sample = Boolean(result.sample);
  if (sample && !trySample) return { kind: 'sample', hits: [], sample };
  const verdict = checkTicket(ticket, result);
  if (verdict) return verdictOutcome(verdict.hits, verdict.total, sample);
  const stage = drawStage(result, now);
  // Once the draw is under way, the last answer is too old to speak for it.
  return { kind: trouble && stage !== 'upcoming' ? trouble : stage, hits: [], sample };
}
