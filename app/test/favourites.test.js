import { addDays } from '../../rules';
import { createFavourites } from '../src/services/favourites';
import { runInBackground } from '../src/services/lifecycle';
import { pass, TICKET, TODAY, WINNING, worldForEachTest } from './support/world';

const world = worldForEachTest();

async function follow(notify) {
  await (await world.launch()).favourites.follow('can-tho', notify);
  await pass();
}

test('a followed station notifies once a day, on its first complete result', async () => {
  await follow();
  await world.passUntil('16:30');
  world.publish({ DB: ['012345'] });
  await pass(30_000);
  world.publish(WINNING);
  await world.launch();
  expect(world.shown()).toEqual([
    {
      id: `station:can-tho:${TODAY}`,
      title: 'Cần Thơ results are in',
      body: 'Special prize 012345, 11/03/2026',
      link: `/draws?station=can-tho&date=${TODAY}`,
    },
  ]);

  const nextWeek = addDays(TODAY, 7);
  world.jumpTo('17:00', nextWeek);
  world.publish({}, { ...TICKET, drawDate: nextWeek });
  world.jumpTo('02:00', addDays(nextWeek, 1));
  await runInBackground(world.restart());
  expect(world.shown()).toHaveLength(2);
});

test('following a station whose draw is over sends nothing for that draw, nor for its correction', async () => {
  world.jumpTo('16:35');
  world.publish();
  world.jumpTo('16:36');
  await follow();
  world.jumpTo('16:40');
  world.publish(WINNING);
  await world.launch();
  expect(world.shown()).toEqual([]);
});

test('a favourite with notify off is neither asked about nor notified', async () => {
  await follow(false);
  world.jumpTo('17:00');
  world.publish();
  await world.launch();
  expect([...world.shown(), ...world.resultRequests()]).toEqual([]);
});

test('the 51st favourite is refused', async () => {
  const favourites = createFavourites({
    ...world.restart(),
    storage: world.device.storage,
    findStation: (id) => ({ id, region: 'S' }),
    onEdit() {},
  });
  for (let count = 1; count <= 50; count++) await favourites.follow(`station-${count}`);
  await expect(favourites.follow('station-51')).rejects.toThrow('At most 50');
  await favourites.follow('station-50', false);
  expect(favourites.store.getState().list).toHaveLength(50);
});
