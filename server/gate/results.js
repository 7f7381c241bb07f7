// The one gate for stations' results. It decides, and the store carries its decisions out.
import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { formatDate, getStation, numbersOf, PRIZE_TABLES, resultStatus } from '../../rules/index.js';
import { groupBy } from '../groupBy.js';
import { settleRepeats } from './draw.js';
import { conflict, invalid, isChange, needsCorrection } from './refusal.js';
import { resultProblem } from './resultChecks.js';

export const resultKey = ({ stationId, date }) => `${stationId}/${date}`;

const describe = ({ stationId, date }) => `${getStation(stationId).name} ${formatDate(date)}`;

/** The same for any two results with the same numbers, in whatever order a tier lists them. */
const fingerprintOf = (prizes) =>
  hash('sha1', prizes.map(({ numbers }) => numbers.toSorted().join()).join('|'), 'base64url');

/** A result's `status` and `prizes`, with the tiers in table order and the empty ones left out. */
export function arrangePrizes(region, given) {
  const prizes = PRIZE_TABLES[region].tiers
    .map(({ tier }) => ({ tier, numbers: numbersOf(given, tier) }))
    .filter(({ numbers }) => numbers.length > 0);
  return { status: resultStatus(region, prizes), prizes };
}

/** The first step, which needs nothing stored: an entry for each submission, with an `outcome` if invalid. */
export function draftResult(submission, now) {
  const problem = resultProblem(submission, now);
  if (problem) return { outcome: invalid(problem) };
  const { stationId, date, specialCodes, updatedAt } = submission;
  const draft = { stationId, date, ...arrangePrizes(getStation(stationId).region, submission.prizes) };
  return {
    key: resultKey(draft),
    get label() {
      return describe(draft);
    },
    draft,
    specialCodes,
    updatedAt,
    fingerprint: draft.status === 'complete' ? fingerprintOf(draft.prizes) : null,
  };
}

// Phones ignore a result older than the one they hold, so the stamp moves forwards whatever the clock
// does. A draw restored from an export keeps its own.
function nextStamp(entry, previous, now) {
  const stamp = previous
    ? Math.max(now, Date.parse(previous.updatedAt) + 1)
    : (typeof entry.updatedAt === 'string' && Date.parse(entry.updatedAt)) || now;
  return new Date(stamp).toISOString();
}

function whatDiffers(previous, next) {
  const differing = previous.prizes
    .map(({ tier, numbers }) => [tier, numbers.join(' '), numbersOf(next.prizes, tier).join(' ')])
    .filter(([, before, after]) => before !== after)
    .map(([tier, before, after]) => `${tier} is ${before}, not ${after}`);
  if (differing.length > 2) return `${differing.length} tiers differ`;
  return differing.join('; ') || 'the series codes differ';
}

function objection(entry, previous, next, takenBack) {
  if (next.status === 'pending') return `${entry.label} is published, and this would withdraw it`;
  if (previous.status === 'complete')
    return `${entry.label} is already complete: ${whatDiffers(previous, next)}`;
  const isTakenBack = takenBack
    .get(entry.key)
    ?.some(({ prizes }) => fingerprintOf(prizes) === entry.fingerprint);
  return isTakenBack ? `these numbers were withdrawn from ${entry.label}` : null;
}

function changeName(previous, next) {
  if (next.status === 'pending') return 'withdrawn';
  if (!previous || previous.status === 'pending') return 'added';
  return previous.status === 'complete' ? 'corrected' : 'updated';
}

function decide(entry, stored, { now, correction, takenBack }) {
  const previous = stored?.result;
  const next = { ...entry.draft };
  const codes = next.status === 'pending' ? [] : (entry.specialCodes ?? previous?.specialCodes ?? []);
  if (codes.length > 0) next.specialCodes = codes;

  if (previous) {
    const isComplete = previous.status === 'complete';
    if (isComplete && next.status === 'live')
      return conflict('partial', `${entry.label} is complete, and a partial result never replaces that`);
    // Sources list a tier's numbers in different orders, which changes no verdict.
    if (isComplete && !correction && stored.fingerprint === entry.fingerprint) next.prizes = previous.prizes;
    if (isDeepStrictEqual({ ...next, updatedAt: previous.updatedAt }, previous))
      return { change: 'unchanged', result: previous };
    const reason = correction ? null : objection(entry, previous, next, takenBack);
    if (reason) return needsCorrection(reason);
  }
  return {
    change: changeName(previous, next),
    result: { ...next, updatedAt: nextStamp(entry, previous, now) },
    fingerprint: entry.fingerprint,
    previous,
  };
}

// Compares with the store as it would be after the whole batch, so that one file can repair two swapped
// stations. Copies are stale numbers under a later date, so the earliest passes unless it shares its day.
function findCopies(entries, stored) {
  const changes = entries.filter(({ outcome }) => isChange(outcome));
  const changing = new Set(changes.map(({ key }) => key));
  const holders = new Map();
  for (const [key, { result, fingerprint }] of stored) {
    if (result.status === 'complete' && !changing.has(key)) holders.set(fingerprint, result);
  }
  const completed = changes.filter(({ fingerprint }) => fingerprint);
  return [...groupBy(completed, ({ fingerprint }) => fingerprint)].flatMap(([fingerprint, group]) => {
    if (holders.has(fingerprint)) return group.map((entry) => [entry, holders.get(fingerprint)]);
    const [first, ...rest] = group.sort((a, b) => a.draft.date.localeCompare(b.draft.date));
    const copies = rest.map((entry) => [entry, first.draft]);
    return rest[0]?.draft.date === first.draft.date ? [[first, rest[0].draft], ...copies] : copies;
  });
}

/**
 * The outcome of each drafted entry. `stored` maps keys to `{ result, fingerprint }` for every stored
 * draw that shares a key or a fingerprint with one of them. Only a correction brings back a version in `barred`.
 */
export function decideResults(entries, stored, { now, correction, barred }) {
  const options = { now, correction, takenBack: groupBy(barred, resultKey) };
  const undecided = () => entries.filter(({ outcome }) => !outcome);
  settleRepeats(undecided(), ({ draft, specialCodes }) => [draft, specialCodes]);
  for (const entry of undecided()) entry.outcome = decide(entry, stored.get(entry.key), options);
  // A refused correction leaves its old numbers in place, which can make a copy of another entry.
  for (let copies; (copies = findCopies(entries, stored)).length > 0;) {
    for (const [entry, other] of copies) {
      entry.outcome = conflict(
        'copy',
        `every number equals ${describe(other)}'s, so one of the two is wrong`,
      );
    }
  }
  return entries.map(({ outcome }) => outcome);
}
