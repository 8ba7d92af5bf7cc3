import { act, screen } from '@testing-library/react-native';

import { createFakeIncomingLinks } from '../../dev/services/createFakeIncomingLinks';
import { createTestServices } from '../createTestServices';
import {
  calculateExample,
  enterText,
  getInput,
  openCalculator,
  pressButton,
  pressSheetButton,
  relaunchApp,
  renderApp,
  selectOption,
} from '../renderApp';

const TRANSFORMER_URL = 'app://calc/transformer';
const POWER_URL = 'kilovar://calc/three-phase-power';

const queryHeading = (name) => screen.queryByRole('heading', { name });
const receiveUrl = (services, url) => act(async () => services.incomingLinks.receiveUrl(url));
const listLastTitles = (publishMock) => publishMock.mock.lastCall[0].map(({ title }) => title);

describe('on a cold start', () => {
  /** Force-quits on Settings and launches with `url`. */
  async function launchWithUrl(url) {
    const previousServices = await renderApp();
    await pressButton('Settings');
    const services = { ...previousServices, incomingLinks: createFakeIncomingLinks(url) };
    await relaunchApp(services);
    return services;
  }

  test('a link wins over the restored screen', async () => {
    await launchWithUrl(TRANSFORMER_URL);
    expect(queryHeading('Transformer')).toBeOnTheScreen();
  });

  test('Back leads to Home', async () => {
    await launchWithUrl(TRANSFORMER_URL);
    await pressButton('Back');
    expect(queryHeading('Kilovar')).toBeOnTheScreen();
  });

  test('an unknown id opens Home', async () => {
    await launchWithUrl('app://calc/unknown');
    expect(queryHeading('Kilovar')).toBeOnTheScreen();
  });

  test('a link is delivered exactly once', async () => {
    const services = await launchWithUrl(TRANSFORMER_URL);
    await pressButton('Back');
    await pressButton('Settings');
    await selectOption('Español');
    await relaunchApp(services);
    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  });

  test('the linked calculator is restored on the next launch', async () => {
    await relaunchApp(await launchWithUrl(TRANSFORMER_URL));
    expect(queryHeading('Transformer')).toBeOnTheScreen();
  });

  test('a link that arrives just after the first render is not lost', async () => {
    const takePendingUrl = jest.fn().mockReturnValueOnce(null).mockReturnValueOnce(TRANSFORMER_URL);
    const incomingLinks = { ...createFakeIncomingLinks(null), takePendingUrl };
    await renderApp(await createTestServices({ incomingLinks }));
    expect(queryHeading('Transformer')).toBeOnTheScreen();
  });
});

describe('on a warm start', () => {
  test('a link opens its calculator', async () => {
    await receiveUrl(await renderApp(), TRANSFORMER_URL);
    expect(queryHeading('Transformer')).toBeOnTheScreen();
  });

  test('Back leads to Home, whatever was open', async () => {
    const services = await renderApp();
    await pressButton('Settings');
    await receiveUrl(services, TRANSFORMER_URL);
    await pressButton('Back');
    expect(queryHeading('Kilovar')).toBeOnTheScreen();
  });

  test('an unknown id opens Home', async () => {
    const services = await renderApp();
    await pressButton('Settings');
    await receiveUrl(services, 'app://calc/unknown');
    expect(queryHeading('Kilovar')).toBeOnTheScreen();
  });

  test('the calculator that a link replaces keeps its draft', async () => {
    const services = await renderApp();
    await openCalculator('Three-phase power');
    await enterText('Current', '63');
    await receiveUrl(services, TRANSFORMER_URL);
    await receiveUrl(services, POWER_URL);
    expect(getInput('Current')).toHaveDisplayValue('63');
  });

  test('a link to the open calculator keeps its result', async () => {
    const services = await renderApp();
    await calculateExample('Three-phase power');
    await receiveUrl(services, POWER_URL);
    expect(screen.getByTestId('headline-card')).toHaveTextContent(/74\.82/);
  });
});

async function editSavedCalculation() {
  const services = await renderApp();
  await calculateExample('Three-phase power');
  await pressButton('Save');
  await enterText('Title', 'Bay 3');
  await pressSheetButton('Save');
  await pressButton('Back');
  await pressButton(/Bay 3/);
  await enterText('Current', '63');
  return services;
}

test('the discard question of a link waits until an open sheet has closed', async () => {
  const services = await editSavedCalculation();
  await pressButton('Unit of Current: A');
  await receiveUrl(services, TRANSFORMER_URL);
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

describe.each([
  ['on top', []],
  ['under its report', ['Calculate', 'Export PDF']],
])('with an edited saved calculation %s', (_position, buttonNames) => {
  beforeEach(async () => {
    const services = await editSavedCalculation();
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await receiveUrl(services, TRANSFORMER_URL);
  });

  test('Keep editing drops the link and keeps the edit', async () => {
    await pressButton('Keep editing');
    expect(getInput('Current')).toHaveDisplayValue('63');
  });

  test('Discard follows the link', async () => {
    await pressButton('Discard');
    expect(queryHeading('Transformer')).toBeOnTheScreen();
  });
});

describe('system shortcuts', () => {
  test('the calculator that was opened last leads the quick actions', async () => {
    const { shortcutPublisher } = await renderApp();
    await openCalculator('CT ratio');
    expect(listLastTitles(shortcutPublisher.publishQuickActions)[0]).toBe('CT ratio');
  });

  test.each(['publishQuickActions', 'publishSearchItems'])(
    '%s follows a change of language',
    async (methodName) => {
      const { shortcutPublisher } = await renderApp();
      await pressButton('Settings');
      await selectOption('Español');
      expect(listLastTitles(shortcutPublisher[methodName])).toContain('Caída de tensión');
    },
  );

  test('a published shortcut opens its calculator', async () => {
    const services = await renderApp();
    const [firstShortcut] = services.shortcutPublisher.publishQuickActions.mock.lastCall[0];
    await receiveUrl(services, firstShortcut.url);
    expect(queryHeading('Voltage drop')).toBeOnTheScreen();
  });
});
