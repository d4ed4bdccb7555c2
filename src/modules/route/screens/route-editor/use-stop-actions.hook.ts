import { useTranslation } from 'react-i18next';
import type { Passenger, Place } from '../../../../core/api.generated';
import { useConfirm, useFormatter, useToast } from '../../../../shared/hooks';
import { usePassengers, useSaveHome } from '../../../passenger';
import {
  addHomes,
  assignPassengers,
  createStop,
  type DraftStop,
  MAX_STOP_COUNT,
  moveStop,
  relocateStop,
} from '../../domain/draft-stops';
import type { OpenDialog } from './editor-dialog';
import type { DraftState } from './use-route-draft.hook';

export interface StopActions {
  startAddingStop: () => void;
  addPlace: (place: Place) => void;
  /** Changes nothing if the route would pass the stop limit. */
  addPassengerHomes: (passengers: Passenger[]) => void;
  /** Saves `place` as the home of `passenger`, then adds their home and those of `remaining`. */
  locateHome: (
    passenger: Passenger,
    place: Place,
    remaining: Passenger[],
  ) => void;
  /** Closes the picker for `passengers`' homes, and says that they were left out. */
  skipHomes: (passengers: Passenger[]) => void;
  setPlace: (stopId: string, place: Place) => void;
  setPassengers: (stopId: string, passengerIds: string[]) => void;
  reorderStop: (fromIndex: number, toIndex: number) => void;
  removeStop: (stop: DraftStop) => Promise<void>;
}

export function useStopActions(
  { draft: { homeStops }, updateDraft }: DraftState,
  openDialog: OpenDialog,
): StopActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showFailure } = useToast();
  const { formatList } = useFormatter();
  const saveHome = useSaveHome();
  const hasPassengers = !!usePassengers().data?.length;
  const setStops = (stops: DraftStop[]): void =>
    updateDraft({ homeStops: stops });

  const checkStopLimit = (homeStopCount: number): boolean => {
    const isWithinLimit = homeStopCount + 1 <= MAX_STOP_COUNT;
    if (!isWithinLimit) {
      showFailure(t('route.stop.limit', { limit: MAX_STOP_COUNT }));
    }
    return isWithinLimit;
  };

  const addPassengerHomes = (passengers: Passenger[]): void => {
    const { stops, unlocated } = addHomes(homeStops, passengers);
    if (!checkStopLimit(stops.length)) {
      return;
    }
    setStops(stops);
    const [passenger, ...remaining] = unlocated;
    openDialog(passenger && { kind: 'unlocatedHome', passenger, remaining });
  };

  return {
    startAddingStop: () => {
      if (checkStopLimit(homeStops.length + 1)) {
        openDialog({ kind: 'stopSource' });
      }
    },
    addPlace: place => {
      const stop = createStop(place);
      setStops([...homeStops, stop]);
      openDialog(
        hasPassengers ? { kind: 'stopPassengers', stopId: stop.id } : undefined,
      );
    },

    addPassengerHomes,
    locateHome: (passenger, { address, lat, lng }, remaining) => {
      const located = {
        ...passenger,
        homeAddress: address,
        homeCoordinates: { lat, lng },
      };
      saveHome(located);
      addPassengerHomes([located, ...remaining]);
    },
    skipHomes: passengers => {
      openDialog(undefined);
      const names = formatList(passengers.map(({ name }) => name));
      showFailure(t('route.stop.notAdded', { names }));
    },
    setPlace: (stopId, place) =>
      setStops(
        homeStops.map(stop =>
          stop.id === stopId ? relocateStop(stop, place) : stop,
        ),
      ),
    setPassengers: (stopId, passengerIds) =>
      setStops(assignPassengers(homeStops, stopId, passengerIds)),
    reorderStop: (fromIndex, toIndex) =>
      setStops(moveStop(homeStops, fromIndex, toIndex)),
    removeStop: async stop => {
      openDialog(undefined);
      const isConfirmed = await confirm({
        title: t('route.stop.removeTitle', { label: stop.label }),
        message:
          stop.passengerIds.length > 0
            ? t('route.stop.removeMessage', { count: stop.passengerIds.length })
            : undefined,
        confirmLabel: t('route.stop.remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        setStops(homeStops.filter(({ id }) => id !== stop.id));
      }
    },
  };
}
