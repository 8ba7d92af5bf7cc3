import type { WatchSummary } from '@/watch/summary';

export type WatchOutcome = 'sent' | 'no-watch' | 'not-installed';

export interface WatchLink {
  /** `sent` means that the system queued `summary`. Rejects on a timeout or a transport error. */
  send: (summary: WatchSummary) => Promise<WatchOutcome>;
}
