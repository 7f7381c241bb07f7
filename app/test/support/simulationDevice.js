// One process's view of the local phone: its calls can be slow or fail, and it can be killed at any of them.
import { RequestError } from '../../src/services/RequestError';

const NEVER = () => new Promise(() => {});
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** `weather.rough` turns the faults on, and `note` counts each one that happens. */
export function createProcess(device, { random, weather, note }) {
  const life = { dead: false, callsLeft: Infinity };
  const happens = (chance) => weather.rough && random.chance(chance);

  // A killed process sees no error: it just never hears back.
  const mortal =
    (part, name) =>
    async (...args) => {
      if (!life.dead && part !== 'api' && happens(0.01)) await sleep(random.between(1, 500));
      if (life.dead) return NEVER();
      if (--life.callsLeft > 0 && !(name === 'show' && happens(0.1))) return device[part][name](...args);
      life.dead = true;
      const tookEffect = random.chance(0.5);
      note(`killed ${tookEffect ? 'after' : 'before'} ${name}`);
      if (tookEffect) await device[part][name](...args).catch(() => {});
      return NEVER();
    };

  // The answer is fixed before the delay, so a slow reply can be stale when it lands.
  const overNetwork =
    (call) =>
    async (...args) => {
      if (!weather.isOnline()) note('request while offline');
      const reply = await call(...args);
      if (happens(0.05)) {
        note('slow reply');
        await sleep(random.between(100, 9_000));
      }
      if (life.dead) return NEVER();
      if (happens(0.04)) {
        note('failed reply');
        throw new RequestError(random.pick(['timeout', 'refused', 'offline']));
      }
      if (reply?.records && happens(0.02)) {
        note('malformed reply');
        return { ...reply, records: '<html>' };
      }
      return reply;
    };

  const wrap = (part, around = (call) => call) => ({
    ...device[part],
    ...Object.fromEntries(
      Object.keys(device[part])
        .filter((name) => typeof device[part][name] === 'function' && name !== 'onOpen')
        .map((name) => [name, around(mortal(part, name))]),
    ),
  });

  life.device = {
    ...device,
    api: wrap('api', overNetwork),
    storage: wrap('storage'),
    notifications: wrap('notifications'),
    photoFiles: wrap('photoFiles'),
  };
  return life;
}
