import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { useApi } from '../../../../core/api.context';
import type {
  Route,
  Trip,
  TripConflict,
  User,
} from '../../../../core/api.generated';
import type { QueryState } from '../../../../shared/components';
import { useDiscardGuard, useToast, useToday } from '../../../../shared/hooks';
import { useCacheSavedTrip, useConflicts } from '../../dispatch.queries';
import { createTrip, updateTrip } from '../../dispatch.repository';
import {
  getRouteDefaults,
  getTripUpdate,
  getTripValues,
  type TripValues,
} from '../../domain/trip-values';

export interface TripFormOptions {
  routes: Route[];
  drivers: User[];
  /** The trip to edit. */
  trip?: Trip;
  routeId?: string;
  date?: string;
}

export interface TripFormViewModel {
  control: Control<TripValues>;
  values: TripValues;
  conflicts: TripConflict[];
  conflictQuery: QueryState;
  isSaving: boolean;
  error: unknown;
  selectRoute: (routeId: string) => void;
  saveTrip: () => void;
}

function getInitialValues(
  { routes, drivers, trip, routeId, date }: TripFormOptions,
  today: string,
): TripValues {
  if (trip) {
    return getTripValues(trip);
  }
  const route =
    routes.length === 1 ? routes[0] : routes.find(({ id }) => id === routeId);
  return {
    routeId: route?.id ?? '',
    date: date ?? today,
    ...getRouteDefaults(route, drivers),
  };
}

export function useTripFormViewModel(
  options: TripFormOptions,
): TripFormViewModel {
  const { routes, drivers, trip } = options;
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const cacheSavedTrip = useCacheSavedTrip();
  const [initialValues] = useState(() => getInitialValues(options, today));
  const [tripId, setTripId] = useState(() => trip?.id ?? generateUuid());
  const form = useForm<TripValues>({
    defaultValues: initialValues,
    resolver: zodResolver(
      z.object({
        routeId: z.string().min(trip ? 0 : 1, t('dispatch.form.routeRequired')),
        driverId: z.string().min(1, t('dispatch.form.driverRequired')),
        date: z
          .string()
          .refine(
            date => date >= today || date === trip?.date,
            t('dispatch.form.pastDate'),
          ),
        plannedStart: z.string(),
      }),
    ),
  });
  const { isDirty, touchedFields, isSubmitted } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);
  const currentValues = form.watch();
  const conflictQuery = useConflicts(
    currentValues.routeId && currentValues.driverId
      ? { ...currentValues, excludedTripId: trip?.id }
      : undefined,
  );

  const createNewTrip = async (values: TripValues): Promise<Trip> => {
    const created = await createTrip(api, { ...values, id: tripId });
    // An earlier attempt may have been stored, with earlier values, though its reply was lost.
    const update = getTripUpdate(created, values);
    return Object.keys(update).length > 0
      ? updateTrip(api, tripId, update)
      : created;
  };

  const saving = useMutation({
    mutationFn: (values: TripValues) =>
      trip
        ? updateTrip(api, tripId, getTripUpdate(initialValues, values))
        : createNewTrip(values),
    onSuccess: saved => {
      cacheSavedTrip(saved);
      toast.showSuccess(
        t('dispatch.form.assigned', {
          trip: saved.name,
          name: saved.driverName,
        }),
      );
      releaseGuard();
      navigation.dispatch(
        trip
          ? StackActions.pop()
          : StackActions.replace('LiveTrip', { tripId }),
      );
    },
  });

  const selectRoute = (routeId: string): void => {
    if (routeId === form.getValues('routeId')) {
      return;
    }
    // A stored trip cannot change its route, so another route is another trip.
    setTripId(generateUuid());
    const setOptions = { shouldDirty: true, shouldValidate: isSubmitted };
    const defaults = getRouteDefaults(
      routes.find(({ id }) => id === routeId),
      drivers,
    );
    form.setValue('routeId', routeId, setOptions);
    for (const field of ['driverId', 'plannedStart'] as const) {
      if (!touchedFields[field]) {
        form.setValue(field, defaults[field], setOptions);
      }
    }
  };

  return {
    control: form.control,
    values: currentValues,
    // A new trip finds itself between its save and the end of the screen transition.
    conflicts:
      conflictQuery.data?.filter(conflict => conflict.tripId !== tripId) ?? [],
    conflictQuery,
    isSaving: saving.isPending,
    error: saving.error,
    selectRoute,
    saveTrip: form.handleSubmit(values => saving.mutate(values)),
  };
}
