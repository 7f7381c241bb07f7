// What phones send in, and the operator's view of it.
import createError from 'http-errors';
import { FEEDBACK_LENGTH, isFeedbackMessage } from '../../rules/index.js';
import * as schemas from './schemas.js';

const { described, listOf, nothing, object, refusals } = schemas;

// A mobile carrier puts thousands of phones behind one address, so the rates are generous.
const FEEDBACK_LIMITS = { config: { rateLimit: { max: 60 } } };
const DIAGNOSTICS_LIMITS = { bodyLimit: 32 * 1024, config: { rateLimit: { max: 120 } } };

const uuid = { type: 'string', format: 'uuid' };
const shortText = (maxLength) => ({ type: 'string', maxLength });
const count = { type: 'integer', minimum: 0, maximum: 1e9 };
// Validation drops any field that such an object does not name.
const only = (...definition) => ({ ...object(...definition), additionalProperties: false });

const feedbackFields = {
  id: uuid,
  stationId: { type: 'string', enum: [...schemas.stationId.enum, ...schemas.game.enum] },
  date: schemas.date,
  message: described(`${FEEDBACK_LENGTH.min} to ${FEEDBACK_LENGTH.max} characters`, schemas.text),
  installId: uuid,
};

const diagnosticsFields = {
  installId: uuid,
  appVersion: shortText(40),
  platform: shortText(40),
  errors: listOf(only({ name: shortText(200), message: shortText(200), count }), { maxItems: 20 }),
  usage: { type: 'object', maxProperties: 50, propertyNames: shortText(64), additionalProperties: count },
};
const OPTIONAL_DIAGNOSTICS = ['platform', 'errors', 'usage'];

const STORED = { 204: nothing('Stored'), ...refusals };

// An error's message could quote a ticket.
const withoutTicketNumbers = (error) => ({ ...error, message: error.message.replace(/\d{5,}/g, '#') });

export async function inboxRoutes(server, { store }) {
  server.post(
    '/feedback',
    {
      ...FEEDBACK_LIMITS,
      schema: {
        summary: 'Send a message; the same id is stored once',
        body: only(feedbackFields),
        response: STORED,
      },
    },
    async ({ body }, reply) => {
      if (!isFeedbackMessage(body.message))
        throw createError(400, `message must be ${feedbackFields.message.description}`);
      await store.feedback.add({ ...body, id: body.id.toLowerCase(), message: body.message.trim() });
      return reply.code(204).send();
    },
  );

  server.post(
    '/diagnostics',
    {
      ...DIAGNOSTICS_LIMITS,
      schema: {
        summary: 'Report errors and usage counts',
        body: only(diagnosticsFields, OPTIONAL_DIAGNOSTICS),
        response: STORED,
      },
    },
    async ({ body }, reply) => {
      await store.diagnostics.add({
        usage: {},
        ...body,
        errors: body.errors?.map(withoutTicketNumbers) ?? [],
      });
      return reply.code(204).send();
    },
  );
}

export async function inboxReadingRoutes(server, { store }) {
  const querystring = object(
    {
      before: {
        type: 'string',
        pattern: '^\\d{1,15}$',
        description: 'The last `position` of the previous page',
      },
      limit: { type: 'string', pattern: '^([1-9]\\d{0,2}|1000)$', description: '1 to 1000', default: '100' },
    },
    ['before', 'limit'],
  );
  for (const [name, fields] of Object.entries({ feedback: feedbackFields, diagnostics: diagnosticsFields })) {
    const record = object({ ...fields, position: schemas.integer, receivedAt: schemas.instant }, [
      'platform',
    ]);
    server.get(
      `/${name}`,
      {
        schema: {
          summary: `Read ${name}`,
          querystring,
          response: { 200: described('Newest first', listOf(record)) },
        },
      },
      ({ query: { before, limit } }) =>
        store[name].list({ before: before && Number(before), limit: Number(limit) }),
    );
  }
}
