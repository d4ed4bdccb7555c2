import { useSyncExternalStore } from 'react';
import type { PositionFix } from '../../../platform/location';
import { useNow, usePermission } from '../../../shared/hooks';
import { getFreshFix } from '../domain/position';
import { useDriverServices } from '../driver.context';

const ETA_REFRESH_INTERVAL_MS = 30_000;

/** Renders the caller on each new fix, and often enough to keep an ETA current. */
export function usePosition(): { fix: PositionFix | null; now: number } {
  const { positionStore } = useDriverServices();
  const fix = useSyncExternalStore(
    positionStore.subscribe,
    positionStore.getFix,
  );
  const isGranted = usePermission('location').status === 'granted';
  const now = Math.max(useNow(ETA_REFRESH_INTERVAL_MS), fix?.timestamp ?? 0);
  return { fix: isGranted ? getFreshFix(fix, now) : null, now };
}
