import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
  });
