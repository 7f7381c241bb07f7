import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, vietnamInstant } from '../../rules';
import { runInBackground } from '../src/services/lifecycle';
import { RequestError } from '../src/services/RequestError';
import { prizesOf } from './support/localServer';
import { LAST_WEEK, pass, TICKET, TODAY, WINNING, worldForEachTest } from './support/world';

const world = worldForEachTest();
const TOMORROW = addDays(TODAY, 1);

const ticket = () => world.services.tickets.list()[0];
const titles = () => world.shown().map(({ title }) => title);

async function launchAndSave(entry = TICKET, options) {
  const services = await world.launch();
  await services.tickets.save(entry, options);
  await pass();
  return services;
}

describe('a ticket saved in the morning', () => {
  test('stays pending through the live draw, then wins with one notification', async () => {
    await launchAndSave();
    await world.passUntil('16:20');
    world.server.publish('can-tho', TODAY, prizesOf('can-tho', WINNING).slice(0, 3));
    await pass(30_000);
    expect(ticket().status).toBe('pending');

    world.publish(WINNING);
    await pass(30_000);
    expect(ticket()).toMatchObject({ status: 'won', prizeTier: 'G8', prizeAmount: 100_000 });
    await world.launch();
    await pass(2 * HOUR_MS);
    expect(world.shown()).toEqual([
      {
        id: `ticket:${ticket().id}:1`,
        title: 'You won 100,000\u00a0₫ (G8)',
        body: expect.stringContaining('123456, Cần Thơ, 11/03/2026'),
        link: `/tickets/${ticket().id}`,
      },
    ]);
  });

  test('is polled every 30 s in the window, more slowly when late, and never in the background', async () => {
    await launchAndSave();
    const requestsDuring = async (ms) => {
      const before = world.resultRequests().length;
      await pass(ms);
      return world.resultRequests().length - before;
    };
    await world.passUntil('16:16');
    expect(await requestsDuring(10 * MINUTE_MS)).toBe(20);
    await world.passUntil('16:46');
    expect(await requestsDuring(10 * MINUTE_MS)).toBe(10);
    world.device.setInFront(false);
    expect(await requestsDuring(2 * HOUR_MS)).toBe(0);

    world.publish();
    world.device.setInFront(true);
    await pass();
    expect(titles()).toEqual(['No prize']);
  });

  test('is settled by the background task alone', async () => {
    await launchAndSave(TICKET, { remind: true });
    world.close();
    world.jumpTo('16:40');
    world.publish(WINNING);
    await runInBackground(world.restart());
    expect(ticket().status).toBe('won');
    expect(world.shown()).toHaveLength(1);
    expect(world.device.notifications.alarms.size).toBe(0);
  });

  test('shares one alarm with its draw’s other tickets, which Settings turns off', async () => {
    const { tickets, prefs, checker } = await launchAndSave(TICKET, { remind: true });
    await tickets.save({ ...TICKET, stationId: 'dong-nai' }, { remind: true });
    await tickets.save({ ...TICKET, stationId: 'da-nang' }, { remind: true });
    await pass();
    const alarmTimes = () => [...world.device.notifications.alarms.values()].map(({ at }) => at);
    expect(alarmTimes()).toEqual([vietnamInstant(TODAY, '16:45'), vietnamInstant(TODAY, '17:45')]);
    await prefs.set('notifyTickets', false);
    await checker.syncReminders();
    expect(alarmTimes()).toEqual([]);
  });

  test('has its alarm set again once the user allows notifications', async () => {
    const { notifications } = world.device;
    notifications.status = 'undetermined';
    const { push } = await launchAndSave(TICKET, { remind: true });
    // What iOS does to an alarm that came before its prompt was answered.
    notifications.alarms.clear();
    await push.requestPermission();
    await pass();
    expect(notifications.alarms.size).toBe(1);
  });

  test('is announced before the others if it wins', async () => {
    const { tickets } = await launchAndSave({ ...TICKET, number: '222222' });
    await tickets.save(TICKET);
    world.jumpTo('17:00');
    world.publish(WINNING);
    await world.launch();
    expect(world.shown().map(({ title }) => title)).toEqual([expect.stringMatching(/^You won/), 'No prize']);
  });

  test.each([
    ['notifications are denied', () => (world.device.notifications.status = 'denied')],
    ['the toggle is off', () => world.services.prefs.set('notifyTickets', false)],
  ])('resolves in silence when %s, and stays silent afterwards', async (_, silence) => {
    await launchAndSave();
    await silence();
    world.jumpTo('17:00');
    world.publish(WINNING);
    await world.launch();
    expect(ticket().status).toBe('won');
    world.device.notifications.status = 'granted';
    await world.services.prefs.set('notifyTickets', true);
    await world.launch();
    expect(world.shown()).toEqual([]);
  });
});

describe('with no result', () => {
  test('offline for two days is still pending, and reconnecting settles it', async () => {
    await launchAndSave();
    world.setOnline(false);
    world.jumpTo('20:00', addDays(TODAY, 2));
    await world.launch();
    world.setOnline(false);
    await pass(5 * MINUTE_MS);
    expect(ticket().status).toBe('pending');
    world.publish(WINNING);
    world.setOnline(true);
    await pass();
    expect(ticket().status).toBe('won');
  });

  test('missing on the server for 24 h is Error, which resolves if the result comes', async () => {
    await launchAndSave();
    world.jumpTo('16:44', TOMORROW);
    await world.launch();
    expect(ticket().status).toBe('pending');
    await pass(6 * MINUTE_MS);
    expect(ticket().status).toBe('error');
    expect(world.shown()).toEqual([]);
    world.publish();
    await pass(6 * MINUTE_MS);
    expect(titles()).toEqual(['No prize']);
  });

  test('failed requests back off, then recover', async () => {
    world.jumpTo('16:20');
    await launchAndSave();
    const times = [];
    const results = jest.spyOn(world.device.api, 'results').mockImplementation(async () => {
      times.push(Date.now());
      throw new RequestError('timeout');
    });
    await pass(2 * MINUTE_MS);
    expect(times.slice(1, 6).map((time, place) => (time - times[place]) / 1000)).toEqual([2, 4, 8, 16, 30]);
    results.mockRestore();
    world.publish();
    await pass(30_000);
    expect(ticket().status).toBe('lost');
  });

  test.each([
    ['a sign-in page', '<html>'],
    [
      'a short result called complete',
      [{ stationId: 'can-tho', date: TODAY, status: 'complete', prizes: [{ tier: 'G8', numbers: ['00'] }] }],
    ],
    [
      'another day’s result',
      [{ stationId: 'can-tho', date: LAST_WEEK, status: 'complete', prizes: prizesOf('can-tho') }],
    ],
  ])('%s gives no verdict and no Error', async (_, records) => {
    world.jumpTo('20:00', addDays(TODAY, 2));
    world.device.api.results = async () => ({ records, answeredAt: Date.now() });
    await launchAndSave();
    expect(ticket().status).toBe('pending');
  });
});

describe('after a verdict', () => {
  beforeEach(async () => {
    world.jumpTo('17:00');
    world.publish();
    await launchAndSave();
  });

  test('a correction is picked up within the hour, and notified only if the verdict changed', async () => {
    world.publish({ G1: ['11111'] });
    world.server.requests.length = 0;
    await pass(59 * MINUTE_MS);
    expect(world.resultRequests()).toEqual([]);
    await pass(2 * MINUTE_MS);
    expect(world.resultRequests()).toHaveLength(1);
    world.publish(WINNING);
    await pass(61 * MINUTE_MS);
    expect(titles()).toEqual(['No prize', 'Correction: You won 100,000\u00a0₫ (G8)']);
  });

  test('a withdrawal returns the ticket to pending, even days later', async () => {
    world.jumpTo('09:00', addDays(TODAY, 3));
    world.server.publish('can-tho', TODAY, []);
    await world.launch();
    expect(ticket()).toMatchObject({ status: 'pending', prizeTier: null, hits: [] });
  });

  test('an older result is ignored', async () => {
    world.publish(WINNING);
    await world.launch();
    world.publish({}, TICKET, { updatedAt: '2026-03-11T09:40:00.000Z' });
    world.device.storage.entries.delete(`cache:S:${TODAY}`);
    await world.launch();
    expect(ticket().status).toBe('won');
  });

  test('a ticket past its claim period is not asked about', async () => {
    world.jumpTo('09:00', '2026-04-10');
    world.server.requests.length = 0;
    await world.launch();
    expect(world.resultRequests()).toEqual([]);
  });

  test('an edit resets the ticket, and its new verdict is a new event', async () => {
    world.setOnline(false);
    await world.services.tickets.edit(ticket().id, { ...TICKET, number: '000099' });
    expect(ticket()).toMatchObject({ status: 'pending', resultUpdatedAt: null });
    await pass();
    world.setOnline(true);
    await pass();
    expect(titles()).toEqual(['No prize', 'You won 100,000\u00a0₫ (G8)']);
  });
});

test('a verdict that was on screen when the ticket was saved is not notified', async () => {
  world.jumpTo('17:00');
  world.publish(WINNING);
  await launchAndSave(TICKET, { shownResult: world.server.resultOf('can-tho', TODAY) });
  expect(ticket().status).toBe('won');
  expect(world.shown()).toEqual([]);
});

test('many tickets make one request per region and date', async () => {
  world.setOnline(false);
  const { tickets } = await world.launch();
  for (const drawDate of [TODAY, LAST_WEEK]) {
    for (const stationId of ['can-tho', 'dong-nai', 'soc-trang', 'da-nang']) {
      for (const number of ['111111', '222222']) await tickets.save({ number, stationId, drawDate });
    }
  }
  world.close();
  world.setOnline(true);
  await world.launch();
  expect(world.resultRequests().sort()).toEqual([
    `results C ${LAST_WEEK}`,
    `results C ${TODAY}`,
    `results S ${LAST_WEEK}`,
    `results S ${TODAY}`,
  ]);
});

test('an edit or a delete made while a check is in flight wins', async () => {
  const { tickets, checker } = await launchAndSave();
  await tickets.save({ ...TICKET, number: '999956' });
  await pass();
  world.jumpTo('17:00');
  world.publish(WINNING);
  const answer = world.device.api.results;
  world.device.api.results = (...args) =>
    answer(...args).then((reply) => new Promise((resolve) => setTimeout(resolve, 5000, reply)));
  checker.run();
  await pass(1000);
  const [first, second] = tickets.list();
  await tickets.edit(first.id, { ...TICKET, number: '123400' });
  await tickets.remove(second.id);
  await pass(5000);
  await world.launch();
  expect(world.services.tickets.list()).toMatchObject([{ number: '123400', status: 'lost' }]);
  expect(titles()).toEqual(['No prize']);
});

test('sample results give a verdict only when asked for, and real ones redo it', async () => {
  world.jumpTo('09:00', addDays(TODAY, 3));
  world.publish(WINNING, TICKET, { sample: true });
  const { tickets } = await launchAndSave();
  expect(ticket().status).toBe('pending');
  await tickets.trySample(ticket().id);
  await pass();
  expect(ticket()).toMatchObject({ status: 'won', sample: true });
  expect(world.shown()[0].body).toContain('Sample results, not a real draw');

  world.publish({}, TICKET, { updatedAt: '2026-03-11T09:40:00.000Z' });
  await world.launch();
  expect(ticket()).toMatchObject({ status: 'lost', sample: false });
  expect(titles()[1]).toBe('No prize');
});

describe('the phone’s clock', () => {
  test('set a year ahead deletes nothing and makes no Error, online or off', async () => {
    await launchAndSave(TICKET, { remind: true });
    world.device.clockError = 365 * DAY_MS;
    for (const online of [false, true]) {
      world.setOnline(online);
      await world.launch();
      expect(world.services.tickets.list()).toMatchObject([{ status: 'pending' }]);
    }
    expect(world.services.clock.today()).toBe(TODAY);
    expect([...world.device.notifications.alarms.values()][0].at).toBe(
      vietnamInstant(TODAY, '16:45') + 365 * DAY_MS,
    );
  });

  test('is not needed to delete a ticket and its photo once both it and its draw are 180 days old', async () => {
    await launchAndSave(
      { ...TICKET, drawDate: '2025-03-12' },
      { photo: { uri: 'file:///a.jpg', source: 'camera' } },
    );
    world.device.clockError = -365 * DAY_MS;
    world.jumpTo('08:59', addDays(TODAY, 180));
    await world.launch();
    expect(world.device.photoFiles.files.size).toBe(1);
    world.jumpTo('09:01', addDays(TODAY, 180));
    await world.launch();
    expect(world.services.tickets.list()).toEqual([]);
    expect(world.device.photoFiles.files.size).toBe(0);
  });
});
