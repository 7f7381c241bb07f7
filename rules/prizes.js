// Amounts are VND for a 10,000 ₫ ticket, before tax. Tiers are listed as tables print them.
import { addDays } from './calendar.js';

const tier = (name, count, digits, amount) => ({ tier: name, count, digits, amount });

const SIX_DIGIT_GAME = {
  ticketDigits: 6,
  tiers: [
    tier('G8', 1, 2, 100_000),
    tier('G7', 1, 3, 200_000),
    tier('G6', 3, 4, 400_000),
    tier('G5', 1, 4, 1_000_000),
    tier('G4', 7, 5, 3_000_000),
    tier('G3', 2, 5, 10_000_000),
    tier('G2', 1, 5, 15_000_000),
    tier('G1', 1, 5, 30_000_000),
    tier('DB', 1, 6, 2_000_000_000),
  ],
  extraAmount: 50_000_000,
  consolationAmount: 6_000_000,
};

const NORTHERN_GAME = {
  ticketDigits: 5,
  tiers: [
    tier('G7', 4, 2, 40_000),
    tier('G6', 3, 3, 100_000),
    tier('G5', 6, 4, 200_000),
    tier('G4', 4, 4, 400_000),
    tier('G3', 6, 5, 1_000_000),
    tier('G2', 2, 5, 5_000_000),
    tier('G1', 1, 5, 10_000_000),
    tier('DB', 1, 5, 500_000_000),
  ],
  extraAmount: 25_000_000,
  consolationAmount: 40_000,
};

export const PRIZE_TABLES = { S: SIX_DIGIT_GAME, C: SIX_DIGIT_GAME, N: NORTHERN_GAME };

/** A region's tiers in the order that they are drawn: the North starts at G1, the others at G8. */
export function tiersInDrawOrder(region) {
  const { tiers } = PRIZE_TABLES[region];
  return region === 'N' ? [...tiers.slice(0, -1).reverse(), tiers.at(-1)] : tiers;
}

export const CLAIM_DAYS = 30;

/** The last day to claim a prize. Counting the draw day as the first is never too late. */
export const claimDeadline = (drawDate) => addDays(drawDate, CLAIM_DAYS - 1);
