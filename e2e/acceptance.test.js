// The specification's twelve acceptance checks. A browser never denies the camera, so 9 is in the app's own tests.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReader } from '../server/reader/index.js';
import { draw, firstTiers, vietlottDraw, WEDNESDAY } from '../server/test/support/draws.js';
import { renderTicket } from '../server/test/support/renderTicket.js';
import { eventually } from '../server/test/support/setup.js';
import {
  button,
  checkTyped,
  choose,
  openTab,
  pickPhoto,
  saveTyped,
  see,
  seeNo,
  swipeLeft,
  tap,
} from './support/actions.js';
import { worldsForTests } from './support/suite.js';
import { CAN_THO, TICKET } from './support/winningTicket.js';

const startWorld = worldsForTests();

const ringBell = (page) => page.getByRole('switch', { name: 'Follow Cần Thơ' }).click();

// A reply can still be on its way when the clock jumps, so the poll gets more than one turn.
const pollUntil = (world, check) => eventually(() => world.advance(5000).then(check));

test('acceptance 1: a fresh install shows the disclaimer once, and empty Favourites', async (t) => {
  const { page } = await (await startWorld(t)).openApp('/', { firstLaunch: true });
  await tap(page, 'I understand');
  await page.reload();
  await openTab(page, 'Favourites');
  await see(page, 'Tap the bell on any station to follow it.');
});

test('acceptance 2: the bell adds Can Tho to Favourites with notify on', async (t) => {
  const world = await startWorld(t);
  await world.publish(CAN_THO);
  const { page } = await world.openApp('/draws');
  await ringBell(page);
  await openTab(page, 'Favourites');
  await see(page, '987001');
  assert.ok(await page.getByRole('switch', { name: 'Notify me: Cần Thơ' }).isChecked());
});

test('acceptance 3: a followed station pushes once when complete, and not for a second update', async (t) => {
  const world = await startWorld(t, { time: '16:16' });
  const { page, notifications } = await world.openApp('/draws');
  await ringBell(page);
  await page.getByRole('switch', { name: 'Follow Cần Thơ', checked: true }).waitFor();
  await world.advance(60_000);
  await world.publish(CAN_THO);
  await pollUntil(world, () => assert.equal(notifications.length, 1));
  await world.publish({ ...draw('can-tho', WEDNESDAY, { DB: ['987002'] }), correction: true });
  await page.reload();
  await see(page, '987002');
  assert.deepEqual(
    notifications.map(({ title }) => title),
    ['Cần Thơ results are in'],
  );
});

test('acceptance 4: a photographed ticket goes through the real reader to G8 and its amount', async (t) => {
  const reader = await createReader({ workers: 1 });
  t.after(() => reader.close());
  const world = await startWorld(t, { date: '2026-03-12', reader });
  await world.publish(draw('dong-nai', WEDNESDAY, { G8: ['56'] }));
  const { page } = await world.openApp('/check');
  await pickPhoto(page, await renderTicket({ ...TICKET, stationId: 'dong-nai', seed: 1 }), 'Camera');
  for (const words of [
    'You won G8',
    /^100,000\s₫$/,
    'Đồng Nai · Wednesday 11/03/2026',
    'Claim by 09/04/2026',
  ])
    await see(page, words);

  await tap(page, 'Save ticket');
  await see(page, /^Saved$/);
  await page.goto('/tickets');
  await tap(page, /123456/);
  await button(page, 'Enlarge the photo').waitFor();
});

test('acceptance 5: five digits for a Southern station are refused, and cannot be saved', async (t) => {
  const { page } = await (await startWorld(t)).openApp('/check');
  await checkTyped(page, { ...TICKET, number: '12345' });
  await see(page, '6 digits required');
  assert.equal(await button(page, /^Save/).count(), 0);
});

test('acceptance 6: a ticket saved before the draw is pending, then won, with one push', async (t) => {
  const world = await startWorld(t, { time: '09:00' });
  const { page, notifications } = await world.openApp('/check');
  await saveTyped(page, TICKET, 'Save and remind me at 16:45');
  await see(page, 'Pending until 16:45');
  await openTab(page, 'Tickets');
  await see(page, /^Pending$/);

  await world.advanceTo('16:20');
  await world.publish(firstTiers(CAN_THO, 4));
  await tap(page, /123456/);
  await see(page, 'The numbers are being drawn now');
  await tap(page, 'Back');
  await see(page, /^Pending$/);
  assert.deepEqual(notifications, []);

  await world.publish(CAN_THO);
  await pollUntil(world, () => assert.equal(notifications.length, 1));
  await see(page, /^Won$/);
  await world.advanceTo('17:00');
  await page.evaluate(() => window.lastNotification.onclick());
  await see(page, 'You won G8');
  assert.equal(notifications.length, 1);
  assert.match(`${notifications[0].title} ${notifications[0].body}`, /You won 100,000.*123456, Cần Thơ/);
});

test('acceptance 7: the Last 3 filter outlives a restart', async (t) => {
  const world = await startWorld(t);
  await world.publish(CAN_THO);
  const { page } = await world.openApp('/draws?region=S');
  await choose(page, 'Last 3');
  await seeNo(page, '987001');
  await page.reload();
  await see(page, /^001$/);
  await seeNo(page, '987001');
});

test('acceptance 8: offline, Home shows the banner and the cached special prizes', async (t) => {
  const world = await startWorld(t);
  await world.publish(CAN_THO);
  const { page, context } = await world.openApp('/');
  await see(page, '987001');
  await world.cutApi(context);
  await page.reload();
  await see(page, /^Offline — showing saved results from 21:0\d$/);
  await see(page, '987001');
});

test('acceptance 10: a Power draw shows its numbers, bonus, both jackpots and winners', async (t) => {
  const world = await startWorld(t);
  const power = vietlottDraw('POWER655', '2026-03-10');
  await world.operator('PUT', `/vietlott/POWER655/${power.drawNo}`, power);
  const { page } = await world.openApp('/draws');
  await choose(page, 'Vietlott');
  for (const ball of [...power.numbers, power.bonus]) await see(page, new RegExp(`^0?${ball}$`));
  for (const figure of [power.jackpot1, power.jackpot2, ...power.tiers.map(({ winners }) => winners)]) {
    await see(page, new RegExp(`^${figure.toLocaleString('en')}(\\s₫)?$`));
  }
});

test('acceptance 11: short feedback is rejected; valid feedback is sent, or queued while offline', async (t) => {
  const world = await startWorld(t);
  const { page, context } = await world.openApp('/draws?station=can-tho');
  async function send(message) {
    await page.getByRole('textbox', { name: 'Message' }).fill(message);
    await tap(page, 'Send');
  }
  await tap(page, 'Send to us');
  await send('wrong');
  await see(page, 'Write between 10 and 1,000 characters');
  await send('G8 looks wrong');
  await see(page, /^Sent$/);
  await context.setOffline(true);
  await send('And G7 does too');
  await see(page, /^Queued$/);
  await context.setOffline(false);
  await seeNo(page, /^Queued$/);
  assert.match((await world.operator('GET', '/feedback')).body, /And G7 does too/);
});

test('acceptance 12: a swiped ticket leaves the list, can be undone, and does not return', async (t) => {
  const { page } = await (await startWorld(t, { time: '09:00' })).openApp('/check');
  await saveTyped(page, TICKET);
  await openTab(page, 'Tickets');
  await swipeLeft(page, button(page, /123456/));
  await see(page, 'No saved tickets');
  await tap(page, 'Undo');
  await swipeLeft(page, button(page, /123456/));
  await see(page, 'No saved tickets');
  await page.reload();
  await see(page, 'No saved tickets');
});
