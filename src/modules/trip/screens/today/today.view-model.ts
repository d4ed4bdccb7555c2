import moment from 'moment-timezone';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import type { Trip } from '../../../../core/api.generated';
import type { QueryState } from '../../../../shared/components';
import { useNow, useTimezone, useToday } from '../../../../shared/hooks';
import { useAppSelector } from '../../../../store/hooks';
import { useOfflineTrips } from '../../hooks/use-offline-trips.hook';
import { withdrawalsRead } from '../../store/trip-cache.slice';
import { selectTrips } from '../../store/trip.selectors';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

interface TodayViewModel {
  today: string;
  date: string;
  dayPeriod: DayPeriod;
  /** Of any date. */
  openTrips: Trip[];
  /** The other trips of `date`. */
  trips: Trip[];
  isDateLoaded: boolean;
  query: QueryState;
  withdrawnTripNames: string[];
  selectDate: (date: string) => void;
  dismissWithdrawals: () => void;
}

export function useTodayViewModel(): TodayViewModel {
  const dispatch = useDispatch();
  const today = useToday();
  const hour = moment.tz(useNow(60_000), useTimezone()).hour();
  // Undefined follows the clock, so that an app left open overnight shows the new day.
  const [selectedDate, setSelectedDate] = useState<string>();
  const date = selectedDate ?? today;
  const query = useOfflineTrips(today, date);
  const allTrips = useAppSelector(selectTrips);
  const isDateLoaded = useAppSelector(state =>
    state.tripCache.loadedDates.includes(date),
  );
  const withdrawnTrips = useAppSelector(
    state => state.tripCache.withdrawnTrips,
  );

  return {
    today,
    date,
    dayPeriod: getDayPeriod(hour),
    openTrips: allTrips.filter(trip => trip.isOpen),
    trips: allTrips.filter(trip => !trip.isOpen && trip.date === date),
    isDateLoaded,
    query,
    withdrawnTripNames: withdrawnTrips.map(({ name }) => name),
    selectDate: newDate =>
      setSelectedDate(newDate === today ? undefined : newDate),
    dismissWithdrawals: () => dispatch(withdrawalsRead()),
  };
}

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 19 ? 'afternoon' : 'evening';
}
