// What phones read. Thousands ask for the same few answers, so each is kept ready to send until a draw changes.
import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { stationsOn } from '../../rules/index.js';
import { sampleResult, sampleVietlott } from './samples.js';
import { scheduledResults } from './schedule.js';

// Over ten years of days in three regions, at about 2 kB each.
const ANSWERS_KEPT = 12_000;

function prepare(records) {
  const json = JSON.stringify(records.filter(Boolean));
  const body = Buffer.from(json);
  // Copied, because zlib's output would pin a 16 kB buffer.
  return { body, gzipped: Buffer.from(gzipSync(body)), tag: `"${hash('sha1', json, 'base64url')}"` };
}

export function createFeed({ store, clock, sample }) {
  const answers = new LRUCache({ max: ANSWERS_KEPT });

  // Promises are kept, so that a rush on a new answer makes one query.
  function remember(key, revision, load) {
    const known = answers.get(key);
    if (known?.revision === revision) return known.value;
    const value = load();
    answers.set(key, { revision, value });
    value.catch(() => answers.delete(key));
    return value;
  }

  // A sample has no `revision`, because it changes with the clock.
  async function answer(key, load, invent) {
    const revision = await store.revision();
    if (sample && (await remember('empty', revision, store.isEmpty))) return prepare(invent(clock.now()));
    return remember(key, revision, async () => ({ ...prepare(await load()), revision }));
  }

  return {
    results: (region, date) =>
      answer(
        region + date,
        async () => scheduledResults(await store.resultsBetween(date, date), date, [region]),
        (now) => stationsOn(region, date).map((station) => sampleResult(station, date, now)),
      ),
    vietlott: (games, date) =>
      answer(
        games + date,
        () => Promise.all(games.map((game) => store.latestVietlott(game, date))),
        (now) => games.map((game) => sampleVietlott(game, date, now)),
      ),
  };
}
