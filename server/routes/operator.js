// Everything registered here is behind the operator's token.
import { hash, timingSafeEqual } from 'node:crypto';
import createError from 'http-errors';
import deskRoutes from './desk.js';
import { inboxReadingRoutes } from './inbox.js';
import publishingRoutes from './publishing.js';
import { refusals } from './schemas.js';

const REQUESTS_PER_MINUTE = 6_000;
const WRONG_TOKENS_PER_MINUTE = 60;

// Digests have one length, so comparing them reveals nothing about the token's.
const digest = (token) => hash('sha256', token, 'buffer');

export default async function operatorRoutes(server, { store, clock, operatorToken }) {
  const wrongTokens = server.createRateLimit({ max: WRONG_TOKENS_PER_MINUTE });

  async function requireToken(request, reply) {
    reply.header('cache-control', 'no-store');
    if (!operatorToken) throw createError(403, "The operator's routes are off: OPERATOR_TOKEN is not set");
    const [, given = ''] = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const isRight = timingSafeEqual(digest(given), digest(operatorToken));
    // Past the limit the right token is refused too, or guessing could go on at full speed.
    const { isExceeded, ttlInSeconds } = await wrongTokens(request, { increment: !isRight });
    if (isExceeded) {
      throw createError(429, `Too many wrong tokens; retry in ${ttlInSeconds} s`, {
        headers: { 'retry-after': ttlInSeconds },
      });
    }
    if (!isRight)
      throw createError(401, 'The token is missing or wrong', { headers: { 'www-authenticate': 'Bearer' } });
  }

  server.addHook('onRequest', requireToken);
  server.addHook('onRequest', server.rateLimit({ max: REQUESTS_PER_MINUTE }));
  server.addHook('onRoute', (route) => {
    const response = { ...route.schema.response, ...refusals };
    route.schema = { ...route.schema, security: [{ operator: [] }], response };
  });

  await server.register(publishingRoutes, { store });
  await server.register(inboxReadingRoutes, { store });
  await server.register(deskRoutes, { store, clock });
}
