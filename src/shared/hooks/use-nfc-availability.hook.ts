import { useQuery } from '@tanstack/react-query';
import type { NfcAvailability } from '../../platform/nfc';
import { usePlatform } from '../../platform/platform.context';

/**
 * Undefined until the system has answered. As a query, it is read again when
 * the user returns from the system settings.
 */
export function useNfcAvailability(): NfcAvailability | undefined {
  const { nfc } = usePlatform();
  return useQuery({
    queryKey: ['nfcAvailability'],
    queryFn: () => nfc.getAvailability(),
  }).data;
}
