import { expect, test } from '@playwright/test';

import { createAppPage } from './appPage';

const DANGER_COLOR = 'rgb(180, 35, 24)';

let app;

test.beforeEach(async ({ page }) => {
  app = createAppPage(page);
  await app.launch();
});

test('a warning that explains a failed check has the danger color', async ({ page }) => {
  await app.calculateExample('pv-string');
  await app.enterText(app.t('pvString.fields.moduleCount'), '24');
  await app.pressButton('Calculate');
  const title = app.t('pvString.warnings.coldVoltageExceeded.title', { limit: '600 V' });
  await expect(page.getByText(title, { exact: true })).toHaveCSS('color', DANGER_COLOR);
});

test('Show more reveals the assumptions after the first', async ({ page }) => {
  await app.calculateExample('three-phase-power');
  const bullets = page.getByText('•', { exact: true });
  await expect(bullets).toHaveCount(1);
  await app.pressButton('Show more');
  await expect(bullets).toHaveCount(2);
});
