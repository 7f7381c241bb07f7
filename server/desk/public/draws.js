import { call } from './api.js';
import { createCard } from './card.js';
import { button, byId } from './dom.js';
import { counted, dayFirst } from './format.js';
import { createStationEditor } from './stationEditor.js';
import { createVietlottEditor } from './vietlottEditor.js';

const EDITORS = { station: createStationEditor, vietlott: createVietlottEditor };

// Cards outlive a change of date or a new sign-in, and so does whatever was typed in them.
const cards = new Map();
let latestRequest = 0;
let shownOverdue = null;

export const hasUnpublishedNumbers = () => [...cards.values()].some((card) => card.hasUnpublished());

function showOverdue(days) {
  if (JSON.stringify(days) === shownOverdue) return;
  shownOverdue = JSON.stringify(days);
  const notice = byId('overdue');
  const total = days.reduce((sum, { count }) => sum + count, 0);
  notice.hidden = total === 0;
  notice.querySelector('summary').textContent = `${counted(total, 'draw')} overdue in the last 30 days`;
  notice
    .querySelector('.actions')
    .replaceChildren(
      ...days.map(({ date, count }) =>
        button(`${dayFirst(date)} (${count})`, () => (location.hash = `draws/${date}`)),
      ),
    );
}

// An open day keeps its order: a card that slid into another's place could take that station's numbers.
function place(nodes) {
  const list = byId('cards');
  const isOpen = nodes.length === list.children.length && nodes.every((node) => node.parentNode === list);
  if (!isOpen) list.replaceChildren(...nodes);
}

/** Shows a date's draws, or today's. `refresh` is how a card asks for this again. */
export async function showDraws(date, refresh) {
  const request = ++latestRequest;
  const day = await call('GET', date ? `/desk/day?${new URLSearchParams({ date })}` : '/desk/day');
  if (request !== latestRequest) return;

  if (document.activeElement !== byId('date')) byId('date').value = day.date;
  byId('clock').textContent = `It is ${day.time} on ${dayFirst(day.today)} in Vietnam`;
  showOverdue(day.overdueDays);
  for (const draw of day.draws) {
    if (cards.has(draw.key)) cards.get(draw.key).update(draw);
    else cards.set(draw.key, createCard(draw, EDITORS[draw.kind], refresh));
  }
  place(day.draws.map(({ key }) => cards.get(key).node));
}
