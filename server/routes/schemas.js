// JSON Schemas that the routes share. They validate requests and make up /openapi.json.
import { REGIONS, STATIONS, VIETLOTT_GAMES } from '../../rules/index.js';

export const object = (properties, optional = []) => ({
  type: 'object',
  properties,
  required: Object.keys(properties).filter((name) => !optional.includes(name)),
});
export const listOf = (items, limits) => ({ type: 'array', items, ...limits });
export const nullable = (schema) => ({ ...schema, nullable: true });
export const described = (description, schema) => ({ description, ...schema });
export const nothing = (description) => ({ description, type: 'null' });

export const text = { type: 'string' };
export const integer = { type: 'integer' };
export const date = { type: 'string', format: 'date', description: 'YYYY-MM-DD, in Vietnam time' };
export const instant = { type: 'string', format: 'date-time' };
export const region = { type: 'string', enum: REGIONS };
export const stationId = { type: 'string', enum: STATIONS.map(({ id }) => id) };
export const game = { type: 'string', enum: Object.keys(VIETLOTT_GAMES) };
export const prizes = listOf(object({ tier: text, numbers: listOf(text) }));

const sample = { type: 'boolean', description: 'Present, and true, on invented results' };

export const drawResult = object(
  {
    stationId,
    date,
    status: { type: 'string', enum: ['pending', 'live', 'complete'] },
    prizes,
    specialCodes: listOf(text),
    updatedAt: nullable(instant),
    sample,
  },
  ['specialCodes', 'sample'],
);

export const vietlottFields = {
  date,
  numbers: listOf(integer),
  bonus: nullable(integer),
  jackpot1: integer,
  jackpot2: nullable(integer),
  tiers: listOf(object({ name: text, winners: integer, amount: integer })),
};

export const vietlottDraw = object({ game, drawNo: integer, ...vietlottFields, sample }, ['sample']);

const error = object({ statusCode: integer, error: text, message: text, code: text }, ['code']);

export const refusals = { '4xx': described('Refused; `message` says why', error) };
