import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { WEDNESDAY } from '../server/test/support/draws.js';
import { renderTicket } from '../server/test/support/renderTicket.js';
import {
  button,
  checkTyped,
  numberField,
  openTab,
  pickPhoto,
  saveTyped,
  see,
  seeNo,
  tap,
} from './support/actions.js';
import { worldsForTests } from './support/suite.js';
import { CAN_THO, TICKET } from './support/winningTicket.js';

const startWorld = worldsForTests();

test('a check made offline gives no verdict from the cache, and finishes on reconnect', async (t) => {
  const world = await startWorld(t);
  await world.publish(CAN_THO);
  const { page, context } = await world.openApp('/');
  await see(page, '987001');
  await openTab(page, 'Check');
  await context.setOffline(true);
  await checkTyped(page, TICKET);
  await see(page, 'Offline: not checked yet');
  await context.setOffline(false);
  await see(page, 'You won G8');
  await numberField(page).fill('K 00-00 00');
  await seeNo(page, 'You won G8');
  assert.equal(await numberField(page).inputValue(), '000000');
});

test('a wrong or future date is explained, and a pending ticket is not dropped in silence', async (t) => {
  const { page } = await (
    await startWorld(t, { time: '09:00' })
  ).openApp('/check?number=123456&station=can-tho&date=2026-03-10');
  await see(page, 'Cần Thơ draws on Wednesday, but this date is a Tuesday');
  await checkTyped(page, { ...TICKET, drawDate: '2026-03-18' });
  await see(page, 'Not drawn yet: keep this ticket');
  await checkTyped(page, TICKET);
  await tap(page, 'Check another');
  await tap(page, 'Don’t save');
  assert.equal(await numberField(page).inputValue(), '');
  await button(page, 'Station, Cần Thơ').waitFor();
});

test('editing a saved ticket checks it again', async (t) => {
  const world = await startWorld(t);
  await world.publish(CAN_THO);
  const { page } = await world.openApp('/check');
  await saveTyped(page, TICKET);
  await page.goto('/tickets');
  await tap(page, /123456/);
  await numberField(page).fill('987001');
  await tap(page, 'Save changes');
  await see(page, 'You won Special');
  await tap(page, 'Delete ticket');
  await see(page, 'No saved tickets');
});

test('sample results are labelled, and give a verdict only when asked', async (t) => {
  const { page } = await (await startWorld(t, { sample: true })).openApp('/');
  await see(page, 'Sample results, not a real draw');
  await openTab(page, 'Check');
  await checkTyped(page, TICKET);
  await tap(page, 'Try with sample results');
  await see(page, 'You won G8');
  await seeNo(page, 'Claim by');
});

test('Home rolls over at midnight, links to yesterday, and shares a table; only our server is contacted', async (t) => {
  const world = await startWorld(t, { time: '23:58' });
  await world.publish(CAN_THO);
  const { page, requests } = await world.openApp('/');
  await see(page, '987001');
  await world.advance(3 * 60_000);
  await see(page, 'Draws from 16:15');
  await tap(page, 'See yesterday’s results');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
  assert.equal(download.suggestedFilename(), `can-tho-${WEDNESDAY}.png`);
  const { channels } = await sharp(await download.path()).stats();
  assert.ok(channels[0].stdev > 10, 'the picture is not blank');

  for (const tab of ['Check', 'Tickets', 'Favourites']) await openTab(page, tab);
  const origins = requests
    .map((request) => request.url())
    .filter((url) => /^(http|ws)/.test(url))
    .map((url) => new URL(url).origin);
  assert.deepEqual([...new Set(origins)], [world.url]);

  const ad = await page.getByTestId('ad-slot').boundingBox();
  const bar = await page.getByRole('tablist').boundingBox();
  assert.deepEqual([ad.height, bar.y - ad.y - ad.height], [50, 12]);
});

test('before the draw, Results leads to yesterday’s tables, and their sheet rests on the bottom edge', async (t) => {
  const world = await startWorld(t, { date: '2026-03-12', time: '09:00' });
  await world.publish(CAN_THO);
  const { page } = await world.openApp('/draws', { reducedMotion: 'reduce' });
  await tap(page, 'See yesterday’s results');
  await see(page, '987001');
  await button(page, 'Send to us').first().click();
  await page.waitForFunction(
    (send) => Math.abs(window.innerHeight - send.getBoundingClientRect().bottom - 16) < 2,
    await button(page, 'Send').elementHandle(),
  );
});

test('a half-read photo says which fields are missing, and enlarges past the screen', async (t) => {
  const reading = { number: '123456', stationId: null, drawDate: null, region: 'S', confidence: 0.3 };
  const reader = { read: async () => ({ ...reading, doubtful: ['number'] }) };
  const { page } = await (await startWorld(t, { reader })).openApp('/check');
  await pickPhoto(page, await renderTicket(TICKET));
  await see(page, 'Check this against your ticket');
  assert.equal(await page.getByText('Not read from the photo').count(), 2);
  await tap(page, 'Enlarge the photo');
  await see(page, 'Slide sideways');
  const photo = await page.getByRole('dialog').getByRole('img').first().boundingBox();
  assert.ok(photo.width > page.viewportSize().width);
});
