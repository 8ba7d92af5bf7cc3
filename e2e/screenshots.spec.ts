import { test } from '@playwright/test';

import { BROWSER_LOCALES, createAppPage } from './appPage';
import { getHiddenHeight, setFontScale, waitForFrames } from './pageLayout';
import { SCENES } from './scenes';

const PHONE = { width: 390, height: 844 };
const MAXIMUM_HEIGHT = 6000;

const VARIANTS = [
  ...[{ width: 320, height: 640 }, PHONE, { width: 820, height: 1180 }].flatMap((viewport) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  ),
  { name: '390-large-text', viewport: PHONE, colorScheme: 'light', fontScale: 2 },
];

/** Captures the whole of a scrolling screen by making the window as tall as its content. */
async function captureVariant(page, path, { viewport, colorScheme, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(waitForFrames);
  await page.evaluate(setFontScale, fontScale);
  await page.evaluate(waitForFrames);
  const height = Math.min(viewport.height + (await page.evaluate(getHiddenHeight)), MAXIMUM_HEIGHT);
  await page.setViewportSize({ width: viewport.width, height });
  await page.evaluate(waitForFrames);
  await page.screenshot({ path });
  await page.evaluate(setFontScale, 1);
}

for (const [language, locale] of Object.entries(BROWSER_LOCALES)) {
  test.describe(language, () => {
    test.use({ locale, viewport: PHONE });

    for (const [sceneName, runScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page }) => {
        test.slow();
        await runScene(createAppPage(page, language), async (stateName) => {
          for (const variant of VARIANTS) {
            const path = `screenshots/${language}/${variant.name}/${sceneName}.${stateName}.png`;
            await captureVariant(page, path, variant);
          }
          await page.setViewportSize(PHONE);
        });
      });
    }
  });
}
