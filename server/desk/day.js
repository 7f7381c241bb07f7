// A day's work at the desk, with all that the page needs to know of the rules.
import {
  addDays,
  CLAIM_DAYS,
  drawStage,
  drawWindow,
  formatDate,
  getStation,
  MINUTE_MS,
  tiersInDrawOrder,
  VIETLOTT_DRAW_TIME,
  VIETLOTT_GAMES,
  vietnamDate,
  vietnamInstant,
  vietnamTime,
  weekdayOf,
} from '../../rules/index.js';
import { scheduledResults } from '../feed/schedule.js';
import { withWeekday } from '../gate/draw.js';
import { resultKey } from '../gate/results.js';
import { BALLS_DRAWN, VIETLOTT_TIERS } from '../gate/vietlott.js';

const VIETLOTT_DUE_MS = 60 * MINUTE_MS;
const MOST_URGENT_FIRST = ['overdue', 'drawing', 'upcoming', 'complete'];

function stationState(result, now) {
  const stage = drawStage(result, now);
  return stage === 'late' || stage === 'missing' ? 'overdue' : stage;
}

function stationDraw(result, now) {
  const { stationId, date } = result;
  const { name, region } = getStation(stationId);
  return {
    kind: 'station',
    key: resultKey(result),
    name,
    day: withWeekday(date),
    state: stationState(result, now),
    startsAt: vietnamTime(drawWindow(region, date).start),
    region,
    tiers: tiersInDrawOrder(region),
    result,
  };
}

function vietlottState(date, now) {
  const sinceStart = now - vietnamInstant(date, VIETLOTT_DRAW_TIME);
  if (sinceStart < 0) return 'upcoming';
  return sinceStart < VIETLOTT_DUE_MS ? 'drawing' : 'overdue';
}

async function vietlottDraw(store, game, date, now) {
  const latest = await store.latestVietlott(game, date);
  const isPublished = latest?.date === date;
  return {
    kind: 'vietlott',
    key: `${game}/${date}`,
    ...VIETLOTT_GAMES[game],
    day: withWeekday(date),
    state: isPublished ? 'complete' : vietlottState(date, now),
    startsAt: VIETLOTT_DRAW_TIME,
    game,
    date,
    ballsDrawn: BALLS_DRAWN,
    tiers: VIETLOTT_TIERS[game],
    result: isPublished ? latest : null,
    lastPublished: latest && !isPublished ? `No. ${latest.drawNo} on ${formatDate(latest.date)}` : null,
  };
}

// Days on which someone may hold a winning ticket and get no verdict.
async function overdueDays(store, today, now) {
  const stored = await store.resultsBetween(addDays(today, -CLAIM_DAYS), today);
  return Array.from({ length: CLAIM_DAYS + 1 }, (_, daysAgo) => addDays(today, -daysAgo))
    .map((date) => ({
      date,
      count: scheduledResults(stored, date).filter((result) => stationState(result, now) === 'overdue')
        .length,
    }))
    .filter(({ count }) => count > 0);
}

export async function deskDay(store, chosenDate, now) {
  const today = vietnamDate(now);
  const date = chosenDate ?? today;
  const games = Object.keys(VIETLOTT_GAMES).filter((game) =>
    VIETLOTT_GAMES[game].drawDays.includes(weekdayOf(date)),
  );
  const draws = [
    ...scheduledResults(await store.resultsBetween(date, date), date).map((result) =>
      stationDraw(result, now),
    ),
    ...(await Promise.all(games.map((game) => vietlottDraw(store, game, date, now)))),
  ].sort((a, b) => MOST_URGENT_FIRST.indexOf(a.state) - MOST_URGENT_FIRST.indexOf(b.state));
  return { date, today, time: vietnamTime(now), draws, overdueDays: await overdueDays(store, today, now) };
}
