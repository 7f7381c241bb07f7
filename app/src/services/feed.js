import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { addDays, MINUTE_MS } from '../../../rules';
import { createCollection } from './collection';
import { backOffDelay, pollDelay } from './pollDelay';
import { acceptResults, acceptVietlott, isDrawResult, isVietlottDraw } from './replies';

const CACHED_REPLIES = 120;
const ALWAYS_CACHED_DAYS = 7;

const replyId = (region, date) => `${region}:${date}`;

const isReply = ({ region, records, fetchedAt }) =>
  Number.isFinite(fetchedAt) && records.every(region === 'V' ? isVietlottDraw : isDrawResult);

/**
 * Results and Vietlott draws (region `V`), with the polling, back-off and offline cache that screens and
 * the checker share. A reply is `{ region, date, records, answeredAt, fetchedAt }`, where `answeredAt`
 * is by the server's clock.
 */
export function createFeed({ api, clock, storage, report }) {
  // Retries go through refetchInterval. TanStack's own pause in the background, and would hang the task there.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        structuralSharing: false,
        queryKeyHashFn: (key) => replyId(...key),
      },
    },
  });
  const cache = createCollection({ storage, name: 'cache', isValid: isReply });
  const failures = new Map();
  const listeners = new Set();

  const held = (region, date) => client.getQueryData([region, date]) ?? cache.get(replyId(region, date));

  async function remember(reply) {
    await cache.put([reply]);
    const newestFirst = [...cache.list()].sort((a, b) => b.fetchedAt - a.fetchedAt);
    await cache.remove(newestFirst.slice(CACHED_REPLIES).map(({ id }) => id));
  }

  async function download(region, date) {
    const { records, answeredAt } = await (region === 'V' ? api.vietlott(date) : api.results(region, date));
    const accepted =
      region === 'V'
        ? acceptVietlott(records)
        : acceptResults(records, { region, date, held: held(region, date)?.records });
    return { id: replyId(region, date), region, date, records: accepted, answeredAt, fetchedAt: clock.now() };
  }

  async function fetchReply({ queryKey }) {
    const [region, date] = queryKey;
    const id = replyId(region, date);
    try {
      const reply = await download(region, date);
      failures.delete(id);
      if (region !== 'V') listeners.forEach((listener) => listener(reply));
      // A sweep through months of saved tickets must not push out what people actually look at.
      const isRecent = date >= addDays(clock.today(), -ALWAYS_CACHED_DAYS);
      if (isRecent || client.getQueryCache().get(id)?.isActive()) remember(reply).catch(report);
      return reply;
    } catch (error) {
      failures.set(id, { kind: error.kind, inARow: (failures.get(id)?.inARow ?? 0) + 1 });
      throw error;
    }
  }

  function query(region, date) {
    const id = replyId(region, date);
    return {
      queryKey: [region, date],
      queryFn: fetchReply,
      initialData: () => cache.get(id),
      initialDataUpdatedAt: 0,
      refetchInterval({ state }) {
        if (failures.has(id)) return backOffDelay(failures.get(id).inARow);
        if (region === 'V') return date === clock.today() && 5 * MINUTE_MS;
        return pollDelay({ region, date, results: state.data?.records, now: clock.now() });
      },
    };
  }

  return {
    client,
    query,
    held,
    lastFailure: (region, date) => failures.get(replyId(region, date)),
    load: cache.load,
    fetch: (region, date) => client.fetchQuery(query(region, date)),
    onResults: (listener) => listeners.add(listener),

    /** Polls a draw while the app is in front, until the returned function is called. */
    watch(region, date) {
      const onlyPolling = {
        refetchOnMount: false,
        retryOnMount: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      };
      return new QueryObserver(client, { ...query(region, date), ...onlyPolling }).subscribe(() => {});
    },
  };
}
