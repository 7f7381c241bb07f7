import {
  checkTicket,
  claimDeadline,
  formatDate,
  getStation,
  isTrustedReading,
  vietnamDate,
} from '../../rules/index.js';
import { createReader } from '../reader/index.js';
import { MAX_PHOTO_BYTES } from '../reader/prepare/limits.js';
import { readUpTo } from '../readUpTo.js';
import { inPlainWords } from '../systemErrors.js';

const FIELD_NAMES = { number: 'number', stationId: 'station', drawDate: 'date' };
const PRIZE_NAMES = { DB: 'Special', EXTRA: 'Extra Special', CONSOLATION: 'Consolation' };

const money = (amount) => `${amount.toLocaleString('en-US')} ₫`;

async function verdictFor(reading, store, today) {
  if (!isTrustedReading(reading, today)) return null;
  const result = await store.getResult(reading.stationId, reading.drawDate);
  return result ? checkTicket(reading, result) : null;
}

function describeWin({ hits, total }, drawDate, today) {
  const prizes = hits.map(
    ({ tier, amount, upTo }) =>
      `${PRIZE_NAMES[tier] ?? tier} ${money(amount)}${upTo ? ` (${money(upTo)} with a winning series code)` : ''}`,
  );
  const deadline = claimDeadline(drawDate);
  const claim = today > deadline ? 'The claim period has ended' : `Claim by ${formatDate(deadline)}`;
  return `WON ${money(total)}: ${prizes.join(', ')}. ${claim}. Confirm with the official results.`;
}

function describeOutcome({ doubtful, drawDate, verdict }, today) {
  if (doubtful.length > 0) {
    return `NOT CHECKED: not sure of the ${doubtful.map((field) => FIELD_NAMES[field]).join(', ')}. Keep the ticket, and try another photo.`;
  }
  if (drawDate > today) return 'NOT CHECKED: not drawn yet. Keep the ticket.';
  if (!verdict) return 'NOT CHECKED: no complete result is stored for this draw. Keep the ticket.';
  return verdict.hits.length > 0
    ? describeWin(verdict, drawDate, today)
    : 'No prize. Confirm with the official results.';
}

function describe(scanned, today) {
  const { file, number, stationId, drawDate } = scanned;
  const fields = [number, getStation(stationId)?.name, drawDate && formatDate(drawDate)];
  return `${file}: ${fields.map((field) => field ?? '?').join(' · ')}\n  ${describeOutcome(scanned, today)}`;
}

/** Reads and checks each photo. The exit code is 1 if any could not be opened; a doubtful reading is no failure. */
export async function scan(photos, { store, json, clock }) {
  const reader = await createReader({ workers: 1, clock });
  const today = vietnamDate(clock.now());
  let exitCode = 0;
  try {
    for (const file of photos) {
      try {
        const reading = await reader.read(await readUpTo(file, MAX_PHOTO_BYTES));
        const scanned = { file, ...reading, verdict: await verdictFor(reading, store, today) };
        console.log(json ? JSON.stringify(scanned) : describe(scanned, today));
      } catch (error) {
        exitCode = 1;
        if (json) console.log(JSON.stringify({ file, error: inPlainWords(error), verdict: null }));
        console.error(`${file}: ${inPlainWords(error)}`);
      }
    }
  } finally {
    await reader.close();
  }
  return exitCode;
}
