import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useDescribeError } from './use-describe-error.hook';

interface Toasts {
  showSuccess: (message: string) => void;
  showFailure: (message: string) => void;
  /** Words a thrown value. Suits a mutation's `onError`. */
  showError: (error: unknown) => void;
}

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): Toasts {
  const describeError = useDescribeError();
  return useMemo(
    () => ({
      showSuccess: message => showToast('success', message),
      showFailure: message => showToast('error', message),
      showError: error => showToast('error', describeError(error)),
    }),
    [describeError],
  );
}
