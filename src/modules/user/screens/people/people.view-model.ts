import { useState } from 'react';
import type { Role, User } from '../../../../core/api.generated';
import type { QueryState } from '../../../../shared/components';
import { filterByQuery } from '../../../../shared/domain/search';
import { useUsers } from '../../user.queries';

export type RoleFilter = Role | 'all';

interface PeopleViewModel {
  query: QueryState;
  /** The people who match the search and the filter, deactivated ones last. */
  people: User[];
  searchText: string;
  roleFilter: RoleFilter;
  countPeople: (filter: RoleFilter) => number;
  setSearchText: (text: string) => void;
  setRoleFilter: (filter: RoleFilter) => void;
}

export function usePeopleViewModel(): PeopleViewModel {
  const query = useUsers();
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState<RoleFilter>('all');
  const filterByRole = (filter: RoleFilter): User[] =>
    (query.data ?? []).filter(user => filter === 'all' || user.role === filter);
  const matches = filterByQuery(
    filterByRole(roleFilter),
    searchText,
    user => `${user.displayName} ${user.email}`,
  );
  return {
    query,
    people: [
      ...matches.filter(user => user.active),
      ...matches.filter(user => !user.active),
    ],
    searchText,
    roleFilter,
    countPeople: filter => filterByRole(filter).length,
    setSearchText,
    setRoleFilter,
  };
}
