import { WatchLinkModule } from '../../../modules/watch-link';
import type { WatchLink } from '../watch';

const STEP_TIMEOUT_MS = 5000;

function applyTimeout<Value>(operation: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The watch did not answer within ${STEP_TIMEOUT_MS} ms`)),
      STEP_TIMEOUT_MS,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const deviceWatchLink: WatchLink = {
  async send(summary) {
    const { hasWatch, isAppInstalled } = await applyTimeout(WatchLinkModule.getStatus());
    // iOS can report the app as installed while no watch is paired, so the order matters.
    if (!hasWatch) return 'no-watch';
    if (!isAppInstalled) return 'not-installed';
    await applyTimeout(WatchLinkModule.sendSummary(JSON.stringify(summary)));
    return 'sent';
  },
};
