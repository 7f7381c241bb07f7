// The local version of the server's routes: results kept in memory, and a fixed reading.
import { getStation, PRIZE_TABLES, resultStatus, stationsOn } from '../../../rules';
import { RequestError } from '../../src/services/RequestError';

/** A whole draw in which every number is made of nines, but for the tiers in `changes`. */
export const prizesOf = (stationId, changes = {}) =>
  PRIZE_TABLES[getStation(stationId).region].tiers.map(({ tier, count, digits }) => ({
    tier,
    numbers: changes[tier] ?? Array(count).fill('9'.repeat(digits)),
  }));

export function createLocalServer(now) {
  const results = new Map();
  let lastChange = 0;

  const server = {
    online: true,
    requests: [],
    feedback: new Map(),
    diagnostics: [],
    reading: {
      number: '123456',
      stationId: 'dong-nai',
      drawDate: '2026-03-04',
      region: 'S',
      confidence: 0.95,
    },

    /** No prizes withdraws the result. */
    publish(stationId, date, prizes, extra) {
      lastChange = Math.max(now(), lastChange + 1);
      const status = resultStatus(getStation(stationId).region, prizes);
      results.set(stationId + date, {
        stationId,
        date,
        status,
        prizes,
        updatedAt: new Date(lastChange).toISOString(),
        ...extra,
      });
    },

    resultOf: (stationId, date) =>
      results.get(stationId + date) ?? { stationId, date, status: 'pending', prizes: [], updatedAt: null },
  };

  const route =
    (name, answer) =>
    async (...args) => {
      if (!server.online) throw new RequestError('offline');
      server.requests.push([name, ...args.filter((arg) => typeof arg === 'string')].join(' '));
      return answer(...args);
    };

  server.api = {
    serverTime: route('health', now),
    results: route('results', (region, date) => ({
      records: stationsOn(region, date).map(({ id }) => server.resultOf(id, date)),
      answeredAt: now(),
    })),
    vietlott: route('vietlott', () => ({ records: [], answeredAt: now() })),
    recognize: route('recognize', () => server.reading),
    sendFeedback: route('feedback', (feedback) => void server.feedback.set(feedback.id, feedback)),
    sendDiagnostics: route('diagnostics', (batch) => void server.diagnostics.push(batch)),
  };
  return server;
}
