import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestServices } from '../createTestServices';
import {
  calculateExample,
  enterText,
  fillFields,
  getInput,
  openCalculator,
  pressButton,
  pressSheetButton,
  relaunchApp,
  renderApp,
  selectOption,
} from '../renderApp';

const CALCULATOR_NAME = 'Three-phase power';
const VOLTAGE_LABEL = 'Voltage, line to line';

describe('an empty form', () => {
  beforeEach(async () => {
    await renderApp();
    await openCalculator(CALCULATOR_NAME);
  });

  test('clears an error as soon as its field is fixed', async () => {
    await pressButton('Calculate');
    await enterText('Current', '100');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  test('shows a short error of a paired field without its label', async () => {
    await fillFields({ [VOLTAGE_LABEL]: '480', Current: '100' });
    await pressButton('Calculate');
    expect(screen.getByRole('alert')).toHaveTextContent(/^\W*Enter a value\.$/);
  });

  test('names a paired field in an error that is too long for its column', async () => {
    await fillFields({ [VOLTAGE_LABEL]: '480', Current: '1,250', 'Power factor': '0.9' });
    await pressButton('Calculate');
    expect(screen.getByRole('alert')).toHaveTextContent(/Current: 1,250 can be read two ways/);
  });

  test('shows no error while a value is still being typed', async () => {
    await enterText('Power factor', '0,');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('announces the first error', async () => {
    await fillFields({ [VOLTAGE_LABEL]: '480', Current: 'abc' });
    await pressButton('Calculate');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Current: Enter a number, without units or letters.',
    );
  });

  test('offers both readings of an ambiguous number', async () => {
    await enterText('Current', '1,250');
    await pressButton('Calculate');
    await pressButton('Use 1250');
    expect(getInput('Current')).toHaveDisplayValue('1250');
  });

  test('stops offering the example once something is typed', async () => {
    await enterText('Current', '1');
    expect(screen.queryByRole('button', { name: 'Fill in an example' })).toBeNull();
  });

  test('takes a voltage shortcut in volts, whatever unit was selected', async () => {
    await pressButton(`Unit of ${VOLTAGE_LABEL}: V`);
    await selectOption('kV, Kilovolts');
    await selectOption('400 V');
    expect(screen.getByRole('button', { name: `Unit of ${VOLTAGE_LABEL}: V` })).toBeOnTheScreen();
  });

  test('replaces a line-to-neutral voltage in one press', async () => {
    await selectOption('277 V');
    await pressButton('Use 480 V');
    expect(getInput(VOLTAGE_LABEL)).toHaveDisplayValue('480');
  });

  test('offers no line voltage for a single phase', async () => {
    await selectOption('277 V');
    await selectOption('Single-phase');
    expect(screen.queryByRole('button', { name: 'Use 480 V' })).toBeNull();
  });

  test('shows the keys for moving between fields while one is focused', () => {
    fireEvent(getInput('Current'), 'focus');
    expect(screen.getByRole('button', { name: 'Next field' })).toBeOnTheScreen();
  });
});

describe('a result', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await calculateExample(CALCULATOR_NAME);
  });

  test('is announced with its value', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Calculated. Active power. 74.82\u00A0kW',
    );
  });

  test('arrives with a haptic tick', () => {
    expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('is marked out of date by an edit', async () => {
    await enterText('Current', '101');
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  test('hides the explanation of its earlier inputs once out of date', async () => {
    await enterText('Current', '101');
    expect(screen.queryByText('How it was calculated')).toBeNull();
  });

  test('is marked out of date by a change of unit', async () => {
    await pressButton('Unit of Current: A');
    await selectOption('mA, Milliamperes');
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  test.each(['Save', 'Export PDF', 'Send to watch'])(
    'cannot be used by %s once out of date',
    async (name) => {
      await enterText('Current', '101');
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('is current again when the edit is reverted', async () => {
    await enterText('Current', '101');
    await enterText('Current', '100');
    expect(screen.queryByText('Out of date')).toBeNull();
    expect(screen.getByText('How it was calculated')).toBeOnTheScreen();
  });

  test('is removed by a Calculate that fails', async () => {
    await enterText('Power factor', '1.2');
    await pressButton('Calculate');
    expect(screen.queryByText('How it was calculated')).toBeNull();
  });

  test('is removed, with the inputs, by Reset', async () => {
    await pressButton('Reset');
    expect(getInput('Current')).toHaveDisplayValue('');
    expect(screen.queryByText('How it was calculated')).toBeNull();
  });

  test('has its inputs back after Reset is undone', async () => {
    await pressButton('Reset');
    await pressButton('Undo');
    expect(getInput('Current')).toHaveDisplayValue('100');
  });

  // React gives an element a new props object each time that its parent renders.
  test('and the other fields do not render again while one field is typed in', async () => {
    const getOtherProps = () => [
      getInput('Power factor').props,
      screen.getByRole('radio', { name: 'Three-phase' }).props,
      screen.getByRole('button', { name: 'Calculate' }).props,
      screen.getByTestId('headline-card').props,
      screen.getByRole('button', { name: 'Save' }).props,
    ];
    await enterText('Current', '10');
    const previousProps = getOtherProps();
    await enterText('Current', '105');
    expect(getOtherProps().map((props, index) => props === previousProps[index])).not.toContain(
      false,
    );
  });

  test('is calculated without rendering the form again', async () => {
    const previousProps = getInput('Power factor').props;
    await pressButton('Calculate');
    expect(getInput('Power factor').props).toBe(previousProps);
  });

  test('is saved without rendering the form again', async () => {
    const previousProps = getInput('Power factor').props;
    await pressButton('Save');
    await pressSheetButton('Save');
    expect(getInput('Power factor').props).toBe(previousProps);
  });
});

test('the example is filled in with the decimal separator of the phone', async () => {
  await renderApp(
    await createTestServices({ locale: { decimalSeparator: ',', groupSeparator: '.' } }),
  );
  await calculateExample(CALCULATOR_NAME);
  expect(getInput('Power factor')).toHaveDisplayValue('0,9');
});

describe('Undo, on a phone that asks for 30 s to respond', () => {
  beforeEach(async () => {
    await renderApp(await createTestServices({ getResponseTimeoutMs: async () => 30_000 }));
    await calculateExample(CALCULATOR_NAME);
    await pressButton('Reset');
  });

  test('is still offered after 29 s', async () => {
    await act(() => jest.advanceTimersByTimeAsync(29_000));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('is gone after 30 s', async () => {
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('settings', () => {
  test('a chosen language outlasts a relaunch', async () => {
    const services = await renderApp();
    await pressButton('Settings');
    await selectOption('简体中文');
    await pressButton('返回');
    await relaunchApp(services);
    expect(screen.getByRole('button', { name: '设置' })).toBeOnTheScreen();
  });

  test('the theme reaches the native controls', async () => {
    const services = await renderApp();
    await pressButton('Settings');
    await selectOption('Dark');
    expect(services.setNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  test('the unit system sets the length unit of an empty field', async () => {
    await renderApp();
    await pressButton('Settings');
    await selectOption('Metric');
    await pressButton('Back');
    await openCalculator('Voltage drop');
    expect(screen.getByRole('button', { name: /^Unit of .*length.*: m$/i })).toBeOnTheScreen();
  });
});
