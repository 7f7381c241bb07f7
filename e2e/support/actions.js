// What a user does and sees, by the words on the screen.
import { getStation } from '../../rules/index.js';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const tap = (page, name) => button(page, name).click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

// Tabs that are out of view stay in the document.
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const see = (page, words) => text(page, words).first().waitFor();
export const seeNo = (page, words) => text(page, words).first().waitFor({ state: 'hidden' });

export const numberField = (page) => page.getByRole('textbox', { name: 'Number' });

export async function fillTicket(page, { number, stationId, drawDate }) {
  await numberField(page).fill(number);
  await tap(page, /^Station/);
  await tap(page, getStation(stationId).name);
  await page.getByLabel('Draw date', { exact: true }).last().fill(drawDate);
}

export async function checkTyped(page, ticket) {
  await fillTicket(page, ticket);
  await tap(page, 'Check');
}

export async function saveTyped(page, ticket, label = 'Save ticket') {
  await checkTyped(page, ticket);
  await tap(page, label);
  await see(page, /^Saved$/);
}

/** `file` is a path or a JPEG's bytes. */
export async function pickPhoto(page, file, label = 'Photo library') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, label)]);
  await chooser.setFiles(
    Buffer.isBuffer(file) ? { name: 'ticket.jpg', mimeType: 'image/jpeg', buffer: file } : file,
  );
}

/** Drags a finger leftwards across an element. */
export async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: share ? [{ x: x + width * share, y: y + height / 2 }] : [],
    });
  await touch('touchStart', 0.9);
  for (let share = 0.85; share > 0.3; share -= 0.05) await touch('touchMove', share);
  await touch('touchEnd');
}
