import { useEffect, useRef } from 'react';

/** Long enough to see the passenger's photo before the sheet closes. */
const CLOSE_DELAY_MS = 1200;

export function useCloseWhenDone(isDone: boolean, onClose: () => void): void {
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);
  useEffect(() => {
    if (!isDone) {
      return;
    }
    const timer = setTimeout(() => onCloseRef.current(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDone]);
}
