import { useRef } from 'react';

type CreateIdempotently = <Stored>(
  createRecord: () => Promise<Stored>,
  overwriteRecord: (stored: Stored) => Promise<Stored>,
) => Promise<Stored>;

/**
 * For a form that creates one record under a fixed id. The server answers a
 * repeated id with the stored record, which lacks any edit made after a lost
 * reply, so every attempt but the first also calls `overwriteRecord`.
 */
export function useIdempotentCreation(): CreateIdempotently {
  const hasAttempted = useRef(false);
  return async (createRecord, overwriteRecord) => {
    const isRetry = hasAttempted.current;
    hasAttempted.current = true;
    const stored = await createRecord();
    return isRetry ? overwriteRecord(stored) : stored;
  };
}
