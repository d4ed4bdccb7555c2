import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../core/api.generated';
import {
  AppText,
  AssistanceChip,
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
  return (
    <Row>
      <Avatar name={rider.name} photoUrl={rider.photoUrl} size={60} />
      <Column gap="xs" isFlexible>
        <AppText variant="heading">{rider.name}</AppText>
        {!!caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        <Row gap="xs" isWrapping>
          {hasStatus && <RiderStatusChip trip={trip} rider={rider} />}
          {hasCareDetails && <CareChips trip={trip} rider={rider} />}
        </Row>
      </Column>
      {trailing}
    </Row>
  );
}

function CareChips({
  trip,
  rider,
}: {
  trip: Trip;
  rider: Rider;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {rider.assistance.map(assistance => (
        <AssistanceChip key={assistance} assistance={assistance} />
      ))}
      {rider.handoverRequired && trip.type === 'afternoon' && (
        <Chip icon="people" tone="primary" label={t('trip.rider.mustBeMet')} />
      )}
      {rider.addedForDay && (
        <Chip
          icon="add-circle"
          tone="primary"
          label={t('trip.rider.addedForDay')}
        />
      )}
      {rider.missedMorningTrip && rider.record.status === 'Pending' && (
        <Chip
          icon="warning"
          tone="warning"
          label={t('trip.rider.missedMorningTrip')}
        />
      )}
    </>
  );
}
