import { screen } from '@testing-library/react-native';

import { createFakeWatchLink } from '../../dev/services/createFakeWatchLink';
import { createTestServices } from '../createTestServices';
import { calculateExample, enterText, pressButton, renderApp } from '../renderApp';

async function renderResult(overrides = {}) {
  const services = await renderApp(await createTestServices(overrides));
  await calculateExample('Three-phase power');
  return services;
}

test.each([
  ['sent', 'Sent. Open Kilovar on your watch.'],
  ['no-watch', 'No watch found. Pair a watch with this phone and keep it nearby.'],
  ['not-installed', 'Kilovar is not on your watch yet. Install it there, then send again.'],
  ['error', 'Sending failed. Check that Bluetooth is on, then try again.'],
])('the outcome %s shows its message', async (outcomeName, expectedMessage) => {
  await renderResult({ watchLink: createFakeWatchLink(outcomeName) });
  await pressButton('Send to watch');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the watch is sent the result on screen', async () => {
  const { watchLink } = await renderResult();
  await pressButton('Send to watch');
  expect(watchLink.send.mock.calls).toMatchObject([
    [{ title: 'Three-phase power', headline: { amount: '74.82', suffix: 'kW' } }],
  ]);
});

test('a second press during a send is ignored', async () => {
  const send = jest.fn(() => new Promise(() => undefined));
  await renderResult({ watchLink: { send } });
  await pressButton('Send to watch');
  await pressButton('Send to watch');
  expect(send).toHaveBeenCalledTimes(1);
});

test('a failed send can be repeated', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue('sent');
  await renderResult({ watchLink: { send } });
  await pressButton('Send to watch');
  await pressButton('Send to watch');
  expect(screen.getByText('Sent. Open Kilovar on your watch.')).toBeOnTheScreen();
});

test('an outdated result cannot be sent', async () => {
  await renderResult();
  await enterText('Current', '101');
  expect(screen.getByRole('button', { name: 'Send to watch' })).toBeDisabled();
});
