// Walks every screen. SCREENSHOTS=DIR also saves a picture of each.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import en from '../app/src/locales/en.js';
import vi from '../app/src/locales/vi.js';
import { draw, vietlottDraw, WEDNESDAY } from '../server/test/support/draws.js';
import { button, choose, openTab, see, tap } from './support/actions.js';
import { missingCharacters } from './support/fonts.js';
import { worldsForTests } from './support/suite.js';

const startWorld = worldsForTests();

const SETUPS = {
  'en-390': { words: en },
  'vi-390-dark': { words: vi, locale: 'vi-VN', colorScheme: 'dark' },
  'en-320': { words: en, viewport: { width: 320, height: 568 } },
  'vi-320': { words: vi, locale: 'vi-VN', viewport: { width: 320, height: 568 } },
  'en-320-large-text': { words: en, viewport: { width: 320, height: 568 }, textSize: '200%' },
};

function clippedTexts() {
  const texts = [...document.querySelectorAll('[dir="auto"]')].filter(
    (text) => !text.closest('[aria-hidden="true"]'),
  );
  const isClipped = (text) => {
    const { left, right } = text.getBoundingClientRect();
    return left < -1 || right > window.innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
  };
  return texts.filter(isClipped).map((text) => `clipped: ${text.textContent}`);
}

async function seriousFindings() {
  const { violations } = await window.axe.run();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(-90)} ${failureSummary.slice(0, 200)}`),
    );
}

for (const [name, { words, textSize = '100%', ...options }] of Object.entries(SETUPS)) {
  test(`no serious axe finding, clipped text or missing character: ${name}`, async (t) => {
    const world = await startWorld(t, { time: '17:20' });
    await world.publish(draw('can-tho', WEDNESDAY, { G8: ['56'], DB: ['123456'] }));
    await world.publish(draw('dong-nai'));
    const power = vietlottDraw('POWER655', '2026-03-10');
    await world.operator('PUT', `/vietlott/POWER655/${power.drawNo}`, power);
    const link = `/check?number=123456&station=can-tho&date=${WEDNESDAY}`;
    const { page } = await world.openApp(link, { firstLaunch: true, reducedMotion: 'reduce', ...options });
    await page.evaluate(axe.source);
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });

    const findings = [];
    async function inspect(screen, visibleWords) {
      await see(page, visibleWords);
      await page.evaluate(() => document.fonts.ready);
      // Lets a pressed control and a sheet come to rest.
      await page.waitForTimeout(300);
      const found = [
        ...(await page.evaluate(clippedTexts)),
        ...(await page.evaluate(seriousFindings)),
        ...(await missingCharacters(page)),
      ];
      findings.push(...found.map((finding) => `${screen}: ${finding}`));
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${screen}.png` });
    }

    await inspect('disclaimer', words.disclaimer.accept);
    await tap(page, words.disclaimer.accept);
    await inspect('form', words.form.date);
    await tap(page, words.check.submit);
    await inspect('verdict', words.check.save);
    await tap(page, words.check.save);
    await openTab(page, words.tabs.Tickets);
    await inspect('tickets', words.tickets.subtitle);
    await tap(page, /123456/);
    await inspect('ticket', words.tickets.deleteTicket);
    await openTab(page, words.tabs.Results);
    await inspect('results', words.results.share);
    await button(page, words.feedback.title).first().click();
    await inspect('feedback', words.feedback.label);
    await tap(page, words.common.close);
    await choose(page, 'Vietlott');
    await inspect('vietlott', 'Power 6/55');
    await openTab(page, words.tabs.Favourites);
    await tap(page, words.favourites.add);
    await page.getByRole('checkbox', { name: 'Cần Thơ' }).click();
    await inspect('stations', words.common.done);
    await tap(page, words.common.done);
    await inspect('favourites', '123456');
    await openTab(page, words.tabs.Home);
    await inspect('home', words.draw.drawing);
    await tap(page, words.settings.title);
    await inspect('settings', words.settings.language);
    assert.deepEqual(findings, []);
  });
}
