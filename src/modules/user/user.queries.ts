import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { Organisation, User } from '../../core/api.generated';
import { queryKeys } from '../../core/query-keys';
import { useCurrentUser } from '../auth';
import { getOrganisation, listUsers } from './user.repository';

export function useUsers(
  select?: (users: User[]) => User[],
): UseQueryResult<User[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.users,
    queryFn: () => listUsers(api),
    select,
  });
}

const selectActiveDrivers = (users: User[]): User[] =>
  users.filter(user => user.active && user.role === 'driver');

/** The drivers who can be given a trip. */
export function useDrivers(): UseQueryResult<User[]> {
  return useUsers(selectActiveDrivers);
}

export function useOrganisation(): UseQueryResult<Organisation> {
  const api = useApi();
  const { orgId } = useCurrentUser();
  return useQuery({
    queryKey: queryKeys.organisation,
    queryFn: () => getOrganisation(api, orgId),
  });
}
