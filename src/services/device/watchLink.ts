import { WatchLinkModule } from '../../../modules/watch-link';
import type { WatchLink } from '../watch';
import { applyTimeout } from './applyTimeout';

const STEP_TIMEOUT_MS = 5000;

export const deviceWatchLink: WatchLink = {
  async send(summary) {
    const { hasWatch, isAppInstalled } = await applyTimeout(
      WatchLinkModule.getStatus(),
      STEP_TIMEOUT_MS,
      'getStatus',
    );
    // iOS can report the app as installed while no watch is paired, so the order matters.
    if (!hasWatch) return 'no-watch';
    if (!isAppInstalled) return 'not-installed';
    await applyTimeout(
      WatchLinkModule.sendSummary(JSON.stringify(summary)),
      STEP_TIMEOUT_MS,
      'sendSummary',
    );
    return 'sent';
  },
};
