// Publishes a draw, reads a photo and checks it, with no socket at all. Prints what came back.
import { checkTicket } from '../../../rules/index.js';
import { createServer } from '../../createServer.js';
import { createReader } from '../../reader/index.js';
import { openStore } from '../../store/index.js';
import { draw, WEDNESDAY } from './draws.js';
import { renderTicket } from './renderTicket.js';
import { TOKEN } from './setup.js';

const store = await openStore({ dataDir: process.argv[2] });
const reader = await createReader({ workers: 1 });
const server = await createServer({ store, reader, operatorToken: TOKEN });

await server.inject({
  method: 'PUT',
  url: `/results/can-tho/${WEDNESDAY}`,
  headers: { authorization: `Bearer ${TOKEN}` },
  payload: draw('can-tho'),
});
const photo = new FormData();
photo.set(
  'image',
  new Blob([await renderTicket({ number: '123456', stationId: 'can-tho', drawDate: WEDNESDAY })]),
);
const reading = (await server.inject({ method: 'POST', url: '/recognize', payload: photo })).json();
const results = (await server.inject(`/results?region=${reading.region}&date=${reading.drawDate}`)).json();
const { total } = checkTicket(
  reading,
  results.find(({ stationId }) => stationId === reading.stationId),
);
const pages = await Promise.all(
  ['/desk', '/desk/font/wght.css', '/openapi.json'].map((url) => server.inject(url)),
);
console.log(
  JSON.stringify({ number: reading.number, total, pages: pages.map(({ statusCode }) => statusCode) }),
);

await server.close();
await reader.close();
await store.close();
