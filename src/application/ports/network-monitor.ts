export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` whenever the result of `isOnline` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
