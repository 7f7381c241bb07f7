// The exported web app.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import etag from '@fastify/etag';
import staticFiles from '@fastify/static';
import createError from 'http-errors';

export const DEFAULT_WEB_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));
export const WEB_APP_MISSING = 'The web app is not built: run "npm run build" in the source folder';

const APP_LINKS = ['/', '/draws', '/check', '/tickets', '/tickets/:id', '/favourites', '/settings'];
const HASHED_FILE = /^(_expo|assets)[\\/]/;

// Fetches are left open because EXPO_PUBLIC_API_URL may name another server.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  'connect-src * blob: data:',
  "frame-ancestors 'none'",
].join('; ');

/** npm gives every packed file the same date, so validators made of date and size would outlive an upgrade. */
export const WITHOUT_FILE_VALIDATORS = {
  etag: false,
  lastModified: false,
  cacheControl: false,
  acceptRanges: false,
};

export const hasWebApp = (webDir) => existsSync(join(webDir, 'index.html'));

export default async function webRoutes(server, { webDir }) {
  const root = resolve(webDir);
  await server.register(etag, { weak: true });
  await server.register(staticFiles, {
    root,
    ...WITHOUT_FILE_VALIDATORS,
    index: false,
    dotfiles: 'ignore',
    suppressWarning: true,
    setHeaders(response, path) {
      const isHashed = HASHED_FILE.test(relative(root, path));
      response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  server.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'content-security-policy': CONTENT_SECURITY_POLICY,
      'x-content-type-options': 'nosniff',
    });
  });

  async function sendApp(request, reply) {
    if (!hasWebApp(root)) throw createError(404, WEB_APP_MISSING);
    // A link can hold a ticket's number, which a Referer would carry into proxies' logs.
    reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', 'referrer-policy': 'no-referrer' });
    return readFile(join(root, 'index.html'));
  }
  for (const link of APP_LINKS) server.get(link, { schema: { hide: true } }, sendApp);
}
