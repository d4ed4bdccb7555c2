import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../core/api.generated';
import {
  AppText,
  assistanceIcons,
  Avatar,
  Chip,
  Column,
  PassengerStatusChip,
  Row,
} from '../../../shared/components';
import type { PassengerWithRecord } from '../../../shared/domain/trip-passengers';
import { CallButton } from './call-button.component';

interface PassengerProfileProps {
  trip: Trip;
  passenger: PassengerWithRecord;
  caption?: string;
  hasStatus?: boolean;
  /** Adds the assistance needs and the warnings. */
  hasCareDetails?: boolean;
  /** Replaces the call button that comes with the care details. */
  trailing?: ReactNode;
}

export function PassengerProfile({
  trip,
  passenger,
  caption,
  hasStatus,
  hasCareDetails,
  trailing = hasCareDetails && <CallButton passenger={passenger} />,
}: PassengerProfileProps): ReactElement {
  const { t } = useTranslation();
  const careChips = hasCareDetails ? listCareChips(t, trip, passenger) : [];
  const chipCount = careChips.length + (hasStatus ? 1 : 0);
  const chips = (
    <Row gap="xs" isWrapping>
      {hasStatus && <PassengerStatusChip trip={trip} passenger={passenger} />}
      {careChips.map(chip => (
        <Chip key={chip.label} {...chip} />
      ))}
    </Row>
  );
  // Several chips would stack in the column beside the photo, so they get the full width.
  return (
    <Column gap="sm">
      <Row>
        <Avatar name={passenger.name} photoUrl={passenger.photoUrl} size={60} />
        <Column gap="xs" isFlexible>
          <AppText variant="heading">{passenger.name}</AppText>
          {!!caption && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
          {chipCount === 1 && chips}
        </Column>
        {trailing}
      </Row>
      {chipCount > 1 && chips}
    </Column>
  );
}

/** Only the needs and warnings that affect what the driver does next with `passenger`. */
function listCareChips(
  t: TFunction,
  trip: Trip,
  passenger: PassengerWithRecord,
): ComponentProps<typeof Chip>[] {
  const { status } = passenger.record;
  if (status === 'DroppedOff' || status === 'Absent') {
    return [];
  }
  const chips: ComponentProps<typeof Chip>[] = passenger.assistance.map(
    assistance => ({
      icon: assistanceIcons[assistance],
      label: t(`common.assistance.${assistance}`),
    }),
  );
  if (
    passenger.handoverRequired &&
    trip.type === 'afternoon' &&
    status === 'PickedUp'
  ) {
    chips.push({
      icon: 'people',
      tone: 'primary',
      label: t('trip.passenger.mustBeMet'),
    });
  }
  if (passenger.addedForDay && status === 'Pending') {
    chips.push({
      icon: 'add-circle',
      tone: 'primary',
      label: t('trip.passenger.addedForDay'),
    });
  }
  if (passenger.missedMorningTrip && status === 'Pending') {
    chips.push({
      icon: 'warning',
      tone: 'warning',
      label: t('trip.passenger.missedMorningTrip'),
    });
  }
  return chips;
}
