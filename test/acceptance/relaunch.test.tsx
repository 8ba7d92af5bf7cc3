import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import {
  calculateExample,
  fillFields,
  getInput,
  openCalculator,
  pressButton,
  relaunchApp,
  renderApp,
} from '../renderApp';

const queryHeading = (name) => screen.queryByRole('heading', { name });

test('check 10: a force-quit on power-factor correction reopens it with its inputs', async () => {
  const services = await renderApp();
  await openCalculator('Power-factor correction');
  await fillFields({ 'Active power': '420', 'Present PF': '0.7', 'Target PF': '0.' });

  await relaunchApp(services);

  expect(queryHeading('Power-factor correction')).toBeOnTheScreen();
  expect(getInput('Active power')).toHaveDisplayValue('420');
  expect(getInput('Present PF')).toHaveDisplayValue('0.7');
  expect(getInput('Target PF')).toHaveDisplayValue('0.');
});

test('Back leads through the restored stack', async () => {
  const services = await renderApp();
  await calculateExample('Three-phase power');
  await pressButton('Export PDF');
  await relaunchApp(services);
  expect(await screen.findByTestId('report-preview')).toHaveTextContent(/74\.82/);

  await pressButton('Back');

  expect(queryHeading('Three-phase power')).toBeOnTheScreen();
});

test('a screen that was closed is not restored', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await pressButton('Back');
  await relaunchApp(services);
  expect(queryHeading('Kilovar')).toBeOnTheScreen();
});

test('navigation works when its state cannot be stored', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const services = await renderApp();
  services.database.execute('PRAGMA query_only = ON');
  await pressButton('Settings');
  expect(queryHeading('Settings')).toBeOnTheScreen();
  warnSpy.mockRestore();
});

describe('a screen that throws while rendering', () => {
  function ThrowingReportPreview() {
    throw new Error('Render failed');
  }

  let services;
  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    services = await renderApp(await createTestServices({ ReportPreview: ThrowingReportPreview }));
    await calculateExample('Three-phase power');
    await pressButton('Export PDF');
    await screen.findByText('This screen could not be shown');
  });
  afterEach(() => console.error.mockRestore());

  test('leads Home', async () => {
    await pressButton('Go to Home');
    expect(queryHeading('Kilovar')).toBeOnTheScreen();
  });

  test('is not restored', async () => {
    await relaunchApp(services);
    expect(queryHeading('Kilovar')).toBeOnTheScreen();
  });

  test('does not stop later screens from being restored', async () => {
    await pressButton('Go to Home');
    await pressButton('Settings');
    await relaunchApp(services);
    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});
