import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDescribeError } from '../hooks';
import { Banner } from './banner.component';

/** Shows and announces the failure of a save. Renders nothing without an error. */
export function ErrorBanner({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const describeError = useDescribeError();
  const message = error ? describeError(error) : null;
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? <Banner tone="danger" message={message} /> : null;
}
