// The one gate for Vietlott draws.
import { isDeepStrictEqual } from 'node:util';
import {
  formatDate,
  VIETLOTT_DRAW_TIME,
  VIETLOTT_GAMES,
  vietnamInstant,
  weekdayOf,
} from '../../rules/index.js';
import { dateProblem, notStarted, sampleProblem, settleRepeats, wrongDay } from './draw.js';
import { conflict, invalid, needsCorrection, quote } from './refusal.js';

export const BALLS_DRAWN = 6;
const HIGHEST_DRAW_NUMBER = 999_999;

/** Each game's tiers, with one winner's share where it is fixed; the others share a jackpot. */
export const VIETLOTT_TIERS = {
  MEGA645: [
    { name: 'Jackpot', pool: 'jackpot1' },
    { name: 'Giải Nhất', amount: 10_000_000 },
    { name: 'Giải Nhì', amount: 300_000 },
    { name: 'Giải Ba', amount: 30_000 },
  ],
  POWER655: [
    { name: 'Jackpot 1', pool: 'jackpot1' },
    { name: 'Jackpot 2', pool: 'jackpot2' },
    { name: 'Giải Nhất', amount: 40_000_000 },
    { name: 'Giải Nhì', amount: 500_000 },
    { name: 'Giải Ba', amount: 50_000 },
  ],
};

export const vietlottKey = ({ game, drawNo }) => `${game}/${drawNo}`;

const describe = ({ game, drawNo }) => `${VIETLOTT_GAMES[game].name} draw ${drawNo}`;

const isWhole = (value, least, most = Number.MAX_SAFE_INTEGER) =>
  Number.isInteger(value) && value >= least && value <= most;

function scheduleProblem(game, date, now) {
  if (!game.drawDays.includes(weekdayOf(date))) return wrongDay(game, date);
  const start = vietnamInstant(date, VIETLOTT_DRAW_TIME);
  return now < start ? notStarted(game.name, date, start) : null;
}

function ballsProblem({ name, highestBall, hasBonus }, { numbers, bonus }) {
  const isBall = (ball) => isWhole(ball, 1, highestBall);
  if (!Array.isArray(numbers) || numbers.length !== BALLS_DRAWN || !numbers.every(isBall))
    return `numbers must be ${BALLS_DRAWN} whole numbers from 1 to ${highestBall}`;
  if (new Set(numbers).size < BALLS_DRAWN) return 'a number is listed twice';
  if (!hasBonus) return bonus == null ? null : `${name} has no bonus`;
  return isBall(bonus) && !numbers.includes(bonus)
    ? null
    : `bonus must be another number from 1 to ${highestBall}`;
}

function jackpotsProblem({ name, hasBonus }, { jackpot1, jackpot2 }) {
  if (!isWhole(jackpot1, 1)) return 'jackpot1 must be a whole number of VND';
  if (!hasBonus) return jackpot2 == null ? null : `${name} has no jackpot2`;
  return isWhole(jackpot2, 1) ? null : 'jackpot2 must be a whole number of VND';
}

function tierProblem(tier, index) {
  if (typeof tier?.name !== 'string' || !isWhole(tier.name.trim().length, 1, 40))
    return `tier ${index + 1} needs a name of up to 40 characters`;
  const field = ['winners', 'amount'].find((name) => !isWhole(tier[name], 0));
  return field && `tier ${quote(tier.name)} needs a whole number as its ${field}`;
}

function tiersProblem({ game, tiers }) {
  const most = VIETLOTT_TIERS[game].length;
  if (!Array.isArray(tiers) || !isWhole(tiers.length, 1, most))
    return `tiers must be a list of 1 to ${most} { name, winners, amount }`;
  return tiers.map(tierProblem).find(Boolean);
}

function drawProblem(draw, now) {
  if (typeof draw.game !== 'string' || !Object.hasOwn(VIETLOTT_GAMES, draw.game))
    return `unknown game ${quote(draw.game)}`;
  if (!isWhole(draw.drawNo, 1, HIGHEST_DRAW_NUMBER))
    return `drawNo ${quote(draw.drawNo)} must be a whole number from 1 to ${HIGHEST_DRAW_NUMBER}`;
  const game = VIETLOTT_GAMES[draw.game];
  return (
    sampleProblem(draw) ??
    dateProblem(draw.date) ??
    scheduleProblem(game, draw.date, now) ??
    ballsProblem(game, draw) ??
    jackpotsProblem(game, draw) ??
    tiersProblem(draw)
  );
}

/** An entry for a submission, with an `outcome` if it is invalid. */
export function draftVietlott(submission, now) {
  const problem = drawProblem(submission, now);
  if (problem) return { outcome: invalid(problem) };
  const { game, drawNo, date, numbers, bonus = null, jackpot1, jackpot2 = null } = submission;
  const tiers = submission.tiers.map(({ name, winners, amount }) => ({ name, winners, amount }));
  const draw = { game, drawNo, date, numbers, bonus, jackpot1, jackpot2, tiers };
  return { key: vietlottKey(draw), label: describe(draw), draw };
}

// No two draws share either of these. Six balls alone do recur, rarely, but not with the same jackpot.
const dayMark = ({ game, date }) => `${game} ${date}`;
const numbersMark = ({ game, numbers, jackpot1 }) => `${game} ${numbers.toSorted()} ${jackpot1}`;

/** The outcome of each entry, given every stored draw. Only a correction brings back a version in `barred`. */
export function decideVietlott(entries, stored, { correction, barred }) {
  const isTakenBack = (draw) =>
    barred.some(({ replacedAt, change, ...version }) => isDeepStrictEqual(version, draw));
  const byKey = new Map(stored.map((draw) => [vietlottKey(draw), draw]));
  const marksOf = (draw) => [dayMark(draw), numbersMark(draw)];
  const holders = new Map(stored.flatMap((draw) => marksOf(draw).map((mark) => [mark, draw])));

  function decide({ key, label, draw }) {
    const previous = byKey.get(key);
    if (isDeepStrictEqual(draw, previous)) return { change: 'unchanged', result: previous };
    if (previous && !correction) return needsCorrection(`${label} is already published, and differs`);
    if (!correction && isTakenBack(draw))
      return needsCorrection(`these numbers were withdrawn from ${label}`);
    const [sameDay, sameNumbers] = marksOf(draw).map((mark) => holders.get(mark));
    if (sameDay && sameDay !== previous)
      return conflict('date-taken', `${formatDate(draw.date)} already has ${describe(sameDay)}`);
    if (sameNumbers && sameNumbers !== previous)
      return conflict('copy', `the numbers and jackpot equal those of ${describe(sameNumbers)}`);
    if (previous) for (const mark of marksOf(previous)) holders.delete(mark);
    for (const mark of marksOf(draw)) holders.set(mark, draw);
    return { change: previous ? 'corrected' : 'added', result: draw, previous };
  }

  settleRepeats(
    entries.filter(({ outcome }) => !outcome),
    ({ draw }) => draw,
  );
  return entries.map((entry) => entry.outcome ?? decide(entry));
}
