import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import {
  Avatar,
  IconBadge,
  type Option,
  OptionList,
  QueryPlaceholder,
  type QueryState,
  routeTypeAppearances,
  Sheet,
} from '../../../../shared/components';
import { getStopName } from '../../../../shared/domain/itinerary';
import { useFormatter } from '../../../../shared/hooks';
import { usePassengers } from '../../../passenger';
import { useBoard } from '../../dispatch.queries';
import type { NamedPassenger } from './trip-dialog';
import type { PassengerChanges } from './use-passenger-changes.hook';

interface ChangeSheetProps {
  trip: Trip;
  changes: PassengerChanges;
  onClose: () => void;
}

type PassengerSheetProps = ChangeSheetProps & { passenger: NamedPassenger };

export function AdditionSheet({
  trip,
  changes,
  onClose,
}: ChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const query = usePassengers();
  const tripPassengerIds = new Set(trip.passengers.map(({ id }) => id));
  return (
    <ChoiceSheet
      title={t('dispatch.passenger.add')}
      subtitle={t('dispatch.passenger.oneDay', { date: formatDate(trip.date) })}
      query={query}
      items={query.data?.filter(({ id }) => !tripPassengerIds.has(id)) ?? []}
      describeItem={({ name, homeAddress, photoUrl }) => ({
        label: name,
        description: homeAddress,
        leading: <Avatar name={name} photoUrl={photoUrl} size={40} />,
      })}
      emptyMessage={t('dispatch.passenger.nobodyToAdd')}
      onSelect={passenger => changes.addPassenger(passenger)}
      onClose={onClose}
    />
  );
}

export function StopChoiceSheet({
  trip,
  changes,
  passenger,
  onClose,
}: PassengerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceSheet
      title={t('dispatch.passenger.chooseStop')}
      subtitle={t('dispatch.passenger.chooseStopHint', {
        name: passenger.name,
      })}
      items={trip.stopSnapshot.filter(({ kind }) => kind !== 'centre')}
      describeItem={stop => ({ label: getStopName({ stop }) })}
      emptyMessage={t('dispatch.passenger.noStops')}
      onSelect={stop => changes.addPassenger(passenger, stop.id)}
      onClose={onClose}
    />
  );
}

export function MoveSheet({
  trip,
  changes,
  passenger,
  onClose,
}: PassengerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeOfDay } = useFormatter();
  const query = useBoard(trip.date);
  return (
    <ChoiceSheet
      title={t('dispatch.passenger.moveTitle', { name: passenger.name })}
      subtitle={t('dispatch.passenger.oneDay', { date: formatDate(trip.date) })}
      query={query}
      items={
        query.data?.trips.filter(
          ({ id, type, state }) =>
            id !== trip.id && type === trip.type && state === 'Scheduled',
        ) ?? []
      }
      describeItem={({ name, type, plannedStart, driverName }) => ({
        label: name,
        description: `${formatTimeOfDay(plannedStart)} · ${driverName}`,
        leading: <IconBadge {...routeTypeAppearances[type]} size={40} />,
      })}
      emptyMessage={t(`dispatch.passenger.noOtherTrip.${trip.type}`)}
      onSelect={target => changes.movePassenger(passenger, target.id)}
      onClose={onClose}
    />
  );
}

interface ChoiceSheetProps<Item> {
  title: string;
  subtitle: string;
  /** The source of `items`, when they must be loaded. */
  query?: QueryState;
  items: Item[];
  describeItem: (item: Item) => Omit<Option<string>, 'value'>;
  emptyMessage: string;
  onSelect: (item: Item) => void;
  onClose: () => void;
}

function ChoiceSheet<Item extends { id: string }>({
  query,
  items,
  describeItem,
  emptyMessage,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Item>): ReactElement {
  const selectItem = (itemId: string): void => {
    const item = items.find(({ id }) => id === itemId);
    if (item) {
      sheetProps.onClose();
      onSelect(item);
    }
  };
  return (
    <Sheet {...sheetProps}>
      {query && query.data === undefined ? (
        <QueryPlaceholder query={query} />
      ) : (
        <OptionList
          role="radio"
          options={items.map(item => ({
            value: item.id,
            ...describeItem(item),
          }))}
          selectedValues={[]}
          emptyMessage={emptyMessage}
          onPress={selectItem}
        />
      )}
    </Sheet>
  );
}
