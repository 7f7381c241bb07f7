import createError from 'http-errors';
import { VIETLOTT_GAMES, vietnamDate } from '../../rules/index.js';
import { createFeed } from '../feed/index.js';
import { createSender } from '../feed/sending.js';
import * as schemas from './schemas.js';

const { described, listOf, nothing, object, refusals } = schemas;

const NOT_MODIFIED = { 304: nothing('The same as the ETag in If-None-Match') };

const orEmpty = (schema) => ({ anyOf: [schema, { type: 'string', maxLength: 0 }] });

export default async function feedRoutes(server, { store, clock, sample }) {
  const feed = createFeed({ store, clock, sample });
  const { httpDate, send, answerRepeatsOn } = createSender({ store, clock });
  answerRepeatsOn(server.server);

  server.get(
    '/results',
    {
      schema: {
        summary: "A region's results for a day",
        querystring: object({ region: schemas.region, date: schemas.date }),
        response: {
          200: described('One for each station scheduled that day', listOf(schemas.drawResult)),
          ...NOT_MODIFIED,
          ...refusals,
        },
      },
    },
    async ({ query }, reply) => send(reply, await feed.results(query.region, query.date), { repeat: true }),
  );

  server.get(
    '/vietlott',
    {
      schema: {
        summary: 'The latest Vietlott draws on or before a date',
        querystring: object({ game: orEmpty(schemas.game), date: orEmpty(schemas.date) }, ['game', 'date']),
        response: {
          200: described('At most one for each game', listOf(schemas.vietlottDraw)),
          ...NOT_MODIFIED,
          ...refusals,
        },
      },
    },
    async (request, reply) => {
      const { game, date } = request.query;
      const games = game ? [game] : Object.keys(VIETLOTT_GAMES);
      send(reply, await feed.vietlott(games, date || vietnamDate(clock.now())));
    },
  );

  server.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server is ready',
        response: { 204: nothing("Date is the server's clock") },
      },
    },
    async (request, reply) => {
      await store.revision().catch((cause) => {
        throw createError(503, 'The database is not answering', { cause });
      });
      return reply.code(204).headers({ 'cache-control': 'no-store', date: httpDate() }).send();
    },
  );
}
