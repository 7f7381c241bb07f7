// Prepared answers go straight to Node's response, since there is nothing left for Fastify to serialise.
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';

// Phones always revalidate. A proxy may hold any answer, since any may be corrected, but only briefly.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=10, must-revalidate';
const ADDRESSES_KEPT = 2_000;

const acceptsGzip = (accepted = '') => negotiate(accepted, ['gzip']) === 'gzip';

/** The three forms in which an answer is sent. Headers are flat lists of names and values, as Node takes them. */
function formsOf({ body, gzipped, tag, revision }, earlierHeaders) {
  const shared = {
    ...earlierHeaders,
    'cache-control': CACHE_CONTROL,
    vary: 'accept-encoding',
    etag: `W/${tag}`,
  };
  const form = (status, headers, payload) => ({
    status,
    payload,
    headers: Object.entries({ ...shared, ...headers }).flat(),
  });
  const json = (payload, headers) =>
    form(
      200,
      {
        'content-type': 'application/json; charset=utf-8',
        'content-length': String(payload.length),
        ...headers,
      },
      payload,
    );
  return {
    tag,
    revision,
    unchanged: form(304),
    plain: json(body),
    gzip: json(gzipped, { 'content-encoding': 'gzip' }),
  };
}

function chooseForm(headers, forms) {
  if (headers['if-none-match']?.includes(forms.tag)) return forms.unchanged;
  return acceptsGzip(headers['accept-encoding']) ? forms.gzip : forms.plain;
}

export function createSender({ store, clock }) {
  const repeatable = new LRUCache({ max: ADDRESSES_KEPT });

  let stamp = {};
  function httpDate() {
    const second = Math.floor(clock.now() / 1000);
    if (stamp.second !== second) stamp = { second, text: new Date(second * 1000).toUTCString() };
    return stamp.text;
  }

  function write(request, response, forms) {
    const { status, headers, payload } = chooseForm(request.headers, forms);
    response.writeHead(status, [...headers, 'date', httpDate()]).end(payload);
  }

  /** Sends the feed's answer from a route. With `repeat`, its address gets the same until a draw changes. */
  function send(reply, answer, { repeat = false } = {}) {
    const forms = formsOf(answer, reply.hijack().getHeaders());
    if (repeat && answer.revision !== undefined) repeatable.set(reply.request.url, forms);
    write(reply.request.raw, reply.raw, forms);
  }

  /**
   * Answers repeatable addresses before Fastify sees them, since routing would cost a third of the time
   * in the 16:15 rush. Fastify's hooks do not run for those requests.
   */
  function answerRepeatsOn(httpServer) {
    const [route] = httpServer.listeners('request');
    httpServer.off('request', route).on('request', (request, response) => {
      const forms = request.method === 'GET' && repeatable.get(request.url);
      if (forms && store.isAtRevision(forms.revision)) write(request, response, forms);
      else route(request, response);
    });
  }

  return { httpDate, send, answerRepeatsOn };
}
