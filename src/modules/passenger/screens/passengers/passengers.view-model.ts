import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import type { Passenger } from '../../../../core/api.generated';
import { filterByQuery } from '../../../../shared/domain/search';
import { useToday } from '../../../../shared/hooks';
import { findAbsenceOnDate } from '../../domain/absence';
import { usePassengers } from '../../passenger.queries';

export const PASSENGER_FILTERS = ['all', 'noRoute', 'awayToday'] as const;

type PassengerFilter = (typeof PASSENGER_FILTERS)[number];

interface PassengersViewModel {
  query: UseQueryResult<Passenger[]>;
  today: string;
  passengersByFilter: Record<PassengerFilter, Passenger[]>;
  /** Those of the chosen filter that match the search. */
  matches: Passenger[];
  filter: PassengerFilter;
  searchText: string;
  setFilter: (filter: PassengerFilter) => void;
  setSearchText: (text: string) => void;
}

export function usePassengersViewModel(): PassengersViewModel {
  const query = usePassengers();
  const today = useToday();
  const [filter, setFilter] = useState<PassengerFilter>('all');
  const [searchText, setSearchText] = useState('');
  // Typing renders first, and the list follows.
  const deferredSearchText = useDeferredValue(searchText);

  const passengersByFilter = useMemo(() => {
    const all = query.data ?? [];
    return {
      all,
      noRoute: all.filter(passenger => passenger.routes.length === 0),
      awayToday: all.filter(passenger => findAbsenceOnDate(passenger, today)),
    };
  }, [query.data, today]);

  const matches = useMemo(
    () =>
      filterByQuery(
        passengersByFilter[filter],
        deferredSearchText,
        ({ name, reference }) => `${name} ${reference}`,
      ),
    [passengersByFilter, filter, deferredSearchText],
  );

  return {
    query,
    today,
    passengersByFilter,
    matches,
    filter,
    searchText,
    setFilter,
    setSearchText,
  };
}
