import { simulate } from './support/simulation';
import { worldForEachTest } from './support/world';

const world = worldForEachTest();
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const DAYS = 1_000;

// A run in which one of these never happened would prove nothing about it.
const MUST_HAPPEN = [
  ...['multiGet', 'multiSet', 'results', 'show'].flatMap((call) => [
    `killed before ${call}`,
    `killed after ${call}`,
  ]),
  ...['save', 'edit', 'delete'].flatMap((change) => [change, `${change} cut short`]),
  ...['won', 'lost', 'pending', 'error', 'expired'].map((state) => `ticket ${state}`),
  'request while offline',
  'slow reply',
  'failed reply',
  'malformed reply',
  'background run overlapping another',
  'background run with no screens',
  'verdict corrected',
  'withdrawal',
  'zone west of UTC',
  'zone east of UTC',
  'clock ahead',
  'clock behind',
  'station notified',
  'id repeated after a kill',
  'caught up',
];

test(`${DAYS} rough days (seed ${SEED}) give no wrong verdict, lost ticket, or doubled or missing notification`, async () => {
  const { problems, happened } = await simulate(world, { seed: SEED, days: DAYS });
  expect(problems.slice(0, 5)).toEqual([]);
  expect(happened.day).toBe(DAYS);
  expect(MUST_HAPPEN.filter((what) => !happened[what])).toEqual([]);
}, 180_000);
