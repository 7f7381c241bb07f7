import { digitsOf, getStation, isDate, REGIONS, TICKET_FIELDS } from '../../../rules';
import { RequestError } from './RequestError';

const BUSY_RETRIES = 2;
const LONGEST_BUSY_WAIT_SECONDS = 5;

const REFUSALS = { 400: 'unreadable', 413: 'tooLarge', 415: 'unreadable', 429: 'busy', 503: 'busy' };

const sleep = (seconds) => new Promise((resolve) => setTimeout(resolve, seconds * 1000));

function toReading(reply) {
  if (typeof reply?.confidence !== 'number') throw new RequestError('malformed');
  const station = getStation(reply.stationId);
  const reading = {
    number: digitsOf(String(reply.number ?? '')),
    stationId: station?.id ?? null,
    drawDate: isDate(reply.drawDate) ? reply.drawDate : null,
    region: station?.region ?? REGIONS.find((region) => region === reply.region),
    confidence: reply.confidence,
  };
  const named = Array.isArray(reply.doubtful) ? reply.doubtful : [];
  return { ...reading, doubtful: TICKET_FIELDS.filter((field) => !reading[field] || named.includes(field)) };
}

/** Has the server read a photo. Resolves to `{ reading }`, or to `{ failure }` naming the cause. */
export function createRecognition({ api }) {
  async function read(photo, options, retriesLeft = BUSY_RETRIES) {
    try {
      const reading = toReading(await api.recognize(photo, options));
      return TICKET_FIELDS.some((field) => reading[field]) ? { reading } : { failure: 'noTicket' };
    } catch ({ kind, status, retryAfterSeconds }) {
      if (status === 503 && retriesLeft > 0 && retryAfterSeconds <= LONGEST_BUSY_WAIT_SECONDS) {
        await sleep(retryAfterSeconds);
        return read(photo, options, retriesLeft - 1);
      }
      return {
        failure: ['offline', 'timeout', 'cancelled'].includes(kind) ? kind : (REFUSALS[status] ?? 'refused'),
      };
    }
  }

  return { read: (photo, options) => read(photo, options) };
}
