import { addDays } from '../../rules';
import format1 from './stored/format1.json';
import { pass, TICKET, TODAY, WINNING, worldForEachTest } from './support/world';

const world = worldForEachTest();
const PHOTO = { uri: 'file:///a.jpg', source: 'camera' };

const fail = (part, method) => jest.spyOn(part, method).mockRejectedValue(new Error('disk full'));
const numbers = () => world.services.tickets.list().map(({ number }) => number);

test('what format 1 stored opens whole, and is not notified again', async () => {
  for (const [key, value] of Object.entries(format1))
    world.device.storage.entries.set(key, JSON.stringify(value));
  world.jumpTo('18:00');
  world.setOnline(false);
  const { tickets, favourites, prefs, feedback } = await world.launch();
  const recordsOf = (name) =>
    Object.entries(format1)
      .filter(([key]) => key.startsWith(name))
      .map(([, { record }]) => record);
  expect(tickets.list()).toEqual(recordsOf('ticket:'));
  expect(favourites.store.getState().list).toEqual(recordsOf('favourite:'));
  expect(feedback.store.getState().list).toEqual(recordsOf('feedback:'));
  expect(prefs.get()).toMatchObject({ digitFilter: 'last3', language: 'vi', diagnostics: false });
  expect(world.shown()).toEqual([]);
});

test('the same number, station and date is saved once, even in a double tap', async () => {
  const { tickets } = await world.launch();
  expect(await Promise.all([tickets.save(TICKET), tickets.save(TICKET)])).toEqual(['saved', 'alreadySaved']);
  await tickets.save({ ...TICKET, number: '000000' });
  expect(await tickets.edit(tickets.list()[1].id, TICKET)).toBe('alreadySaved');
  await expect(tickets.save({ ...TICKET, number: '12345' })).rejects.toThrow('Not a valid ticket');
  expect(numbers()).toEqual(['123456', '000000']);
});

test.each([
  '{"version":1,"rec',
  'null',
  '{"version":2,"record":{"id":"x"}}',
  '{"version":1,"record":{"id":"x","stationId":"atlantis"}}',
])('the damaged record %s is counted and kept, with its photo, and costs no other', async (damaged) => {
  await (await world.launch()).tickets.save(TICKET);
  world.device.storage.entries.set('ticket:x', damaged);
  world.device.photoFiles.files.set('x.jpg', 'file:///x.jpg');
  const { tickets } = await world.launch();
  expect(numbers()).toEqual(['123456']);
  expect(tickets.store.getState().damaged).toBe(1);
  expect(world.device.storage.entries.get('ticket:x')).toBe(damaged);
  expect(world.device.photoFiles.files.has('x.jpg')).toBe(true);
});

test('a failed read writes nothing, and the tickets are back once it works', async () => {
  await (await world.launch()).tickets.save(TICKET, { photo: PHOTO });
  await pass();
  const before = new Map(world.device.storage.entries);
  const reading = fail(world.device.storage, 'multiGet');
  const { tickets } = await world.launch();
  expect(tickets.store.getState().status).toBe('failed');
  await expect(tickets.save({ ...TICKET, number: '000000' })).rejects.toThrow();
  expect(world.device.storage.entries).toEqual(before);
  expect(world.device.photoFiles.files.size).toBe(1);
  reading.mockRestore();
  await tickets.reload();
  expect(numbers()).toEqual(['123456']);
});

test('on a full disk a save fails, and a verdict is neither shown nor notified until it is stored', async () => {
  const { tickets, checker } = await world.launch();
  await tickets.save(TICKET);
  await pass();
  const writing = fail(world.device.storage, 'multiSet');
  await expect(tickets.save({ ...TICKET, number: '000000' })).rejects.toThrow('disk full');
  world.jumpTo('17:00');
  world.publish(WINNING);
  await checker.run();
  expect(tickets.store.getState()).toMatchObject({ writeFailed: true, list: [{ status: 'pending' }] });
  expect(world.shown()).toEqual([]);
  writing.mockRestore();
  await checker.run();
  expect(tickets.store.getState()).toMatchObject({ writeFailed: false, list: [{ status: 'won' }] });
});

test('a photo that cannot be kept does not cost the ticket', async () => {
  fail(world.device.photoFiles, 'keep');
  expect(await (await world.launch()).tickets.save(TICKET, { photo: PHOTO })).toBe('savedWithoutPhoto');
  expect(numbers()).toEqual(['123456']);
});

test('Undo brings back a ticket with its photo; without it the photo goes too', async () => {
  const { tickets } = await world.launch();
  await tickets.save(TICKET, { photo: PHOTO });
  const [{ id, imageUri }] = tickets.list();
  await tickets.remove(id);
  await tickets.deleteExpired(Date.now());
  await tickets.undoRemove();
  expect(await world.device.photoFiles.uriOf(imageUri)).toBe(PHOTO.uri);
  await tickets.remove(id);
  await tickets.forgetRemoved();
  expect(world.device.photoFiles.files.size).toBe(0);
});

test('the cache is bounded, outlives a restart, and is not replaced by a bad reply', async () => {
  const { feed } = await world.launch();
  for (let back = 200; back >= 0; back--) {
    const stop = feed.watch('S', addDays(TODAY, -back));
    await pass(1);
    stop();
  }
  expect([...world.device.storage.entries.keys()].filter((key) => key.startsWith('cache:'))).toHaveLength(
    120,
  );

  const good = feed.held('S', TODAY);
  world.device.api.results = async () => ({ records: { error: 'oops' } });
  const restarted = await world.launch();
  await expect(restarted.feed.fetch('S', TODAY)).rejects.toMatchObject({ kind: 'malformed' });
  expect(restarted.feed.held('S', TODAY)).toEqual(good);
});
