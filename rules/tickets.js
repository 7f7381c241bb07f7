import { isDate, weekdayOf } from './calendar.js';
import { PRIZE_TABLES } from './prizes.js';
import { drawsOn, isTetBreak } from './schedule.js';
import { getStation } from './stations.js';

/** Below this, a reading of a photo gives no verdict until a person has confirmed it. */
export const CONFIDENT_READING = 0.8;

export const isTicketNumber = (region, number) =>
  typeof number === 'string' && number.length === PRIZE_TABLES[region].ticketDigits && !/\D/.test(number);

function numberProblem(region, number) {
  if (isTicketNumber(region, number)) return null;
  // Northern tickets print a 0 before their five digits.
  const code = region === 'N' && number?.length === 6 ? 'lastFiveDigits' : 'digitsRequired';
  return { code, digits: PRIZE_TABLES[region].ticketDigits };
}

function dateProblem(station, region, date, today) {
  if (!isDate(date)) return { code: 'dateRequired' };
  if (isTetBreak(region, date)) return { code: 'tetBreak' };
  if (station && !drawsOn(station.id, date)) {
    return { code: 'notADrawDay', drawDays: station.drawDays.filter((day) => day !== weekdayOf(date)) };
  }
  return date > today ? { code: 'notDrawnYet' } : null;
}

/** What stops a ticket from being checked or saved, as `{ field: { code, ... } }`; empty when nothing does. */
export function ticketProblems({ number, stationId, drawDate, region: chosenRegion }, today) {
  const station = getStation(stationId);
  const region = station?.region ?? chosenRegion ?? 'S';
  const problems = {
    number: numberProblem(region, number),
    stationId: station ? null : { code: 'stationRequired' },
    drawDate: dateProblem(station, region, drawDate, today),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

export const isValidTicket = (ticket, today) => Object.keys(ticketProblems(ticket, today)).length === 0;

/** Whether a photo's reading may go straight to a verdict. */
export const isTrustedReading = (reading, today) =>
  reading.confidence >= CONFIDENT_READING && !reading.doubtful?.length && isValidTicket(reading, today);

export const isSameTicket = (a, b) =>
  a.number === b.number && a.stationId === b.stationId && a.drawDate === b.drawDate;

/** What identifies a ticket, and so what a photo must yield. */
export const TICKET_FIELDS = ['number', 'stationId', 'drawDate'];

export const isSettled = ({ status }) => status === 'won' || status === 'lost';
