import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import axe from 'axe-core';
import { numbersOf, vietnamInstant } from '../rules/index.js';
import { draw, firstTiers, vietlottDraw, WEDNESDAY } from '../server/test/support/draws.js';
import { stoppedClock, testServer, TOKEN, whenDone } from '../server/test/support/setup.js';
import { launchBrowser } from './support/browser.js';

const CAN_THO = draw('can-tho', WEDNESDAY, { G7: ['047'], DB: ['035712'] });

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

async function signIn(page, token) {
  await page.getByLabel('Operator token').fill(token);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function openDesk(t, { time = '21:00', published = [], token = TOKEN, viewport } = {}) {
  const backend = await testServer(t, { clock: stoppedClock(vietnamInstant(WEDNESDAY, time)) });
  await backend.store.publishResults(published);
  const address = await backend.server.listen({ port: 0, host: '127.0.0.1' });
  const context = await browser.newContext({ viewport, timezoneId: 'America/Los_Angeles' });
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error));
  whenDone(t, async () => {
    await context.close();
    assert.deepEqual(crashes, []);
  });
  await page.goto(`${address}/desk`);
  await signIn(page, token);
  const card = (name) => page.getByRole('region', { name });
  return { ...backend, page, context, card, dialog: page.getByRole('dialog') };
}

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const field = (scope, name) => scope.getByLabel(name, { exact: true });
const sees = (scope, text) => scope.getByText(text).first().waitFor();

const asText = ({ prizes }) =>
  prizes.map(({ tier, numbers }) => `${tier === 'DB' ? 'ĐB' : tier[1]}: ${numbers.join(' - ')}`).join('\n');

async function paste(card, text) {
  await card.getByText('Paste as text').click();
  await card.getByLabel('Pasted text').fill(text);
  await press(card, 'Fill in');
}

async function fillIn(card, result) {
  await paste(card, asText(result));
  await sees(card, 'not yet published');
}

async function readBack(dialog, result, agree = 'Publish as complete') {
  await dialog.getByLabel('Type the Special again').fill(numbersOf(result.prizes, 'DB')[0]);
  await press(dialog, agree);
}

async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  assert.deepEqual(
    violations.map(({ id, nodes }) => [id, nodes[0].html]),
    [],
  );
}

test('a wrong token shows nothing, and the right one signs in until signing out', async (t) => {
  const { page, card } = await openDesk(t, { token: 'mật khẩu sai' });
  await sees(page, 'The token is missing or wrong');
  assert.equal(await card('Cần Thơ').count(), 0);
  await assertAccessible(page);

  await signIn(page, TOKEN);
  await card('Cần Thơ').waitFor();
  await press(page, 'Sign out');
  await page.reload();
  await page.getByLabel('Operator token').waitFor();
});

test("overdue draws come first, by Vietnam's time, and any date can be opened", async (t) => {
  const { page, card } = await openDesk(t, { time: '17:20', published: [draw('dong-nai'), CAN_THO] });
  await card('Cần Thơ').waitFor();
  assert.deepEqual(
    await page
      .locator('#cards header')
      .evaluateAll((headers) =>
        headers.map((header) => [...header.children].map((child) => child.textContent).join(': ')),
      ),
    [
      'Sóc Trăng: Overdue',
      'Đà Nẵng: Drawing now',
      'Khánh Hòa: Drawing now',
      'Bắc Ninh: Draws from 18:15',
      'Mega 6/45: Draws from 18:00',
      'Đồng Nai: Complete',
      'Cần Thơ: Complete',
    ],
  );
  await assertAccessible(page);

  await page.getByText('overdue in the last 30 days').click();
  await press(page, '10/03/2026 (6)');
  await sees(card('Bến Tre'), 'Tuesday 10/03/2026');
  await page.getByLabel('Draw date').fill('2025-12-28');
  await sees(card('Đà Lạt'), 'Sunday 28/12/2025');
});

test('numbers typed as they are drawn go live, and the Special completes them only when typed twice', async (t) => {
  const { page, card, dialog, store } = await openDesk(t, { time: '16:20' });
  const canTho = card('Cần Thơ');
  const numbers = CAN_THO.prizes.flatMap((prize) => prize.numbers);
  await field(canTho, 'G8').focus();
  for (const [index, number] of numbers.entries()) {
    await page.keyboard.type(`${number}\n`);
    if (index < 17) await sees(canTho, `Live: ${index + 1} of 18`);
  }

  await sees(dialog, 'Cần Thơ · Wednesday 11/03/2026');
  assert.doesNotMatch(await dialog.innerText(), /035712/);
  await assertAccessible(page);
  await dialog.getByLabel('Type the Special again').fill('035721');
  await press(dialog, 'Publish as complete');
  await sees(dialog, 'differs from the Special');
  assert.deepEqual((await store.getResult('can-tho', WEDNESDAY)).prizes, firstTiers(CAN_THO, 8).prizes);

  await readBack(dialog, CAN_THO);
  await sees(canTho, 'Published as complete.');
  const { status, prizes } = await store.getResult('can-tho', WEDNESDAY);
  assert.deepEqual({ status, prizes }, { status: 'complete', prizes: CAN_THO.prizes });
});

test('on a phone, a completed draw stays in view, and no other card takes its place', async (t) => {
  const { page, card, dialog } = await openDesk(t, { viewport: { width: 390, height: 844 } });
  const names = () => page.locator('#cards h2').allTextContents();
  await fillIn(card('Cần Thơ'), CAN_THO);
  const order = await names();
  const overdue = parseInt(await page.getByText('draws overdue').textContent());
  await field(card('Cần Thơ'), 'Special').press('Enter');
  await page.mouse.move(0, 0);
  await dialog.getByLabel('Type the Special again').fill('035712');
  await page.keyboard.press('Enter');
  await sees(card('Cần Thơ'), 'Published as complete.');
  await sees(page, `${overdue - 1} draws overdue`);
  assert.deepEqual(await names(), order);
  const { y, height } = await card('Cần Thơ').getByRole('status').boundingBox();
  assert.ok(y >= 0 && y + height <= 844, `the outcome is at ${y}`);
});

test('a short or long number is neither padded nor cut, and an early Special is held back', async (t) => {
  const { card, store } = await openDesk(t);
  const canTho = card('Cần Thơ');
  for (const slip of ['47', '0477']) {
    await field(canTho, 'G7').fill(slip);
    await press(canTho, 'Publish');
    await sees(canTho, 'G7 needs 3 digits');
    assert.equal(await field(canTho, 'G7').inputValue(), slip);
  }
  assert.equal(await store.getResult('can-tho', WEDNESDAY), null);

  await field(canTho, 'G7').fill('047');
  await field(canTho, 'Special').fill('035712');
  await press(canTho, 'Publish');
  await sees(canTho, 'The Special waits');
  assert.deepEqual((await store.getResult('can-tho', WEDNESDAY)).prizes, [{ tier: 'G7', numbers: ['047'] }]);
});

test('pasted text fills a Northern draw with its codes, and is refused for another station', async (t) => {
  const { card, dialog, store } = await openDesk(t);
  await paste(card('Đồng Nai'), `Xổ số Cần Thơ\n${asText(CAN_THO)}`);
  await sees(card('Đồng Nai'), 'The text names Cần Thơ, and this is Đồng Nai');

  const north = draw('bac-ninh');
  await paste(card('Bắc Ninh'), `XSMB 11/03/2026\nMã ĐB: 10CS - 4cs\n${asText(north)}`);
  await sees(card('Bắc Ninh'), 'Filled in 27 numbers');
  await press(card('Bắc Ninh'), 'Publish');
  await readBack(dialog, north);
  await sees(card('Bắc Ninh'), 'Published as complete.');
  const { prizes, specialCodes } = await store.getResult('bac-ninh', WEDNESDAY);
  assert.deepEqual({ prizes, specialCodes }, { prizes: north.prizes, specialCodes: ['10CS', '4CS'] });
});

test("another station's numbers are refused, and stay in the form", async (t) => {
  const { card, dialog, store } = await openDesk(t, { published: [CAN_THO] });
  await fillIn(card('Sóc Trăng'), CAN_THO);
  await press(card('Sóc Trăng'), 'Publish');
  await readBack(dialog, CAN_THO);
  await sees(card('Sóc Trăng'), 'Every number equals Cần Thơ');
  assert.equal(await field(card('Sóc Trăng'), 'G7').inputValue(), '047');
  assert.equal(await store.getResult('soc-trang', WEDNESDAY), null);
});

test('a correction shows what changes, a withdrawal asks first, and both keep the earlier version', async (t) => {
  const { card, dialog, store } = await openDesk(t, { published: [CAN_THO] });
  const canTho = card('Cần Thơ');
  await press(canTho, 'Correct');
  await field(canTho, 'G7').fill('074');
  await press(canTho, 'Publish');
  await sees(dialog, 'was 047');
  await readBack(dialog, CAN_THO, 'Publish correction');
  await sees(canTho, 'Corrected.');
  assert.deepEqual(numbersOf((await store.getResult('can-tho', WEDNESDAY)).prizes, 'G7'), ['074']);

  await press(canTho, 'Withdraw');
  await press(dialog, 'Go back');
  assert.equal((await store.getResult('can-tho', WEDNESDAY)).status, 'complete');
  await press(canTho, 'Withdraw');
  await press(dialog, 'Withdraw');
  await sees(canTho, 'Withdrawn.');
  assert.equal((await store.getResult('can-tho', WEDNESDAY)).status, 'pending');
  assert.equal(await field(canTho, 'G7').inputValue(), '');

  await canTho.getByText('Earlier versions').click();
  await sees(canTho, '074');
  await sees(canTho, '047');
});

test("a second operator's result is not overwritten unseen", async (t) => {
  const { card, dialog, store } = await openDesk(t);
  const canTho = card('Cần Thơ');
  await fillIn(canTho, CAN_THO);
  await press(canTho, 'Publish');
  await dialog.waitFor();
  await store.publishResults([draw('can-tho', WEDNESDAY, { G7: ['999'], DB: ['035712'] })]);
  await readBack(dialog, CAN_THO);
  await sees(canTho, 'Someone has just published this draw');
  await press(canTho, 'Publish');
  await sees(dialog, 'was 999');
});

test('typed numbers survive a lost connection and a change of date', async (t) => {
  const { page, context, card, store } = await openDesk(t);
  await field(card('Cần Thơ'), 'G8').fill('07');
  await context.setOffline(true);
  await press(card('Cần Thơ'), 'Publish');
  await sees(card('Cần Thơ'), 'The server did not answer');
  await context.setOffline(false);

  await page.getByLabel('Draw date').fill('2026-03-10');
  await card('Bến Tre').waitFor();
  await press(page, 'Today');
  await press(card('Cần Thơ'), 'Publish');
  await sees(card('Cần Thơ'), 'Live: 1 of 18');
  assert.deepEqual((await store.getResult('can-tho', WEDNESDAY)).prizes, [{ tier: 'G8', numbers: ['07'] }]);
});

test('a Vietlott draw is published, corrected and withdrawn', async (t) => {
  const { page, card, dialog, store } = await openDesk(t);
  const expected = vietlottDraw('POWER655', '2026-03-10');
  await page.getByLabel('Draw date').fill(expected.date);
  const power = card('Power 6/55');
  const entries = [
    `0${expected.drawNo}`,
    ...expected.numbers,
    expected.bonus,
    expected.jackpot1.toLocaleString('vi-VN'),
    expected.jackpot2,
    ...expected.tiers.map(({ winners }) => winners),
  ];
  await field(power, 'Draw number').focus();
  for (const value of entries) await page.keyboard.type(`${value}\n`);
  await press(dialog, 'Publish as complete');
  await sees(power, 'Published as complete.');
  assert.deepEqual(await store.allVietlott(), [expected]);

  await press(power, 'Correct');
  await field(power, 'Jackpot 2 winners').fill('2');
  await press(power, 'Publish');
  await press(dialog, 'Publish correction');
  await sees(power, 'Corrected.');
  assert.deepEqual((await store.allVietlott())[0].tiers[1], {
    name: 'Jackpot 2',
    winners: 2,
    amount: expected.jackpot2 / 2,
  });

  await press(power, 'Withdraw');
  await press(dialog, 'Withdraw');
  await sees(power, 'Withdrawn.');
  assert.deepEqual(await store.allVietlott(), []);
});

test("an earlier Vietlott draw's number is refused, and that draw is kept", async (t) => {
  const { page, card, dialog, store } = await openDesk(t);
  const earlier = vietlottDraw('MEGA645', '2026-03-08');
  await store.publishVietlott([earlier]);
  await field(card('Mega 6/45'), 'Draw number').focus();
  await page.keyboard.type(`${[earlier.drawNo, 1, 2, 3, 4, 5, 6, 12e9, 0, 1, 2, 3].join('\n')}\n`);
  await press(dialog, 'Publish as complete');
  await sees(card('Mega 6/45'), 'Check the draw number');
  assert.deepEqual(await store.allVietlott(), [earlier]);
});

test('feedback is shown as text, a page at a time, and links to its draw', async (t) => {
  const { page, card, store } = await openDesk(t);
  const markup = '<img src="x" alt="sai"><b>Giải tám sai rồi</b>';
  for (const message of ['The oldest message', ...Array(49).fill('Kết quả đúng rồi'), markup]) {
    await store.feedback.add({
      id: randomUUID(),
      installId: randomUUID(),
      stationId: 'ben-tre',
      date: '2026-03-10',
      message,
    });
  }
  await page.getByRole('link', { name: 'Feedback' }).click();
  await sees(page, markup);
  assert.equal(await page.locator('#messages img, #messages b').count(), 0);
  await assertAccessible(page);

  await press(page, 'Show older');
  await sees(page, 'The oldest message');
  await page.getByRole('link', { name: 'Bến Tre · 10/03/2026' }).first().click();
  await card('Bến Tre').waitFor();
});

test('nothing overflows a phone 320 points wide', async (t) => {
  const { page, card } = await openDesk(t, { published: [CAN_THO], viewport: { width: 320, height: 568 } });
  await card('Cần Thơ').waitFor();
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), 320);
  await assertAccessible(page);
});
