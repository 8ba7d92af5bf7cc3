import { act, fireEvent, screen, within } from '@testing-library/react-native';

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

const POWER_INPUTS = { 'Voltage, line to line': '480', Current: '100', 'Power factor': '0.9' };

const getHeadline = () => within(screen.getByTestId('headline-card'));
const focusInput = (label) => act(async () => fireEvent(getInput(label), 'focus'));

async function calculatePower(textsByLabel) {
  await renderApp();
  await openCalculator('Three-phase power');
  await fillFields(textsByLabel);
  await pressButton('Calculate');
}

async function pickOption(pickerLabel, optionName) {
  await pressButton(new RegExp(`^${pickerLabel}\\b`));
  await selectOption(optionName);
}

test('check 1: searching for "xfmr" lists the transformer first', async () => {
  await renderApp();
  await enterText('Search calculators', 'xfmr');
  const [firstRow] = screen.getAllByRole('button', { name: /, / });
  expect(firstRow).toHaveAccessibleName(/^Transformer,/);
});

test('check 2: 480 V, 100 A and PF 0.9 show 74.82 kW with a toast and the steps', async () => {
  await calculatePower(POWER_INPUTS);
  expect(getHeadline().getByText('74.82 kW')).toBeOnTheScreen();
  expect(screen.getByText('Calculated')).toBeOnTheScreen();
  expect(screen.getByText('√3 × 480 × 100 × 0.9 ÷ 1000')).toBeOnTheScreen();
  expect(screen.getByText('= 74.8246 kW')).toBeOnTheScreen();
});

test('check 3: PF 1.2 shows an inline error and no result', async () => {
  await calculatePower({ ...POWER_INPUTS, 'Power factor': '1.2' });
  expect(screen.getByText('Power factor must be above 0 and at most 1.')).toBeOnTheScreen();
  expect(screen.queryByTestId('headline-card')).toBeNull();
});

test('check 7: the CT warning is collapsed until Show more is pressed', async () => {
  await renderApp();
  await calculateExample('CT ratio');
  const getWarning = () => screen.getByText(/must never be open-circuited.*at one point\.$/);
  expect(getWarning()).toHaveProp('numberOfLines', 2);

  const [showMore] = screen.getAllByRole('button', { name: 'Show more' });
  await act(async () => fireEvent.press(showMore));
  expect(getWarning()).not.toHaveProp('numberOfLines');
});

test('the CT warning stays while the result is out of date', async () => {
  await renderApp();
  await calculateExample('CT ratio');
  await fillFields({ 'Primary current': '300' });
  expect(screen.getByText('Never open an energized CT secondary')).toBeOnTheScreen();
});

test('the ± key enters the negative values of a PV string', async () => {
  await renderApp();
  await openCalculator('PV string');
  await fillFields({
    'Module Voc': '49.5',
    'Module Imp': '10',
    'Modules in series': '11',
    'Voc coefficient': '0.28',
    'Lowest temperature': '4',
    'Inverter max. DC voltage': '600',
    'MPPT max. input current': '15',
  });
  for (const label of ['Voc coefficient', 'Lowest temperature']) {
    await focusInput(label);
    await pressButton('Change sign');
  }
  await pressButton('Calculate');
  // The test device is in the US, so the temperature is −4 °F, or −20 °C.
  expect(getHeadline().getByText('613.1 V')).toBeOnTheScreen();
  expect(getHeadline().getByText('Failed')).toBeOnTheScreen();
});

test('a field that cannot be negative has no ± key', async () => {
  await renderApp();
  await openCalculator('PV string');
  await focusInput('Module Voc');
  expect(screen.getByRole('button', { name: 'Next field' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Change sign' })).toBeNull();
});

test('choosing a quantity selects its units, and Swap reverses them', async () => {
  await renderApp();
  await openCalculator('Unit conversion');
  await pickOption('Quantity', 'Conductor size');
  await pressButton('Swap');
  await enterText('Value', '35');
  await pressButton('Calculate');
  expect(getHeadline().getByText('2 – 1 AWG')).toBeOnTheScreen();
});
