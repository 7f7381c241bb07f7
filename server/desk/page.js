// The desk's files. They hold no data: all of that comes through the operator's routes.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import staticFiles from '@fastify/static';
import { WITHOUT_FILE_VALIDATORS } from '../routes/web.js';

const PUBLIC_DIR = join(import.meta.dirname, 'public');
const FONT_DIR = dirname(createRequire(import.meta.url).resolve('@fontsource-variable/inter'));

const HEADERS = {
  'content-security-policy': "default-src 'self'; img-src data:; form-action 'none'; frame-ancestors 'none'",
  'cross-origin-opener-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-cache',
};

export default async function deskPage(server) {
  server.addHook('onRequest', async (request, reply) => {
    reply.headers(HEADERS);
  });
  await server.register(staticFiles, {
    root: PUBLIC_DIR,
    prefix: '/desk/files/',
    ...WITHOUT_FILE_VALIDATORS,
  });
  await server.register(staticFiles, {
    root: FONT_DIR,
    prefix: '/desk/font/',
    decorateReply: false,
    maxAge: '1d',
  });
  server.get('/desk', { schema: { hide: true } }, (request, reply) => reply.sendFile('index.html'));
}
