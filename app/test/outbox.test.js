import { MINUTE_MS } from '../../rules';
import { RequestError } from '../src/services/RequestError';
import { pass, TODAY, worldForEachTest } from './support/world';

const world = worldForEachTest();
const MESSAGE = { stationId: 'can-tho', date: TODAY, message: 'G8 looks wrong to me' };

const states = () => world.services.feedback.store.getState().list.map(({ state }) => state);

describe('feedback', () => {
  test('is queued offline, outlives a restart, and is sent on reconnect', async () => {
    world.setOnline(false);
    await (await world.launch()).feedback.submit(MESSAGE);
    await world.launch();
    world.setOnline(false);
    expect(states()).toEqual(['queued']);
    world.setOnline(true);
    await pass();
    expect(states()).toEqual(['sent']);
    expect([...world.server.feedback.values()]).toMatchObject([MESSAGE]);
  });

  test('goes again under the same id when the answer is lost', async () => {
    const { feedback } = await world.launch();
    const send = world.device.api.sendFeedback;
    jest.spyOn(world.device.api, 'sendFeedback').mockImplementationOnce(async (record) => {
      await send(record);
      throw new RequestError('timeout');
    });
    await feedback.submit(MESSAGE);
    await pass(MINUTE_MS);
    expect(world.server.requests.filter((request) => request === 'feedback')).toHaveLength(2);
    expect([states(), world.server.feedback.size]).toEqual([['sent'], 1]);
  });

  test.each([
    [400, 'failed'],
    [429, 'queued'],
    [500, 'queued'],
  ])('answered with %i is %s', async (status, state) => {
    world.device.api.sendFeedback = () => Promise.reject(new RequestError('refused', { status }));
    await (await world.launch()).feedback.submit(MESSAGE);
    await pass();
    expect(states()).toEqual([state]);
  });
});

describe('diagnostics', () => {
  async function useApp(prefs) {
    const services = await world.launch();
    for (const [name, value] of Object.entries(prefs)) await services.prefs.set(name, value);
    world.device.throwUncaught(new TypeError('Bad ticket 123456 at file:///photos/abcdef.jpg'));
    await pass(2 * MINUTE_MS);
  }

  test('carry counts and errors, and no digit or address from an error', async () => {
    await useApp({ disclaimerSeen: true });
    expect(world.server.diagnostics).toEqual([
      {
        installId: expect.any(String),
        appVersion: '1.0.0',
        platform: 'local',
        errors: [{ name: 'TypeError', message: 'Bad ticket ###### at <address>', count: 1 }],
        usage: { launch: 1 },
      },
    ]);
  });

  test.each([
    ['after opting out', { disclaimerSeen: true, diagnostics: false }],
    ['before the first-launch notice is read', {}],
  ])('are not sent %s', async (_, prefs) => {
    await useApp(prefs);
    expect(world.server.diagnostics).toEqual([]);
  });

  test('are not sent when the opt-out cannot be read', async () => {
    world.device.storage.entries.set('pref:diagnostics', '{"vers');
    await useApp({ disclaimerSeen: true });
    expect(world.server.diagnostics).toEqual([]);
  });
});
