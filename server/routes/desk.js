// Routes that only the desk's own page uses, so they are left out of the public description.
import createError from 'http-errors';
import { STATIONS, VIETLOTT_GAMES } from '../../rules/index.js';
import { deskDay } from '../desk/day.js';
import { readPastedText } from '../importers/pastedText.js';
import { date, object, stationId, text } from './schemas.js';

const NAMES = Object.fromEntries([
  ...STATIONS.map(({ id, name }) => [id, name]),
  ...Object.entries(VIETLOTT_GAMES).map(([game, { name }]) => [game, name]),
]);

export default async function deskRoutes(server, { store, clock }) {
  server.get('/desk/names', { schema: { hide: true } }, async () => NAMES);

  server.get('/desk/day', { schema: { hide: true, querystring: object({ date }, ['date']) } }, ({ query }) =>
    deskDay(store, query.date, clock.now()),
  );

  server.post(
    '/desk/paste',
    { schema: { hide: true, body: object({ stationId, date, text }) } },
    async ({ body }) => {
      const reading = readPastedText(body.text, body);
      if (reading.problem) throw createError(422, reading.problem);
      return reading;
    },
  );
}
