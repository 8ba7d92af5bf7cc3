import { expect, test } from '@playwright/test';

import { createAppPage } from './appPage';

test.use({ viewport: { width: 390, height: 664 } });

let app;

test.beforeEach(async ({ page }) => {
  app = createAppPage(page);
  await app.launch();
});

test('a result scrolls into view', async ({ page }) => {
  await app.calculateExample('power-factor-correction');
  await expect(page.getByTestId('headline-card')).toBeInViewport({ ratio: 1 });
});

test('Calculate opens a folded section and focuses its invalid field', async ({ page }) => {
  await app.calculateExample('power-factor-correction');
  await app.pressRow('Savings');
  await app.enterText('Installed cost', 'abc');
  await app.pressRow('Savings');
  await app.pressButton('Calculate');
  const input = page.getByRole('textbox', { name: 'Installed cost' });
  await expect(input).toBeFocused();
  await expect(input).toBeInViewport();
});

test('Next field moves the focus in form order', async ({ page }) => {
  await app.openCalculator('three-phase-power');
  await app.enterText('Current', '100');
  await app.pressButton('Next field');
  await expect(page.getByRole('textbox', { name: 'Power factor' })).toBeFocused();
});

test('Show more reveals the rest of a warning', async ({ page }) => {
  await app.calculateExample('ct-ratio');
  const warningText = page
    .getByText(app.t('instrumentTransformer.ct.ctOpenSecondary.body'))
    .first();
  const getHiddenHeight = () =>
    warningText.evaluate((text) => text.scrollHeight - text.clientHeight);
  expect(await getHiddenHeight()).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Show more' }).first().click();
  await expect.poll(getHiddenHeight).toBe(0);
});

test('Show more is absent where the text fits', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.calculateExample('three-phase-power');
  await app.selectOption('277 V');
  await app.pressButton('Calculate');
  const warning = page.getByText('277 V is usually line to neutral', { exact: true }).locator('..');
  await expect(warning).toBeVisible();
  await expect(warning.getByRole('button', { name: 'Show more' })).toHaveCount(0);
});

test('a reload reopens the same calculator with its inputs', async ({ page }) => {
  await app.openCalculator('power-factor-correction');
  await app.enterText('Active power', '437');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Active power' })).toHaveValue('437');
});

test('a toast stays above the footer', async ({ page }) => {
  const app = createAppPage(page);
  await app.launch();
  await app.calculateExample('three-phase-power');
  const toast = await page.getByRole('status').boundingBox();
  const calculateButton = await page.getByRole('button', { name: 'Calculate' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan(calculateButton.y);
});
