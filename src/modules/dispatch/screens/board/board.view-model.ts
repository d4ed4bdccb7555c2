import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../../../core/api.context';
import type { Alert, Board, TripSummary } from '../../../../core/api.generated';
import type { QueryState } from '../../../../shared/components';
import { useToast, useToday } from '../../../../shared/hooks';
import { useBoard } from '../../dispatch.queries';
import { acknowledgeAlert } from '../../dispatch.repository';

export interface BoardViewModel {
  query: QueryState;
  board: Board | undefined;
  date: string;
  isToday: boolean;
  alerts: Alert[];
  openTrips: TripSummary[];
  scheduledTrips: TripSummary[];
  finishedTrips: TripSummary[];
  selectDate: (date: string) => void;
  showToday: () => void;
  openTripForm: () => void;
  /** Opens the live view of a Scheduled or open trip, and the record of any other. */
  openTrip: (tripId: string) => void;
  acknowledgeAlert: (alert: Alert) => void;
}

const isActive = (trip: TripSummary): boolean =>
  trip.isOpen || trip.state === 'Scheduled';

export function useBoardViewModel(): BoardViewModel {
  const api = useApi();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  // Undefined follows today past midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const [acknowledgedKeys, setAcknowledgedKeys] = useState<string[]>([]);
  const date = selectedDate ?? today;
  const query = useBoard(date);
  const { alerts = [], trips = [] } = query.data ?? {};

  const acknowledgement = useMutation({
    mutationFn: (alert: Alert) => acknowledgeAlert(api, alert),
    onMutate: ({ key }) => setAcknowledgedKeys(keys => [...keys, key]),
    onError: (error, alert) => {
      setAcknowledgedKeys(keys => keys.filter(key => key !== alert.key));
      toast.showError(error);
    },
  });

  return {
    query,
    board: query.data,
    date,
    isToday: date === today,
    alerts: alerts.filter(({ key }) => !acknowledgedKeys.includes(key)),
    openTrips: trips.filter(trip => trip.isOpen),
    scheduledTrips: trips.filter(trip => trip.state === 'Scheduled'),
    finishedTrips: trips.filter(trip => !isActive(trip)),
    selectDate: picked =>
      setSelectedDate(picked === today ? undefined : picked),
    showToday: () => setSelectedDate(undefined),
    openTripForm: () =>
      navigation.navigate('TripForm', { date: date < today ? today : date }),
    openTrip: tripId =>
      navigation.navigate(
        trips.some(trip => trip.id === tripId && isActive(trip))
          ? 'LiveTrip'
          : 'TripRecord',
        { tripId },
      ),
    acknowledgeAlert: acknowledgement.mutate,
  };
}
