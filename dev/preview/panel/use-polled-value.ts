import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2_000;

/** Keeps the last result of `loadValue`, which must have a stable identity. */
export function usePolledValue<Value>(
  loadValue: () => Promise<Value>,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    function refreshValue(): void {
      loadValue().then(setValue, console.warn);
    }
    refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [loadValue]);

  return value;
}
