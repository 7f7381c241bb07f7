import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import which from 'which';

/** The browser named by CHROMIUM, else one on PATH, else Playwright's own; undefined with none of them. */
export function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return [process.env.CHROMIUM, ...onPath, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );
}
