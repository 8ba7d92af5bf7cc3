import { screen } from '@testing-library/react-native';

import { CALCULATORS } from '@/calculators/registry';
import { TRANSLATORS } from '@/i18n/translator';

import { createFileRow, createPackFile } from '../packFixtures';
import {
  calculateExample,
  enterText,
  pressButton,
  pressSheetButton,
  relaunchApp,
  renderApp,
  selectOption,
} from '../renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

function disableNetwork() {
  const networkApi = jest.fn(() => {
    throw new Error('Network is unavailable');
  });
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: networkApi, configurable: true });
  }
  return networkApi;
}

async function saveEveryCalculator() {
  for (const [index, { nameKey }] of CALCULATORS.entries()) {
    await calculateExample(TRANSLATORS.en(nameKey));
    await pressButton('Send to watch');
    await pressButton('Save');
    if (index === 0) {
      await pressButton('New project');
      await enterText('Project name', 'Depot');
    }
    await pressSheetButton('Save');
    await pressButton('Back');
  }
}

async function importAndExportPack(services) {
  const text = createPackFile([createFileRow()]);
  services.filePicker.pickTextFile.mockResolvedValue({ status: 'picked', text });
  await pressButton('Cable packs');
  await pressButton('Import JSON');
  await pressButton('Done');
  await pressButton('Export Site cables');
  await pressButton('Back');
}

async function searchAndExportProject() {
  await pressButton('Saved work');
  await enterText('Search saved work', 'Depot');
  await selectOption('Projects');
  await pressButton(/^Depot, 11 calculations/);
  await pressButton('Export all as one PDF');
  await screen.findByTestId('report-preview', {}, { timeout: 30_000 });
  await pressButton('Share');
  await pressButton('Print');
}

test('check 11: every feature works while every network API throws', async () => {
  const networkApi = disableNetwork();
  const services = await renderApp();

  await saveEveryCalculator();
  await importAndExportPack(services);
  await relaunchApp(services);
  await searchAndExportProject();

  expect(services.watchLink.send).toHaveBeenCalledTimes(CALCULATORS.length);
  expect(services.fileSharer.shareJsonFile).toHaveBeenCalledTimes(1);
  expect(services.reportPrinter.shareReport).toHaveBeenCalledTimes(1);
  expect(services.reportPrinter.printReport).toHaveBeenCalledTimes(1);
  expect(networkApi).not.toHaveBeenCalled();
});
