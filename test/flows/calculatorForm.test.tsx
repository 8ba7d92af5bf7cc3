import { screen } from '@testing-library/react-native';

import { calculateExample, enterText, openCalculator, pressButton, renderApp } from '../renderApp';

test('an edit marks the result out of date', async () => {
  await renderApp();
  await calculateExample('Three-phase power');
  await enterText('Current', '101');
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

test('an error clears as soon as its field is fixed', async () => {
  await renderApp();
  await openCalculator('Three-phase power');
  await pressButton('Calculate');
  expect(screen.getAllByRole('alert')).toHaveLength(3);
  await enterText('Current', '100');
  expect(screen.getAllByRole('alert')).toHaveLength(2);
});
