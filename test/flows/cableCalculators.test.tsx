import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { deleteCablePack, saveCablePack } from '@/storage/cablePackRepository';
import { prepareDatabase } from '@/storage/prepareDatabase';

import { createMetricConductor } from '../cableFixtures';
import { createTestServices, TEST_TIME } from '../createTestServices';
import {
  calculateExample,
  openCalculator,
  pressButton,
  relaunchApp,
  renderApp,
  selectOption,
} from '../renderApp';

async function renderAppWithPack(conductors) {
  const services = await createTestServices();
  const pack = { id: 'site-pack', name: 'Site data', sourceNote: '', conductors };
  prepareDatabase(services.database);
  saveCablePack(services.database, { ...pack, verification: 'unverified' }, TEST_TIME);
  return renderApp(services);
}

/** Compares the example's three conductors with a user's 50 mm² row, which is the largest. */
async function compareWithUserConductor() {
  const services = await renderAppWithPack([createMetricConductor(50, 0.45, 150)]);
  await openCalculator('EV feeder');
  await pressButton('Fill in an example');
  await pressButton(/^Conductors to compare/);
  await selectOption('Site data');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: /^50\smm²/ })));
  await pressButton('Done');
  await pressButton('Calculate');
  return services;
}

const getOptionRows = () => screen.getAllByTestId('conductor-option');
const listRowsWithText = (text) => getOptionRows().map((row) => !!within(row).queryByText(text));

test('each EV option shows its own status', async () => {
  await renderApp();
  await calculateExample('EV feeder');
  const [smallest, middle, largest] = getOptionRows();
  expect(smallest).toHaveTextContent(/6\sAWG Cu.*Fails ampacity.*−13\sA/);
  expect(middle).toHaveTextContent(/4\sAWG Cu.*Drop above 3\s%.*\+3\sA/);
  expect(largest).toHaveTextContent(/Smallest to pass.*2\sAWG Cu.*Within limits/);
});

test('each EV option shows its own data source', async () => {
  await compareWithUserConductor();
  expect(listRowsWithText('Example data')).toEqual([true, true, true, false]);
  expect(listRowsWithText('Unverified user data')).toEqual([false, false, false, true]);
});

test('a reopened comparison marks only the option whose pack was deleted', async () => {
  const services = await compareWithUserConductor();
  await pressButton('Save');
  const sheet = within(screen.getByLabelText('Save calculation'));
  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Save' })));
  await pressButton('Back');
  deleteCablePack(services.database, 'site-pack');
  await relaunchApp(services);
  await pressButton(/Last saved/);
  expect(listRowsWithText('Pack deleted')).toEqual([false, false, false, true]);
});

test('unfolding 5,000 screened rows mounts only the first of them', async () => {
  await renderAppWithPack(
    Array.from({ length: 5000 }, (_row, index) =>
      createMetricConductor(index + 1, 21 / (index + 1), index + 1),
    ),
  );
  await openCalculator('Cable sizing');
  await pressButton('Fill in an example');
  await pressButton(/^Cable pack/);
  await selectOption('Site data');
  await pressButton('Use 5,000 conductors');
  await pressButton('Calculate');
  await pressButton('Show all 5,000 conductors');
  const sheet = within(screen.getByLabelText('All conductors'));
  const rows = sheet.getAllByTestId('conductor-option');
  expect(rows[0]).toHaveTextContent(/^1\smm² Cu/);
  expect(rows.length).toBeLessThan(30);
});
