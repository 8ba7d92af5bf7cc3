import { expect, test } from '@playwright/test';

import { createAppPage } from './appPage';
import { SCENES } from './scenes';

test('the preview requests nothing from another host', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  for (const sceneName of ['packs', 'project']) {
    await SCENES[sceneName](createAppPage(page), () => undefined);
  }
  expect([...origins]).toEqual([baseURL]);
});
