import { expect, test } from '@playwright/test';

import { BROWSER_LOCALES, createAppPage } from './appPage';
import { getHiddenHeight, setFontScale, waitForStableDocument } from './pageLayout';
import { SCENES } from './scenes';

const PHONE = { width: 390, height: 844 };
/** Just under the largest texture that Chromium can capture. */
const MAXIMUM_HEIGHT = 16_000;
const SCENE_TIMEOUT_MS = 600_000;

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

/** The report's frame lays out in a process of its own, so it resizes later than the page. */
async function getHiddenFrameHeight(frame) {
  const frameElement = await frame.frameElement();
  const size = await frameElement.evaluate((element) => [
    element.clientWidth,
    element.clientHeight,
  ]);
  await expect.poll(() => frame.evaluate(() => [innerWidth, innerHeight])).toEqual(size);
  return frame.evaluate(() => document.documentElement.scrollHeight - innerHeight);
}

async function measureHiddenHeight(page) {
  const [reportFrame] = page.mainFrame().childFrames();
  const hiddenFrameHeight = reportFrame ? await getHiddenFrameHeight(reportFrame) : 0;
  await page.evaluate(waitForStableDocument);
  const hasOpenSheet = (await page.getByRole('dialog').count()) > 0;
  return Math.max(await page.evaluate(getHiddenHeight), hasOpenSheet ? 0 : hiddenFrameHeight);
}

/** Grows the window until nothing scrolls. A taller window makes a list mount more rows. */
async function fitWindowToContent(page) {
  const { width, height } = page.viewportSize();
  const fittedHeight = Math.min(height + (await measureHiddenHeight(page)), MAXIMUM_HEIGHT);
  if (fittedHeight === height) return;
  await page.setViewportSize({ width, height: fittedHeight });
  await fitWindowToContent(page);
}

async function captureVariant(page, path, { viewport, colorScheme, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(setFontScale, fontScale);
  await fitWindowToContent(page);
  await page.screenshot({ path });
  await page.evaluate(setFontScale, 1);
}

for (const [language, locale] of Object.entries(BROWSER_LOCALES)) {
  test.describe(language, () => {
    test.use({ locale, viewport: PHONE });

    for (const [sceneName, runScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page }) => {
        test.setTimeout(SCENE_TIMEOUT_MS);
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
