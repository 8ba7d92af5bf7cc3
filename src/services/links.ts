/** URLs from links, quick actions and system search. Only the newest one waits to be taken. */
export interface IncomingLinks {
  /** Returns each URL once, including the one that launched the app. */
  takePendingUrl: () => string | null;
  /** Calls `listener` when a URL becomes pending. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
