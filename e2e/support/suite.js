import { after, before } from 'node:test';
import { launchBrowser } from './browser.js';
import { startWorld } from './world.js';

/** Shares one browser among a file's tests, and gives a function that starts a world for one of them. */
export function worldsForTests() {
  let browser;
  before(async () => {
    browser = await launchBrowser();
  });
  after(() => browser.close());

  return async (t, options) => {
    const world = await startWorld(browser, options);
    t.after(() => world.close());
    return world;
  };
}
