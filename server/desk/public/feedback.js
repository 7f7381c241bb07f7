import { call } from './api.js';
import { byId, element, hint } from './dom.js';
import { dayFirst, timeInVietnam } from './format.js';

const PAGE_SIZE = 50;

let oldestShown;

const item = (names, { stationId, date, message, receivedAt }) =>
  element(
    'li',
    { className: 'card' },
    element('a', { href: `#draws/${date}` }, `${names[stationId]} · ${dayFirst(date)}`),
    element('p', { className: 'message' }, message),
    hint(`Received ${timeInVietnam(receivedAt)}`),
  );

/** Shows the newest messages, or adds the next page of `older` ones. */
export async function showFeedback({ older = false } = {}) {
  const [names, messages] = await Promise.all([
    call('GET', '/desk/names'),
    call('GET', `/feedback?limit=${PAGE_SIZE}${older ? `&before=${oldestShown}` : ''}`),
  ]);
  const list = byId('messages');
  if (!older) list.replaceChildren();
  list.append(...messages.map((message) => item(names, message)));
  oldestShown = messages.at(-1)?.position;
  byId('older').hidden = messages.length < PAGE_SIZE;
  byId('no-feedback').hidden = list.children.length > 0;
}
