import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { BROWSER_LOCALES, createAppPage } from './appPage';
import {
  listBrokenWords,
  listOverflowingTexts,
  listSmallTouchTargets,
  setFontScale,
  waitForFrames,
} from './pageLayout';
import { SCENES } from './scenes';

const NARROWEST_PHONE = { width: 320, height: 640 };
const TYPICAL_PHONE = { width: 390, height: 844 };

// Spanish has the longest texts.
test.use({ locale: BROWSER_LOCALES.es, viewport: NARROWEST_PHONE });

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The report's frame runs no scripts, axe included; report.spec.ts covers its content.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

async function getLargeTextFaults(page) {
  await page.evaluate(setFontScale, 2);
  const overflowingLargeTexts = await page.evaluate(listOverflowingTexts);
  // On the narrowest phone, a long word in 200 % text is wider than a whole line.
  await page.setViewportSize(TYPICAL_PHONE);
  await page.evaluate(waitForFrames);
  const brokenLargeWords = await page.evaluate(listBrokenWords);
  await page.setViewportSize(NARROWEST_PHONE);
  await page.evaluate(setFontScale, 1);
  return { overflowingLargeTexts, brokenLargeWords };
}

async function listLayoutFaults(page) {
  await page.evaluate(waitForFrames);
  const faults = {
    overflowingTexts: await page.evaluate(listOverflowingTexts),
    brokenWords: await page.evaluate(listBrokenWords),
    smallTouchTargets: await page.evaluate(listSmallTouchTargets),
    axeViolations: await listAxeViolations(page),
  };
  const largeTextFaults = await getLargeTextFaults(page);
  return Object.entries({ ...faults, ...largeTextFaults }).filter(([, items]) => items.length > 0);
}

for (const [sceneName, runScene] of Object.entries(SCENES)) {
  test(`${sceneName} has no layout, accessibility or console fault`, async ({ page }) => {
    const consoleErrors = [];
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    page.on('pageerror', (error) => consoleErrors.push(error.message));

    await runScene(createAppPage(page, 'es'), async (stateName) => {
      expect.soft(await listLayoutFaults(page), stateName).toEqual([]);
    });
    expect(consoleErrors).toEqual([]);
  });
}
