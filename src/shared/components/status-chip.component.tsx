import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Assistance,
  PassengerStatus,
  RouteType,
  TripState,
} from '../../core/api.generated';
import type { Tone } from '../theme';
import { Chip } from './chip.component';
import type { IconName } from './icon.component';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const statusAppearances: Record<PassengerStatus, Appearance> = {
  Pending: { icon: 'time', tone: 'neutral' },
  PickedUp: { icon: 'checkmark-circle', tone: 'success' },
  DroppedOff: { icon: 'home', tone: 'primary' },
  Absent: { icon: 'close-circle', tone: 'danger' },
};

export const routeTypeAppearances: Record<RouteType, Appearance> = {
  morning: { icon: 'sunny', tone: 'warning' },
  afternoon: { icon: 'home', tone: 'primary' },
};

export const assistanceIcons: Record<Assistance, IconName> = {
  wheelchair: 'accessibility',
  walker: 'walk',
  escort: 'hand-left',
};

const tripStateAppearances: Record<TripState, Appearance> = {
  Scheduled: { icon: 'time', tone: 'neutral' },
  InProgress: { icon: 'navigate', tone: 'primary' },
  Completed: { icon: 'checkmark-circle', tone: 'success' },
  Cancelled: { icon: 'close-circle', tone: 'danger' },
};

/** `label` replaces the status word, as in "Picked Up at 8:16". */
export function StatusChip({
  status,
  label,
}: {
  status: PassengerStatus;
  label?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      {...statusAppearances[status]}
      label={label ?? t(`common.status.${status}`)}
    />
  );
}

export function TripStateChip({ state }: { state: TripState }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      {...tripStateAppearances[state]}
      label={t(`common.tripState.${state}`)}
    />
  );
}

export function AssistanceChip({
  assistance,
}: {
  assistance: Assistance;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      icon={assistanceIcons[assistance]}
      label={t(`common.assistance.${assistance}`)}
    />
  );
}
