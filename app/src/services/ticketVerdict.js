// How a saved ticket changes when a result arrives. Pure.
import { checkTicket, DAY_MS, getStation, missingFrom } from '../../../rules';
import { supersedes } from './replies';

const NO_VERDICT = { prizeTier: null, prizeAmount: null, hits: [] };

/** The fields of a ticket that nothing is known about yet. */
export const UNCHECKED = {
  ...NO_VERDICT,
  status: 'pending',
  resultUpdatedAt: null,
  sample: false,
  lastVerdict: null,
  corrected: false,
};

// A withdrawn result gets its own 24 hours to come back.
function isMissing(result, answeredAt) {
  if (result.sample || !answeredAt) return false;
  const withdrawnAt = result.status === 'pending' && result.updatedAt ? Date.parse(result.updatedAt) : 0;
  return (
    answeredAt >=
    Math.max(missingFrom(getStation(result.stationId).region, result.date), withdrawnAt + DAY_MS)
  );
}

function verdictFields(ticket, { hits, total }, sample) {
  const lastVerdict = [sample ? 'sample' : 'real', ...hits.map(({ tier }) => tier)].join(' ');
  const isNews = lastVerdict !== ticket.lastVerdict;
  return {
    status: hits.length > 0 ? 'won' : 'lost',
    prizeTier: hits[0]?.tier ?? null,
    prizeAmount: hits.length > 0 ? total : null,
    hits,
    lastVerdict,
    // Stored with the verdict itself, so the notification's id is the same after any crash.
    verdictCount: ticket.verdictCount + (isNews ? 1 : 0),
    corrected: isNews ? Boolean(ticket.lastVerdict?.startsWith('real')) : ticket.corrected,
  };
}

/** The ticket as `result` leaves it; the same object when nothing changes. */
export function applyResult(ticket, result, answeredAt) {
  if (result.stationId !== ticket.stationId || result.date !== ticket.drawDate) return ticket;
  if (result.sample && !ticket.trySample) return ticket;
  if (!supersedes(result, { sample: ticket.sample, updatedAt: ticket.resultUpdatedAt })) return ticket;

  const applied = { sample: Boolean(result.sample), resultUpdatedAt: result.updatedAt ?? null };
  const isSameResult = applied.sample === ticket.sample && applied.resultUpdatedAt === ticket.resultUpdatedAt;
  if (isSameResult && ticket.status !== 'pending') return ticket;

  const verdict = checkTicket(ticket, result);
  if (verdict) return { ...ticket, ...applied, ...verdictFields(ticket, verdict, applied.sample) };
  const status = isMissing(result, answeredAt) ? 'error' : 'pending';
  return isSameResult && status === ticket.status ? ticket : { ...ticket, ...applied, ...NO_VERDICT, status };
}
