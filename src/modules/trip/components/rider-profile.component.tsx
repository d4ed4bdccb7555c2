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
  RiderStatusChip,
  Row,
} from '../../../shared/components';
import type { Rider } from '../../../shared/domain/rider';
import { CallButton } from './call-button.component';

interface RiderProfileProps {
  trip: Trip;
  rider: Rider;
  caption?: string;
  hasStatus?: boolean;
  /** Adds the assistance needs and the warnings. */
  hasCareDetails?: boolean;
  /** Replaces the call button that comes with the care details. */
  trailing?: ReactNode;
}

export function RiderProfile({
  trip,
  rider,
  caption,
  hasStatus,
  hasCareDetails,
  trailing = hasCareDetails && <CallButton passenger={rider} />,
}: RiderProfileProps): ReactElement {
  const { t } = useTranslation();
  const careChips = hasCareDetails ? listCareChips(t, trip, rider) : [];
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
        <Avatar name={rider.name} photoUrl={rider.photoUrl} size={60} />
        <Column gap="xs" isFlexible>
          <AppText variant="heading">{rider.name}</AppText>
          {!!caption && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
          {hasStatus ? (
            <Row>
              <RiderStatusChip trip={trip} rider={rider} />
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
  rider: Rider,
): ComponentProps<typeof Chip>[] {
  const chips: ComponentProps<typeof Chip>[] = rider.assistance.map(
    assistance => ({
      icon: assistanceIcons[assistance],
      label: t(`common.assistance.${assistance}`),
    }),
  );
  if (rider.handoverRequired && trip.type === 'afternoon') {
    chips.push({
      icon: 'people',
      tone: 'primary',
      label: t('trip.rider.mustBeMet'),
    });
  }
  if (rider.addedForDay) {
    chips.push({
      icon: 'add-circle',
      tone: 'primary',
      label: t('trip.rider.addedForDay'),
    });
  }
  if (rider.missedMorningTrip && rider.record.status === 'Pending') {
    chips.push({
      icon: 'warning',
      tone: 'warning',
      label: t('trip.rider.missedMorningTrip'),
    });
  }
  return chips;
}
