// The real server with a clock that tests move, and browser pages that share that clock.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vietnamInstant } from '../../rules/index.js';
import { createServer } from '../../server/createServer.js';
import { openStore } from '../../server/store/index.js';
import { WEDNESDAY } from '../../server/test/support/draws.js';
import { TOKEN } from '../../server/test/support/setup.js';

const PHONE = { width: 390, height: 844 };
const API = /^\/(results|vietlott|recognize|feedback|diagnostics|health)$/;

// Headless Chromium shows no notifications and no prompt, so the page gets a recorder that answers as told.
function recordNotifications(answer) {
  window.Notification = class {
    static get permission() {
      return localStorage.getItem('test:permission') ?? 'default';
    }
    static async requestPermission() {
      localStorage.setItem('test:permission', answer);
      return answer;
    }
    constructor(title, { body, tag }) {
      window.lastNotification = this;
      window.onNotification({ title, body, tag });
    }
    close() {}
  };
}

export async function startWorld(browser, { date = WEDNESDAY, time = '21:00', ...serverOptions } = {}) {
  let offset = vietnamInstant(date, time) - Date.now();
  const clock = { now: () => Date.now() + offset };
  const dataDir = await mkdtemp(join(tmpdir(), 'lottery-e2e-'));
  const store = await openStore({ dataDir, clock });
  const server = await createServer({ store, clock, operatorToken: TOKEN, ...serverOptions });
  const url = await server.listen({ port: 0, host: '127.0.0.1' });
  const contexts = [];
  const pageErrors = [];

  async function operator(method, path, payload) {
    const response = await server.inject({
      method,
      url: path,
      payload,
      headers: { authorization: `Bearer ${TOKEN}` },
    });
    assert.ok(response.statusCode < 300, response.body);
    return response;
  }

  async function openApp(
    path = '/',
    { firstLaunch = false, permission = 'granted', fakeClock = true, ...options } = {},
  ) {
    const context = await browser.newContext({
      baseURL: url,
      viewport: PHONE,
      hasTouch: true,
      locale: 'en-GB',
      // Far from Vietnam, where it is another day for much of ours.
      timezoneId: 'America/Los_Angeles',
      ...options,
    });
    contexts.push(context);
    const notifications = [];
    const requests = [];
    await context.exposeFunction('onNotification', (notification) => notifications.push(notification));
    await context.addInitScript(recordNotifications, permission);
    if (!firstLaunch) {
      await context.addInitScript(() =>
        localStorage.setItem(
          'pref:disclaimerSeen',
          '{"version":1,"record":{"id":"disclaimerSeen","value":true}}',
        ),
      );
    }
    if (fakeClock) await context.clock.install({ time: clock.now() });
    context.on('request', (request) => requests.push(request));
    const page = await context.newPage();
    page.setDefaultTimeout(20_000);
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(path);
    return { page, context, notifications, requests };
  }

  async function advance(ms) {
    offset += ms;
    await Promise.all(contexts.map((context) => context.clock.fastForward(Math.round(ms))));
  }

  return {
    url,
    clock,
    store,
    operator,
    openApp,
    advance,
    advanceTo: (time, day = date) => advance(vietnamInstant(day, time) - clock.now()),
    publish: ({ stationId, date, ...body }) => operator('PUT', `/results/${stationId}/${date}`, body),
    /** Cuts a page off from the API but not from the app's files, as on a phone, where those are installed. */
    cutApi: (context) =>
      context.route(
        ({ pathname }) => API.test(pathname),
        (route) => route.abort('internetdisconnected'),
      ),

    async close() {
      await Promise.all(contexts.map((context) => context.close()));
      await server.close();
      await store.close();
      await rm(dataDir, { recursive: true, force: true });
      assert.deepEqual(pageErrors, []);
    },
  };
}
