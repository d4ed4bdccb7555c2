import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { Route } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import { listRoutes } from './route.repository';

export function useRoutes(): UseQueryResult<Route[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.routes,
    queryFn: () => listRoutes(api),
  });
}
