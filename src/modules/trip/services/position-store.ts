import type { PositionFix } from '../../../platform/location';

/** The latest fix. It is outside Redux, so that it is never written to disk and renders only its readers. */
export interface PositionStore {
  getFix: () => PositionFix | null;
  /** Returns false, and keeps the current fix, when `fix` is older. */
  updateFix: (fix: PositionFix) => boolean;
  subscribe: (listener: () => void) => () => void;
}

export function createPositionStore(): PositionStore {
  let latestFix: PositionFix | null = null;
  const listeners = new Set<() => void>();
  return {
    getFix: () => latestFix,
    updateFix: fix => {
      if (latestFix && fix.timestamp < latestFix.timestamp) {
        return false;
      }
      latestFix = fix;
      listeners.forEach(listener => listener());
      return true;
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
