import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { Passenger } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import { listPassengers } from './passenger.repository';

export function usePassengers(): UseQueryResult<Passenger[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.passengers,
    queryFn: () => listPassengers(api),
  });
}
