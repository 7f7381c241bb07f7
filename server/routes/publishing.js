import createError from 'http-errors';
import * as schemas from './schemas.js';

const { described, listOf, nothing, object, text } = schemas;

const correction = { type: 'boolean', description: 'Must be true to change what is already complete' };
const resultParams = object({ stationId: schemas.stationId, date: schemas.date });
const vietlottParams = object({ game: schemas.game, drawNo: { type: 'string', pattern: '^[1-9]\\d{0,5}$' } });

const earlierVersions = (record) => ({
  200: described(
    'Newest first, each with the `change` that replaced it',
    listOf({ ...record, properties: { ...record.properties, replacedAt: schemas.instant, change: text } }),
  ),
});

/** The record that an outcome leaves published, or else its refusal as an error. */
function settle(outcome) {
  if (!outcome) throw createError(404, 'Nothing is published for this draw');
  const { change, code, reason, result } = outcome;
  if (change === 'refused') {
    const advice = code === 'needs-correction' ? '. To change it, send correction: true' : '';
    throw createError(code === 'invalid' ? 422 : 409, reason + advice, { code });
  }
  return result;
}

// A whole record may be sent as the body, but not to another draw's address.
function addressed(body, address) {
  for (const [field, value] of Object.entries(address)) {
    if (field in body && body[field] !== value)
      throw createError(422, `${field} in the body is not the one in the address`, { code: 'invalid' });
  }
  return { ...body, ...address };
}

export default async function publishingRoutes(server, { store }) {
  server.put(
    '/results/:stationId/:date',
    {
      schema: {
        summary: 'Publish every number drawn so far',
        params: resultParams,
        body: object({ prizes: schemas.prizes, specialCodes: listOf(text), correction }, [
          'specialCodes',
          'correction',
        ]),
        response: { 200: described('The result as published', schemas.drawResult) },
      },
    },
    async (request) => {
      const { status, updatedAt, correction, ...submission } = addressed(request.body, request.params);
      const [outcome] = await store.publishResults([submission], { correction });
      return settle(outcome);
    },
  );

  server.delete(
    '/results/:stationId/:date',
    {
      schema: {
        summary: 'Withdraw a result, keeping its history',
        params: resultParams,
        response: { 200: described('The result, now pending', schemas.drawResult) },
      },
    },
    async (request) => settle(await store.withdrawResult(request.params.stationId, request.params.date)),
  );

  server.get(
    '/results/:stationId/:date/history',
    {
      schema: {
        summary: "A result's earlier versions",
        params: resultParams,
        response: earlierVersions(schemas.drawResult),
      },
    },
    ({ params }) => store.resultHistory(params.stationId, params.date),
  );

  server.put(
    '/vietlott/:game/:drawNo',
    {
      schema: {
        summary: 'Publish a Vietlott draw',
        params: vietlottParams,
        body: object({ ...schemas.vietlottFields, correction }, ['bonus', 'jackpot2', 'correction']),
        response: { 200: described('The draw as published', schemas.vietlottDraw) },
      },
    },
    async (request) => {
      const { game, drawNo } = request.params;
      const { correction, ...submission } = addressed(request.body, { game, drawNo: Number(drawNo) });
      const [outcome] = await store.publishVietlott([submission], { correction });
      return settle(outcome);
    },
  );

  server.delete(
    '/vietlott/:game/:drawNo',
    {
      schema: {
        summary: 'Withdraw a Vietlott draw, keeping its history',
        params: vietlottParams,
        response: { 204: nothing('Withdrawn') },
      },
    },
    async (request, reply) => {
      settle(await store.withdrawVietlott(request.params.game, Number(request.params.drawNo)));
      return reply.code(204).send();
    },
  );

  server.get(
    '/vietlott/:game/:drawNo/history',
    {
      schema: {
        summary: "A Vietlott draw's earlier versions",
        params: vietlottParams,
        response: earlierVersions(schemas.vietlottDraw),
      },
    },
    ({ params }) => store.vietlottHistory(params.game, params.drawNo),
  );
}
