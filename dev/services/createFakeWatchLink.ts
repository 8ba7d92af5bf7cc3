import { z } from 'zod';

import type { WatchLink } from '@/services/watch';

const outcomeSchema = z.enum(['sent', 'no-watch', 'not-installed', 'error']);

/** Every send ends in `outcomeName`; `error` rejects. */
export function createFakeWatchLink(outcomeName: string): WatchLink {
  const outcome = outcomeSchema.parse(outcomeName);
  return {
    send: () =>
      outcome === 'error'
        ? Promise.reject(new Error('Simulated watch transport error'))
        : Promise.resolve(outcome),
  };
}
