import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDateInTimezone } from '../domain/calendar';
import { TimezoneContext } from '../i18n/timezone.context';

/** Epoch milliseconds, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refreshNow = (): void => setNow(Date.now());
    const timer = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}

export function useTimezone(): string {
  return useContext(TimezoneContext);
}

/** The current date in the organisation's time zone. */
export function useToday(): string {
  return getDateInTimezone(useNow(60_000), useTimezone());
}
