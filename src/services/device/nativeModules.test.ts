import { requireNativeModule } from 'expo';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { deviceIncomingLinks } from './links';
import { deviceShortcutPublisher } from './shortcuts';
import { deviceWatchLink } from './watchLink';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
// Each module has exactly the functions that its Swift or Kotlin definition declares.
jest.mock('expo', () => {
  const isIos = jest.requireActual('react-native').Platform.OS === 'ios';
  const nativeModules = {
    WatchLink: { getStatus: jest.fn(), sendSummary: jest.fn() },
    SystemShortcuts: {
      getMaximumQuickActionCount: jest.fn(),
      setQuickActions: jest.fn(),
      ...(isIos && {
        indexSearchItems: jest.fn(),
        takePendingUrl: jest.fn(),
        addListener: jest.fn(),
      }),
    },
  };
  return { requireNativeModule: (name) => nativeModules[name] };
});

const watchModule = requireNativeModule('WatchLink');
const shortcutsModule = requireNativeModule('SystemShortcuts');

beforeEach(() => {
  for (const mock of [...Object.values(watchModule), ...Object.values(shortcutsModule)])
    mock.mockReset();
});

describe('watch link', () => {
  const SUMMARY = { version: 1, title: 'CT ratio' };
  const READY_STATUS = { hasWatch: true, isAppInstalled: true };

  beforeEach(() => {
    jest.useFakeTimers();
    watchModule.getStatus.mockResolvedValue(READY_STATUS);
    watchModule.sendSummary.mockResolvedValue(undefined);
  });
  afterEach(() => jest.useRealTimers());

  test('a watch with the app is sent the summary as JSON', async () => {
    await expect(deviceWatchLink.send(SUMMARY)).resolves.toBe('sent');
    expect(watchModule.sendSummary.mock.calls).toEqual([['{"version":1,"title":"CT ratio"}']]);
  });

  test.each([
    [{ hasWatch: false, isAppInstalled: false }, 'no-watch'],
    [{ hasWatch: false, isAppInstalled: true }, 'no-watch'],
    [{ hasWatch: true, isAppInstalled: false }, 'not-installed'],
  ])('%j gives %s and sends nothing', async (status, expectedOutcome) => {
    watchModule.getStatus.mockResolvedValue(status);
    await expect(deviceWatchLink.send(SUMMARY)).resolves.toBe(expectedOutcome);
    expect(watchModule.sendSummary).not.toHaveBeenCalled();
  });

  test.each(['getStatus', 'sendSummary'])('an error of %s rejects', async (functionName) => {
    watchModule[functionName].mockRejectedValue(new Error('Transport failed'));
    await expect(deviceWatchLink.send(SUMMARY)).rejects.toThrow('Transport failed');
  });

  test.each(['getStatus', 'sendSummary'])('%s times out after 5 s', async (functionName) => {
    watchModule[functionName].mockReturnValue(new Promise(() => undefined));
    const outcome = deviceWatchLink.send(SUMMARY).catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(5000);
    await expect(outcome).resolves.toBe(`${functionName} timed out after 5000 ms`);
  });

  test('a status that arrives after the timeout sends nothing', async () => {
    watchModule.getStatus.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 6000, READY_STATUS)),
    );
    await Promise.allSettled([deviceWatchLink.send(SUMMARY), jest.advanceTimersByTimeAsync(6000)]);
    expect(watchModule.sendSummary).not.toHaveBeenCalled();
  });
});

describe('incoming links', () => {
  const URL = 'kilovar://calc/transformer';
  const takeTwoUrls = () => [
    deviceIncomingLinks.takePendingUrl(),
    deviceIncomingLinks.takePendingUrl(),
  ];
  const removeSubscription = jest.fn();

  beforeEach(() => {
    removeSubscription.mockClear();
    getLinkingURL.mockReturnValue(null);
    clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
    addEventListener.mockReset().mockReturnValue({ remove: removeSubscription });
    shortcutsModule.takePendingUrl?.mockReturnValue(null);
    shortcutsModule.addListener?.mockReturnValue({ remove: removeSubscription });
  });

  test('a link is taken exactly once', () => {
    getLinkingURL.mockReturnValue(URL);
    expect(takeTwoUrls()).toEqual([URL, null]);
  });

  test('a link event calls the listener', () => {
    const listener = jest.fn();
    deviceIncomingLinks.subscribe(listener);
    expect(addEventListener.mock.calls).toEqual([['url', listener]]);
  });

  test('unsubscribing removes every native subscription', () => {
    deviceIncomingLinks.subscribe(jest.fn())();
    expect(removeSubscription).toHaveBeenCalledTimes(Platform.select({ ios: 2, android: 1 }));
  });

  if (Platform.OS === 'ios') {
    test('a quick action or Spotlight item is taken exactly once', () => {
      shortcutsModule.takePendingUrl.mockReturnValueOnce(URL);
      expect(takeTwoUrls()).toEqual([URL, null]);
    });

    test('a shortcut event calls the listener', () => {
      const listener = jest.fn();
      deviceIncomingLinks.subscribe(listener);
      expect(shortcutsModule.addListener.mock.calls).toEqual([['onPendingUrl', listener]]);
    });
  }
});

describe('shortcut publisher', () => {
  const SHORTCUTS = ['first', 'second', 'third'].map((id) => ({
    url: `kilovar://calc/${id}`,
    title: id,
    description: 'Summary',
    keywords: ['kW'],
    group: 'power',
  }));

  test("quick actions are cut to the system's maximum", async () => {
    shortcutsModule.getMaximumQuickActionCount.mockReturnValue(2);
    await deviceShortcutPublisher.publishQuickActions(SHORTCUTS);
    const [[publishedShortcuts]] = shortcutsModule.setQuickActions.mock.calls;
    expect(publishedShortcuts.map(({ title }) => title)).toEqual(['first', 'second']);
  });

  if (Platform.OS === 'ios') {
    test('Spotlight receives the link, texts and keywords', async () => {
      await deviceShortcutPublisher.publishSearchItems(SHORTCUTS.slice(0, 1));
      expect(shortcutsModule.indexSearchItems).toHaveBeenCalledWith([
        {
          url: 'kilovar://calc/first',
          title: 'first',
          subtitle: 'Summary',
          keywords: ['kW'],
          symbolName: 'bolt',
        },
      ]);
    });
  } else {
    test('search items need no native function on Android', async () => {
      await expect(deviceShortcutPublisher.publishSearchItems(SHORTCUTS)).resolves.toBeUndefined();
    });
  }
});
