// How a failure is told to the client.
import createError from 'http-errors';

function expectation({ keyword, params, message }) {
  if (keyword === 'enum') return `must be one of ${params.allowedValues.join(', ')}`;
  return params.format === 'date' ? 'must be a date like 2026-12-31' : message;
}

/** Names the first thing in a request that does not fit its schema, and what would fit. */
export const schemaErrorFormatter = ([first], part) =>
  new Error(`${part}${first.instancePath} ${expectation(first)}`);

// An error with a status was meant for the client. Any other could describe the database, so it is only logged.
export const errorHandler = (logger) => (error, request, reply) => {
  const isUnexpected = !error.statusCode;
  // The route is logged and the address is not, since that can hold a ticket's number.
  if (isUnexpected || (error.statusCode >= 500 && error.cause))
    logger?.error(`${request.method} ${request.routeOptions.url} failed:`, error);
  reply.header('cache-control', 'no-store').send(isUnexpected ? createError(500) : error);
};
