import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { HapticKind } from '../../../platform/device';
import { usePlatform } from '../../../platform/platform.context';

/** Returns the function that reports a result with a haptic and a screen reader announcement. */
export function useFeedback(): (
  haptic: HapticKind,
  announcement: string,
) => void {
  const { device } = usePlatform();
  return useCallback(
    (haptic, announcement) => {
      device.triggerHaptic(haptic);
      AccessibilityInfo.announceForAccessibility(announcement);
    },
    [device],
  );
}
