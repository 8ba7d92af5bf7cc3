import { screen, within } from '@testing-library/react-native';

import {
  calculateExample,
  enterText,
  fillFields,
  getInput,
  openCalculator,
  pressButton,
  renderApp,
  selectOption,
} from '../renderApp';

const CALCULATOR_NAME = 'Power-factor correction';

const getHeadline = () => within(screen.getByTestId('headline-card'));

/** Opens the calculator with 500 kW at 0.78; the target is the default 0.95. */
async function openWithLoad() {
  await renderApp();
  await openCalculator(CALCULATOR_NAME);
  await fillFields({ 'Active power': '500', 'Present PF': '0.78' });
}

test('check 3: a power factor of 1.2 gives an inline error and no result', async () => {
  await openWithLoad();
  await enterText('Present PF', '1.2');
  await pressButton('Calculate');
  expect(screen.getByRole('alert')).toHaveTextContent(/Power factor must be above 0 and at most 1/);
  expect(screen.queryByTestId('headline-card')).toBeNull();
});

test('kW and the present power factor are enough for an answer', async () => {
  await openWithLoad();
  await pressButton('Calculate');
  expect(getHeadline().getByText('236.8 kvar')).toBeOnTheScreen();
});

test('a load above the target gets a message in place of negative kvar', async () => {
  await openWithLoad();
  await enterText('Present PF', '0.97');
  await pressButton('Calculate');
  expect(screen.getByRole('alert')).toHaveTextContent(/0\.97 already meets this target/);
  expect(screen.queryByTestId('headline-card')).toBeNull();
});

test('a utility bill gives the compensation', async () => {
  await openWithLoad();
  await selectOption('Utility bill');
  await fillFields({
    'Active energy': '300000',
    'Reactive energy': '400000',
    'Operating hours': '600',
    'Target PF': '0.98',
  });
  await pressButton('Calculate');
  expect(getHeadline().getByText('565.1 kvar')).toBeOnTheScreen();
});

test('a measured load opens the supply section, which cannot be removed', async () => {
  await openWithLoad();
  await selectOption('V, A and PF');
  expect(getInput('Voltage')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove Supply' })).toBeNull();
});

test('adding the supply gives the capacitance', async () => {
  await openWithLoad();
  await pressButton('Add Supply');
  await selectOption('Three-phase');
  await selectOption('480 V');
  await selectOption('60 Hz');
  await pressButton('Calculate');
  expect(screen.getByText('908.7 µF')).toBeOnTheScreen();
});

test('adding a bank gives its stages', async () => {
  await openWithLoad();
  await pressButton('Add Capacitor bank');
  await enterText('Stage size', '50');
  await pressButton('Calculate');
  expect(getHeadline().getByText('5 × 50 kvar')).toBeOnTheScreen();
});

test('adding the transformer checks for resonance', async () => {
  await openWithLoad();
  await pressButton('Add Transformer and harmonics');
  await fillFields({ 'Transformer rating': '630', 'Transformer impedance': '5.5' });
  await pressButton('Calculate');
  expect(screen.getByText('Resonance near the 7th')).toBeOnTheScreen();
});

test('adding a tariff gives the payback', async () => {
  await openWithLoad();
  await pressButton('Add Savings');
  await pressButton(/^Billing method/);
  await selectOption(/^kVA demand/);
  await fillFields({ 'Monthly rate per kVA': '12', 'Installed cost': '15000' });
  await pressButton('Calculate');
  expect(getHeadline().getByText('10.9 months')).toBeOnTheScreen();
});

test('removing a section removes its results', async () => {
  await renderApp();
  await calculateExample(CALCULATOR_NAME);
  expect(screen.getByText('Bank, stage by stage')).toBeOnTheScreen();
  await pressButton(/^Capacitor bank/);
  await pressButton('Remove Capacitor bank');
  await pressButton('Calculate');
  expect(screen.queryByText('Bank, stage by stage')).toBeNull();
});

test('changing the tariff empties the rate, whose unit has changed', async () => {
  await renderApp();
  await calculateExample('Power-factor correction');
  await pressButton(/^Savings,/);
  await pressButton('Billing method: kVA demand');
  await selectOption(/^Adjusted kW demand/);
  expect(getInput('Monthly rate per kW')).toHaveDisplayValue('');
});
