import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../core/api.generated';
import type { QueryState } from '../../../shared/components';
import { filterByQuery } from '../../../shared/domain/search';
import { useDialogDiscardGuard } from '../../../shared/hooks';
import { usePassengers } from '../../passenger';
import type { DraftStop } from '../domain/draft-stops';
import { listStops, type RouteDraft } from '../domain/route-draft';
import { usePassengerLookup } from '../use-passenger-lookup.hook';

interface PassengerPickerViewModel {
  passengers: QueryState;
  query: string;
  matches: Passenger[];
  /** In the order of selection. */
  selection: Passenger[];
  emptyTitle: string;
  setQuery: (query: string) => void;
  togglePassenger: (passenger: Passenger) => void;
  describePassenger: (passenger: Passenger) => string;
}

/** With `stop`, offers everyone. Without, offers those who are not on the route. */
export function usePassengerPickerViewModel(
  draft: RouteDraft,
  stop: DraftStop | undefined,
): PassengerPickerViewModel {
  const { t } = useTranslation();
  const passengers = usePassengers();
  const findPassengers = usePassengerLookup();
  const [query, setQuery] = useState('');
  const initialIds = stop?.passengerIds ?? [];
  const [selectedIds, setSelectedIds] = useState(initialIds);
  useDialogDiscardGuard(
    selectedIds.length !== initialIds.length ||
      selectedIds.some(id => !initialIds.includes(id)),
  );

  const stopByPassengerId = new Map(
    draft.homeStops.flatMap(homeStop =>
      homeStop.passengerIds.map(id => [id, homeStop] as const),
    ),
  );
  const findOtherRoute = (passenger: Passenger): string | undefined =>
    passenger.routes.find(
      ({ id, type }) => type === draft.type && id !== draft.id,
    )?.name;

  // The stop's own passengers come first, then those who still need a ride.
  const getRank = (passenger: Passenger): number => {
    const currentStop = stopByPassengerId.get(passenger.id);
    if (stop && currentStop === stop) {
      return 0;
    }
    return currentStop || findOtherRoute(passenger) ? 2 : 1;
  };
  const candidates = (passengers.data ?? [])
    .filter(({ id }) => stop || !stopByPassengerId.has(id))
    .sort((a, b) => getRank(a) - getRank(b));

  const getEmptyTitle = (): string => {
    if (candidates.length > 0) {
      return t('common.noMatches');
    }
    return t(
      passengers.data?.length ? 'route.picker.allAdded' : 'route.picker.none',
    );
  };

  const describePassenger = (passenger: Passenger): string => {
    const currentStop = stopByPassengerId.get(passenger.id);
    const otherRoute = findOtherRoute(passenger);
    return [
      passenger.homeAddress,
      !stop && !passenger.homeCoordinates && t('route.picker.notOnMap'),
      currentStop &&
        currentStop !== stop &&
        t('route.picker.atStop', {
          stopNumber: listStops(draft).indexOf(currentStop) + 1,
        }),
      otherRoute && t('route.picker.onRoute', { name: otherRoute }),
    ]
      .filter(Boolean)
      .join(' · ');
  };

  return {
    passengers,
    query,
    matches: filterByQuery(
      candidates,
      query,
      ({ name, homeAddress }) => `${name} ${homeAddress}`,
    ),
    selection: findPassengers(selectedIds),
    emptyTitle: getEmptyTitle(),
    setQuery,
    togglePassenger: ({ id }) =>
      setSelectedIds(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    describePassenger,
  };
}
