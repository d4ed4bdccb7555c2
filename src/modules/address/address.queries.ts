import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { Place } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import { searchAddresses } from './address.repository';

const MAX_QUERY_LENGTH = 200;

/** Keeps the previous matches while typing. A new `query` aborts the request in flight. */
export function useAddressSearch(query: string): UseQueryResult<Place[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.addresses, query],
    queryFn: ({ signal }) =>
      searchAddresses(api, query.slice(0, MAX_QUERY_LENGTH), signal),
    placeholderData: keepPreviousData,
  });
}
