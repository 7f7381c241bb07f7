// Signing in, and choosing the view from the address: #draws, #draws/2026-03-11 or #feedback.
import { session } from './api.js';
import { byId } from './dom.js';
import { hasUnpublishedNumbers, showDraws } from './draws.js';
import { showFeedback } from './feedback.js';

const REFRESH_MS = 15_000;

function currentView() {
  const [name, date] = location.hash.slice(1).split('/');
  if (!session.token()) return { name: 'sign-in' };
  return name === 'feedback' ? { name } : { name: 'draws', date };
}

function reveal() {
  const { name } = currentView();
  for (const id of ['sign-in', 'draws', 'feedback']) byId(id).hidden = id !== name;
  document.querySelector('nav').hidden = name === 'sign-in';
  for (const link of document.querySelectorAll('nav a'))
    link.ariaCurrent = link.hash === `#${name}` ? 'page' : null;
}

async function refresh(options) {
  const { name, date } = currentView();
  try {
    if (name === 'draws') await showDraws(date, refresh);
    if (name === 'feedback') await showFeedback(options);
    if (name !== 'sign-in') byId('trouble').textContent = '';
  } catch (error) {
    byId('trouble').textContent = error.message;
  }
  reveal();
}

byId('sign-in').onsubmit = (event) => {
  event.preventDefault();
  session.start(event.target.token.value.trim());
  event.target.reset();
  refresh();
};

byId('sign-out').onclick = () => {
  session.end();
  reveal();
};

byId('date').onchange = ({ target }) => {
  // While a year is being typed, the field passes through 0002, 0020 and 0202.
  if (target.value >= '1000') location.hash = `draws/${target.value}`;
};

byId('today').onclick = () => {
  location.hash = 'draws';
  refresh();
};

byId('older').onclick = () => refresh({ older: true });

addEventListener('hashchange', () => refresh());
addEventListener('beforeunload', (event) => {
  if (hasUnpublishedNumbers()) event.preventDefault();
});
setInterval(() => currentView().name === 'draws' && refresh(), REFRESH_MS);
refresh();
