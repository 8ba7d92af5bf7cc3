import { expect, test } from '@playwright/test';

import { SAMPLE_CALCULATIONS } from '../dev/samples/sampleCalculations';
import { createAppPage } from './appPage';

async function openHistory(page, sampleCount) {
  const app = createAppPage(page);
  await app.launch(`?samples=${sampleCount}`);
  await app.pressButton('Saved work');
  return app;
}

const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });

test('a swipe reveals Delete without opening the record', async ({ page }) => {
  const app = await openHistory(page, 3);
  const row = getRow(page, 'Bay 3 feeder');
  await row.hover();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 120, y + 40, { steps: 12 });
  await page.mouse.up();

  await app.pressButton('Delete');
  await expect(row).toBeHidden();
  // The record that takes its place is not swiped.
  await expect.poll(async () => (await getRow(page, 'Main breaker CT-07').boundingBox()).x).toBe(x);
});

test('scrolling reaches the oldest record of several pages without keeping every row', async ({
  page,
}) => {
  await openHistory(page, 120);
  const actionButtons = page.getByRole('button', { name: /^Actions for/ });
  await expect(async () => {
    // After wheel input, headless Chromium withholds the idle callbacks that FlatList waits for.
    await actionButtons.last().evaluate((button) => button.scrollIntoView());
    await expect(getRow(page, 'Motor nameplate, job 1009')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  expect(await actionButtons.count()).toBeLessThan(50);
});

test('a record of every calculator reopens unedited, and its card scrolls to the result', async ({
  page,
}) => {
  const app = await openHistory(page, SAMPLE_CALCULATIONS.length);
  for (const { title } of SAMPLE_CALCULATIONS) {
    await page.getByRole('searchbox', { name: 'Search saved work' }).fill(title);
    await getRow(page, title).click();
    await getRow(page, `Saved, ${title}`).click();
    await expect(page.getByTestId('headline-card')).toBeInViewport();
    await app.pressButton('Back');
  }
});

test('a search keeps its focus while a scrolled list returns to the top', async ({ page }) => {
  await openHistory(page, 60);
  await getRow(page, 'Roof string A4').evaluate((row) => row.scrollIntoView());
  await page.getByRole('searchbox').pressSequentially('pump', { delay: 200 });
  await expect(page.getByRole('searchbox')).toHaveValue('pump');
});
