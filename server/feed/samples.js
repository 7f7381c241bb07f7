// Invented draws for trying the app. Each is a function of its name and the time, and none is stored.
import { hash } from 'node:crypto';
import {
  addDays,
  DAY_MS,
  drawWindow,
  MINUTE_MS,
  tiersInDrawOrder,
  VIETLOTT_DRAW_TIME,
  VIETLOTT_GAMES,
  vietnamDate,
  vietnamInstant,
  weekdayOf,
} from '../../rules/index.js';
import { arrangePrizes } from '../gate/results.js';
import { BALLS_DRAWN, VIETLOTT_TIERS } from '../gate/vietlott.js';

const DRAW_LENGTH_MS = 25 * MINUTE_MS;
const STATIONS_WITH_G8_56 = ['can-tho', 'dong-nai'];
const FIRST_VIETLOTT_DRAW = { MEGA645: '2016-07-20', POWER655: '2017-08-01' };

const invent = (limit, ...seed) => hash('sha1', seed.join(), 'buffer').readUIntBE(0, 6) % limit;

function inventNumber(stationId, date, { tier, digits }, index) {
  if (tier === 'G8' && STATIONS_WITH_G8_56.includes(stationId)) return '56';
  return String(invent(10 ** digits, stationId, date, tier, index)).padStart(digits, '0');
}

export function sampleResult({ id: stationId, region }, date, now) {
  const { start } = drawWindow(region, date);
  const tiers = tiersInDrawOrder(region);
  const total = tiers.reduce((sum, { count }) => sum + count, 0);
  const interval = Math.floor(DRAW_LENGTH_MS / (total - 1));
  const drawn = Math.max(0, Math.min(total, 1 + Math.floor((now - start) / interval)));
  let left = drawn;
  const prizes = tiers.map((rule) => {
    const length = Math.min(rule.count, left);
    left -= length;
    return {
      tier: rule.tier,
      numbers: Array.from({ length }, (_, i) => inventNumber(stationId, date, rule, i)),
    };
  });
  const updatedAt = drawn ? new Date(start + (drawn - 1) * interval).toISOString() : null;
  return { stationId, date, ...arrangePrizes(region, prizes), updatedAt, sample: true };
}

function lastDrawDate({ drawDays }, onOrBefore, now) {
  const today = vietnamDate(now);
  let date = onOrBefore < today ? onOrBefore : today;
  while (!drawDays.includes(weekdayOf(date)) || now < vietnamInstant(date, VIETLOTT_DRAW_TIME)) {
    date = addDays(date, -1);
  }
  return date;
}

export function sampleVietlott(game, onOrBefore, now) {
  if (onOrBefore < FIRST_VIETLOTT_DRAW[game]) return null;
  const { highestBall, hasBonus, drawDays } = VIETLOTT_GAMES[game];
  const date = lastDrawDate(VIETLOTT_GAMES[game], onOrBefore, now);
  const days = (vietnamInstant(date) - vietnamInstant(FIRST_VIETLOTT_DRAW[game])) / DAY_MS;
  const balls = new Set();
  for (let i = 0; balls.size <= BALLS_DRAWN; i++) balls.add(1 + invent(highestBall, game, date, i));
  const [bonus, ...numbers] = balls;
  const pools = {
    jackpot1: 30e9 + invent(1e9, game, date, 'jackpot1') * 50,
    jackpot2: hasBonus ? 3e9 + invent(5e7, game, date, 'jackpot2') * 50 : null,
  };
  const tiers = VIETLOTT_TIERS[game].map(({ name, pool, amount }) =>
    pool
      ? { name, winners: 0, amount: pools[pool] }
      : { name, winners: Math.round((3e8 + invent(3e8, game, date, name)) / amount), amount },
  );
  return {
    game,
    drawNo: 1 + Math.round((days * drawDays.length) / 7),
    date,
    numbers: numbers.sort((a, b) => a - b),
    bonus: hasBonus ? bonus : null,
    ...pools,
    tiers,
    sample: true,
  };
}
