import { negotiate } from '@fastify/accept-negotiator';
import createError from 'http-errors';
import { LRUCache } from 'lru-cache';
import { VIETLOTT_GAMES, vietnamDate } from '../../rules/index.js';
import { createFeed } from '../feed/index.js';
import * as schemas from './schemas.js';

const { described, listOf, nothing, object, refusals } = schemas;

// Phones always revalidate. A proxy may hold any answer, since any may be corrected, but only briefly.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=10, must-revalidate';
const ADDRESSES_KEPT = 2_000;
const NOT_MODIFIED = { 304: nothing('The same as the ETag in If-None-Match') };

const acceptsGzip = (accepted = '') => negotiate(accepted, ['gzip']) === 'gzip';

const orEmpty = (schema) => ({ anyOf: [schema, { type: 'string', maxLength: 0 }] });

export default async function feedRoutes(server, { store, clock, sample }) {
  const feed = createFeed({ store, clock, sample });

  let stamp = {};
  function httpDate() {
    const second = Math.floor(clock.now() / 1000);
    if (stamp.second !== second) stamp = { second, text: new Date(second * 1000).toUTCString() };
    return stamp.text;
  }

  // Written straight to Node's response: there is nothing left to serialise, and this is the 16:15 rush.
  function send(request, reply, { body, gzipped, tag }) {
    const headers = reply.hijack().getHeaders();
    headers['cache-control'] = CACHE_CONTROL;
    headers.vary = 'accept-encoding';
    headers.etag = `W/${tag}`;
    headers.date = httpDate();
    if (request.headers['if-none-match']?.includes(tag)) {
      reply.raw.writeHead(304, headers).end();
      return;
    }
    const payload = acceptsGzip(request.headers['accept-encoding']) ? gzipped : body;
    if (payload === gzipped) headers['content-encoding'] = 'gzip';
    headers['content-type'] = 'application/json; charset=utf-8';
    headers['content-length'] = payload.length;
    reply.raw.writeHead(200, headers).end(payload);
  }

  // An address seen before is answered ahead of validation, without waiting on anything.
  const answered = new LRUCache({ max: ADDRESSES_KEPT });
  function repeatAnswer(request, reply, next) {
    const answer = answered.get(request.url);
    if (answer && store.isAtRevision(answer.revision)) send(request, reply, answer);
    else next();
  }

  server.get(
    '/results',
    {
      onRequest: repeatAnswer,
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
    async (request, reply) => {
      const answer = await feed.results(request.query.region, request.query.date);
      if ('revision' in answer) answered.set(request.url, answer);
      send(request, reply, answer);
    },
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
      send(request, reply, await feed.vietlott(games, date || vietnamDate(clock.now())));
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
