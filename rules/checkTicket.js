import { PRIZE_TABLES } from './prizes.js';
import { numbersOf, prizesProblem, resultStatus } from './results.js';
import { getStation } from './stations.js';
import { isTicketNumber } from './tickets.js';

const positionsOf = (number) => [...number].map((_, position) => position);

function tierHits(number, prizes, tiers) {
  const hits = [];
  for (const { tier, amount, digits } of tiers) {
    for (const drawn of numbersOf(prizes, tier)) {
      if (number.endsWith(drawn))
        hits.push({ tier, amount, drawn, matched: positionsOf(number).slice(-digits) });
    }
  }
  return hits;
}

function sixDigitSpecialHits(number, drawn, table) {
  const matched = positionsOf(number).filter((position) => number[position] === drawn[position]);
  if (matched.length === 6) return [{ tier: 'DB', amount: table.tiers.at(-1).amount, drawn, matched }];
  if (matched.length < 5) return [];
  return matched[0] === 0
    ? [{ tier: 'CONSOLATION', amount: table.consolationAmount, drawn, matched }]
    : [{ tier: 'EXTRA', amount: table.extraAmount, drawn, matched }];
}

// The full Northern Special also needs a winning series code, which only the ticket's holder can see.
function northernSpecialHits(number, drawn, table) {
  if (!number.endsWith(drawn.slice(-2))) return [];
  const positions = positionsOf(number);
  const consolation = {
    tier: 'CONSOLATION',
    amount: table.consolationAmount,
    drawn,
    matched: positions.slice(-2),
  };
  if (number !== drawn) return [consolation];
  return [
    { tier: 'DB', amount: table.extraAmount, upTo: table.tiers.at(-1).amount, drawn, matched: positions },
    consolation,
  ];
}

/**
 * Every prize that a number wins in a draw, largest first, with their sum. A hit names the `drawn`
 * number and the ticket's `matched` positions. Anything short of a whole, well-formed result gives
 * null and a malformed number throws, so that neither can pass for "No prize".
 */
export function checkTicket({ number }, { stationId, status = 'complete', prizes }) {
  const region = getStation(stationId)?.region;
  if (!region) throw new RangeError(`Unknown station "${stationId}"`);
  const table = PRIZE_TABLES[region];
  if (!isTicketNumber(region, number)) throw new RangeError(`${table.ticketDigits} digits required`);
  if (status !== 'complete' || prizesProblem(region, prizes) || resultStatus(region, prizes) !== 'complete')
    return null;

  const specialHits = region === 'N' ? northernSpecialHits : sixDigitSpecialHits;
  const hits = [
    ...specialHits(number, numbersOf(prizes, 'DB')[0], table),
    ...tierHits(number, prizes, table.tiers.slice(0, -1)),
  ].sort((a, b) => b.amount - a.amount);
  return { hits, total: hits.reduce((sum, hit) => sum + hit.amount, 0) };
}
