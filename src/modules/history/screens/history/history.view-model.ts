import { useState } from 'react';
import type { TripSummary } from '../../../../core/api.generated';
import type { QueryState } from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks';
import type { DateRange } from '../../domain/date-range';
import { useTripPages } from '../../history.queries';

export interface HistoryFilter {
  range?: DateRange;
  driverId?: string;
  passengerId?: string;
}

interface HistoryViewModel {
  query: QueryState;
  /** The latest date comes first. */
  tripsByDate: Map<string, TripSummary[]>;
  filter: HistoryFilter;
  isFiltered: boolean;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  setFilter: (filter: HistoryFilter) => void;
  loadNextPage: () => void;
}

export function useHistoryViewModel(): HistoryViewModel {
  const today = useToday();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const { range, ...people } = filter;
  const query = useTripPages({ endDate: today, ...range, ...people });

  const tripsByDate = new Map<string, TripSummary[]>();
  for (const trip of query.data?.pages.flatMap(page => page.items) ?? []) {
    const isUpcoming = trip.state === 'Scheduled' && trip.date >= today;
    if (!isUpcoming) {
      tripsByDate.set(trip.date, [...(tripsByDate.get(trip.date) ?? []), trip]);
    }
  }

  return {
    query,
    tripsByDate,
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    setFilter,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
  };
}
