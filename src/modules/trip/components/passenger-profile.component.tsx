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
  const careRow = careChips.length > 0 && (
    <Row gap="xs" isWrapping>
      {careChips.map(chip => (
        <Chip key={chip.label} {...chip} />
      ))}
    </Row>
  );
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
          {hasStatus ? (
            <Row>
              <PassengerStatusChip trip={trip} passenger={passenger} />
            </Row>
          ) : (
            careRow
          )}
        </Column>
        {trailing}
      </Row>
      {hasStatus && careRow}
    </Column>
  );
}

function listCareChips(
  t: TFunction,
  trip: Trip,
  passenger: PassengerWithRecord,
): ComponentProps<typeof Chip>[] {
  const chips: ComponentProps<typeof Chip>[] = passenger.assistance.map(
    assistance => ({
      icon: assistanceIcons[assistance],
      label: t(`common.assistance.${assistance}`),
    }),
  );
  if (passenger.handoverRequired && trip.type === 'afternoon') {
    chips.push({
      icon: 'people',
      tone: 'primary',
      label: t('trip.passenger.mustBeMet'),
    });
  }
  if (passenger.addedForDay) {
    chips.push({
      icon: 'add-circle',
      tone: 'primary',
      label: t('trip.passenger.addedForDay'),
    });
  }
  if (passenger.missedMorningTrip && passenger.record.status === 'Pending') {
    chips.push({
      icon: 'warning',
      tone: 'warning',
      label: t('trip.passenger.missedMorningTrip'),
    });
  }
  return chips;
}
