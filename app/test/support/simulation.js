// Days in the life of one phone and one server, all decided by a seed.
import { runInThisContext } from 'node:vm';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { addDays, DAY_MS, drawsOn, getStation, HOUR_MS, isValidTicket } from '../../../rules';
import { createServices } from '../../src/services/createServices';
import { restore, runInBackground, startForeground } from '../../src/services/lifecycle';
import { prizesOf } from './localServer';
import { createProcess } from './simulationDevice';
import { createOracle } from './simulationOracle';
import { pass, TODAY } from './world';

const FOLLOWED = ['can-tho', 'bac-ninh'];
const STATIONS = [...FOLLOWED, 'dong-nai', 'tien-giang', 'ben-tre', 'da-nang', 'vinh-long'];
const ZONES = ['Asia/Ho_Chi_Minh', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Europe/Berlin'];
const CLOCK_ERRORS = [0, 0, 0, HOUR_MS, -7 * HOUR_MS, 2 * DAY_MS, -3 * DAY_MS, 400 * DAY_MS];
const ENDINGS = ['11', '22', '33'];

// Jest gives tests a copy of the environment, and only the real one moves the time zone.
const realEnvironment = runInThisContext('process.env');

function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const between = (least, most) => uniformInt(generator, least, most);
  return {
    between,
    chance: (share) => between(0, 9_999) < share * 10_000,
    pick: (list) => list[between(0, list.length - 1)],
  };
}

/** Resolves to the oracle's `problems`, and to how often each thing `happened`. */
export async function simulate(world, { seed, days }) {
  const { server, device } = world;
  const random = createRandom(seed);
  const happened = {};
  const note = (what) => (happened[what] = (happened[what] ?? 0) + 1);
  const weather = { rough: false, isOnline: () => server.online };
  const oracle = createOracle({ server, device, note });
  const withdrawn = [];
  let today = TODAY;
  let life;
  let ticketsMade = 0;
  let lastId;
  let runsUnderWay = 0;
  const { newId } = device;
  device.newId = () => (lastId = newId());

  const drawsOfDay = (date, among = STATIONS) =>
    among.filter((stationId) => drawsOn(stationId, date)).map((stationId) => ({ stationId, date }));
  const recentDraws = (span) =>
    Array.from({ length: span }, (_, back) => drawsOfDay(addDays(today, -back))).flat();

  function publish({ stationId, date }, tierCount) {
    const ending = random.pick(ENDINGS);
    const lowest =
      getStation(stationId).region === 'N' ? { G7: [ending, '97', '98', '99'] } : { G8: [ending] };
    oracle.publish(stationId, date, prizesOf(stationId, lowest).slice(0, tierCount));
  }

  function newEntry() {
    const { stationId, date } = random.pick(random.chance(0.6) ? recentDraws(2) : recentDraws(8));
    const serial = (++ticketsMade).toString(8).padStart(4, '0');
    const number = (serial + random.pick(ENDINGS)).slice(getStation(stationId).region === 'N' ? 1 : 0);
    return { number, stationId, drawDate: date };
  }

  function startProcess() {
    if (life) life.dead = true;
    world.close();
    life = createProcess(device, { random, weather, note });
    if (weather.rough && random.chance(0.3)) life.callsLeft = random.between(1, 60);
    const services = (world.services = createServices(life.device));
    services.feed.client.mount();
    runsUnderWay = 0;
    const { run } = services.checker;
    const own = life;
    services.checker.run = (options) => {
      if (own !== life) return run(options);
      runsUnderWay++;
      return run(options).finally(() => own === life && runsUnderWay--);
    };
  }

  function openScreens() {
    const { services } = world;
    const own = life;
    own.hasScreens = true;
    restore(services).then(() => {
      if (own.dead) return;
      world.stop = startForeground(services);
      onlineManager.setOnline(server.online);
    });
  }

  function bringToFront() {
    if (life.dead) startProcess();
    if (!life.hasScreens) return openScreens();
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  }

  function setOnline(online) {
    server.online = online;
    onlineManager.setOnline(online);
  }

  async function byUser(kind, id, entry, change) {
    if (life.dead || !life.hasScreens) bringToFront();
    const { tickets, clock } = world.services;
    // The form refuses a draw that a slow clock puts in the future.
    if (entry && !isValidTicket(entry, clock.today())) return;
    if (random.chance(0.25)) life.callsLeft = random.between(1, 8);
    let isDone = false;
    let outcome;
    lastId = null;
    change(tickets)
      .catch((error) => (error instanceof RangeError ? 'refused' : Promise.reject(error)))
      .then((result) => ([isDone, outcome] = [true, result]));
    for (let waits = 0; !isDone && !life.dead && waits < 100; waits++) await pass(waits && 250);
    if (!isDone && !life.dead) oracle.problems.push(`${today}: a ${kind} hung`);
    if (outcome === 'refused' || outcome === 'alreadySaved') return;
    note(isDone ? kind : `${kind} cut short`);
    oracle.userChanged(id ?? lastId, entry, isDone);
  }

  // Older tickets are left alone, so that some live to expire.
  const recentId = () => random.pick([undefined, ...oracle.expectedIds().slice(-4)]);

  const actions = {
    save() {
      const entry = newEntry();
      const options = { remind: random.chance(0.5), photo: random.chance(0.3) && { uri: 'file:///a.jpg' } };
      return byUser('save', null, entry, (tickets) => tickets.save(entry, options));
    },
    edit() {
      const [id, entry] = [recentId(), newEntry()];
      return id && byUser('edit', id, entry, (tickets) => tickets.edit(id, entry));
    },
    remove() {
      const id = recentId();
      return id && byUser('delete', id, undefined, (tickets) => tickets.remove(id));
    },
    restart() {
      startProcess();
      openScreens();
    },
    bringToFront,
    background() {
      if (life.dead) startProcess();
      if (runsUnderWay > 0 && life.hasScreens) note('background run overlapping another');
      if (!life.hasScreens) note('background run with no screens');
      runInBackground(world.services);
    },
    kill() {
      life.callsLeft = random.between(1, 12);
    },
    network: () => setOnline(random.chance(0.6)),
    correct() {
      const draw = random.pick(recentDraws(8));
      if (server.resultOf(draw.stationId, draw.date).status !== 'complete') return;
      if (random.chance(0.7)) return publish(draw);
      note('withdrawal');
      withdrawn.push(draw);
      publish(draw, 0);
    },
    travel() {
      realEnvironment.TZ = random.pick(ZONES);
      device.clockError = random.pick(CLOCK_ERRORS);
      note(new Date().getTimezoneOffset() > 0 ? 'zone west of UTC' : 'zone east of UTC');
      if (device.clockError) note(device.clockError > 0 ? 'clock ahead' : 'clock behind');
    },
  };
  const choices = [...Object.values(actions), actions.save, actions.background, actions.correct];

  async function spendAWhile(time) {
    world.jumpTo(time, today);
    for (let count = random.between(0, 5); count > 0; count--) {
      await random.pick(choices)();
      if (random.chance(0.6)) await pass(random.pick([0, 200, 3_000, 35_000]));
    }
  }

  async function catchUp() {
    weather.rough = false;
    life.callsLeft = Infinity;
    setOnline(true);
    await pass(20_000);
    // Over an hour on, so that merely coming back to the front must find corrections too.
    world.jumpTo('23:00', today);
    bringToFront();
    await pass(1_000);
    const followed = [today, addDays(today, -1)].flatMap((date) => drawsOfDay(date, FOLLOWED));
    oracle.checkCaughtUp(world.services.tickets.list(), followed);
    note('caught up');
  }

  const zone = realEnvironment.TZ;
  try {
    startProcess();
    for (const stationId of FOLLOWED) await world.services.favourites.follow(stationId);
    for (const draw of recentDraws(8).filter(({ date }) => date < today)) publish(draw);
    for (let day = 1; day <= days && oracle.problems.length === 0; day++, today = addDays(today, 1)) {
      weather.rough = true;
      await spendAWhile('09:30');
      if (withdrawn.length > 1 || (withdrawn.length > 0 && random.chance(0.4))) publish(withdrawn.shift());
      for (const draw of drawsOfDay(today)) publish(draw, 3);
      await spendAWhile('16:25');
      for (const draw of drawsOfDay(today)) publish(draw);
      await spendAWhile('19:00');
      if (day % 5 === 0 || day === days || random.chance(0.2)) await catchUp();
      note('day');
    }
  } finally {
    life.dead = true;
    if (zone === undefined) delete realEnvironment.TZ;
    else realEnvironment.TZ = zone;
  }
  return { problems: oracle.problems, happened };
}
