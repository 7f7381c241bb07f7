import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import createError from 'http-errors';
import { systemClock } from './clock.js';
import deskPage from './desk/page.js';
import { drainOnClose } from './drain.js';
import { errorHandler, schemaErrorFormatter } from './errors.js';
import { packageInfo } from './packageInfo.js';
import feedRoutes from './routes/feed.js';
import { inboxRoutes } from './routes/inbox.js';
import operatorRoutes from './routes/operator.js';
import webRoutes, { DEFAULT_WEB_DIR } from './routes/web.js';

const BODY_LIMIT = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

const OPENAPI = {
  info: { title: 'Lottery Results Scanner', version: packageInfo.version },
  components: { securitySchemes: { operator: { type: 'http', scheme: 'bearer' } } },
};

/** The server, not yet listening. It logs only failures, and only if given a `logger` such as `console`. */
export async function createServer({
  store,
  reader,
  clock = systemClock,
  sample = false,
  operatorToken,
  webDir = DEFAULT_WEB_DIR,
  recognizePerMinute = 120,
  trustProxy = false,
  logger,
}) {
  const server = Fastify({
    trustProxy,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
    // A number sent as 56 rather than "56" may have lost its zeros, so types are never converted.
    ajv: { customOptions: { coerceTypes: false } },
    schemaErrorFormatter,
  });
  drainOnClose(server);
  server.setErrorHandler(errorHandler(logger));
  server.setNotFoundHandler(async () => {
    throw createError(404, 'There is nothing at this address');
  });

  await server.register(cors, { exposedHeaders: 'Date, ETag, Retry-After', maxAge: 7200 });
  await server.register(rateLimit, { global: false, timeWindow: '1 minute', cache: 50_000 });
  await server.register(swagger, { openapi: OPENAPI });

  await server.register(feedRoutes, { store, clock, sample });
  await server.register(inboxRoutes, { store });
  if (reader)
    await server.register(import('./routes/recognize.js'), { reader, perMinute: recognizePerMinute });

  // The feed compresses each answer once, so only these are compressed as they are sent.
  await server.register(async (compressed) => {
    await compressed.register(compress, { globalDecompression: false });
    await compressed.register(operatorRoutes, { store, clock, operatorToken });
    await compressed.register(deskPage);
    await compressed.register(webRoutes, { webDir });
    compressed.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
  });
  return server;
}
