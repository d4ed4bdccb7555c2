import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useApi } from '../../../../core/api.context';
import type {
  Route,
  Trip,
  TripConflict,
  User,
} from '../../../../core/api.generated';
import type { QueryState } from '../../../../shared/components';
import {
  useDiscardGuard,
  useIdempotentCreation,
  useInvalidatePlan,
  useTimezone,
  useToast,
  useToday,
} from '../../../../shared/hooks';
import { useCacheSavedTrip, useConflicts } from '../../dispatch.queries';
import { createTrip, updateTrip } from '../../dispatch.repository';
import {
  getDefaultDriverId,
  getDefaultStart,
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
  selectDate: (date: string) => void;
  saveTrip: () => void;
}

function getInitialValues(
  { routes, drivers, trip, routeId, date }: TripFormOptions,
  today: string,
  timezone: string,
): TripValues {
  if (trip) {
    return getTripValues(trip);
  }
  const route =
    routes.length === 1 ? routes[0] : routes.find(({ id }) => id === routeId);
  return {
    routeId: route?.id ?? '',
    date: date ?? today,
    driverId: getDefaultDriverId(route, drivers),
    plannedStart: getDefaultStart(route, date ?? today, Date.now(), timezone),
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
  const timezone = useTimezone();
  const cacheSavedTrip = useCacheSavedTrip();
  const invalidatePlan = useInvalidatePlan();
  const createIdempotently = useIdempotentCreation();
  const [initialValues] = useState(() =>
    getInitialValues(options, today, timezone),
  );
  const [tripId, setTripId] = useState(() => trip?.id ?? createUuid());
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

  const saving = useMutation({
    mutationFn: (values: TripValues) =>
      trip
        ? updateTrip(api, tripId, getTripUpdate(initialValues, values))
        : createIdempotently(
            () => createTrip(api, { ...values, id: tripId }),
            stored => updateTrip(api, tripId, getTripUpdate(stored, values)),
          ),
    onSuccess: cacheSavedTrip,
    onError: invalidatePlan,
  });

  const closeForm = (saved: Trip): void => {
    toast.showSuccess(
      t('dispatch.form.assigned', { trip: saved.name, name: saved.driverName }),
    );
    releaseGuard();
    navigation.dispatch(
      trip ? StackActions.pop() : StackActions.replace('LiveTrip', { tripId }),
    );
  };

  const setField = (name: keyof TripValues, value: string): void =>
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });

  /** Fills in the fields of a new trip that the user has not chosen. */
  const applyDefaults = (): void => {
    const { routeId, date } = form.getValues();
    const route = routes.find(({ id }) => id === routeId);
    if (!touchedFields.driverId) {
      setField('driverId', getDefaultDriverId(route, drivers));
    }
    if (!touchedFields.plannedStart) {
      setField(
        'plannedStart',
        getDefaultStart(route, date, Date.now(), timezone),
      );
    }
  };

  const selectRoute = (routeId: string): void => {
    if (routeId !== form.getValues('routeId')) {
      // A stored trip cannot change its route, so another route is another trip.
      setTripId(createUuid());
      setField('routeId', routeId);
      applyDefaults();
    }
  };

  const selectDate = (date: string): void => {
    setField('date', date);
    if (!trip) {
      applyDefaults();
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
    selectDate,
    saveTrip: form.handleSubmit(values =>
      saving.mutate(values, { onSuccess: closeForm }),
    ),
  };
}
