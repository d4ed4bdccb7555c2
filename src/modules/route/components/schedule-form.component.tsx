import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RouteSchedule } from '../../../core/api.generated';
import {
  Button,
  DateTimeField,
  EmptyState,
  ErrorBanner,
  SelectField,
  WeekdayField,
} from '../../../shared/components';
import { DEFAULT_START_TIMES, WEEKDAYS } from '../../../shared/domain/calendar';
import { useDialogDiscardGuard } from '../../../shared/hooks';
import { useDrivers } from '../../user';
import type { RouteDraft } from '../domain/route-draft';

interface ScheduleFormProps {
  draft: RouteDraft;
  /** Receives undefined when the route should stop repeating. */
  onSubmit: (schedule: RouteSchedule | undefined) => void;
  /** Called before another screen opens. */
  onLeave: () => void;
}

export function ScheduleForm({
  draft,
  onSubmit,
  onLeave,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drivers = useDrivers();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: draft.schedule ?? {
      weekdays: WEEKDAYS.slice(0, 5),
      plannedStart: DEFAULT_START_TIMES[draft.type],
      driverId: '',
    },
    resolver: zodResolver(
      z.object({
        weekdays: z
          .array(z.enum(WEEKDAYS))
          .min(1, t('route.schedule.weekdaysRequired')),
        plannedStart: z.string(),
        driverId: z.string().min(1, t('route.schedule.driverRequired')),
      }),
    ),
  });
  useDialogDiscardGuard(formState.isDirty);
  const weekdays = useController({ control, name: 'weekdays' });
  const plannedStart = useController({ control, name: 'plannedStart' });
  const driverId = useController({ control, name: 'driverId' });
  const driverOptions = (drivers.data ?? []).map(driver => ({
    value: driver.id,
    label: driver.displayName,
  }));
  const inviteDriver = (): void => {
    onLeave();
    navigation.navigate('PersonForm', { role: 'driver' });
  };
  if (drivers.data?.length === 0 && !draft.schedule) {
    return (
      <EmptyState
        icon="person-add"
        title={t('route.schedule.noDrivers')}
        message={t('route.schedule.noDriversMessage')}
        action={{
          label: t('route.schedule.inviteDriver'),
          icon: 'add',
          onPress: inviteDriver,
        }}
      />
    );
  }
  return (
    <>
      <WeekdayField
        label={t('route.schedule.weekdays')}
        error={weekdays.fieldState.error?.message}
        values={weekdays.field.value}
        onChange={weekdays.field.onChange}
      />
      <DateTimeField
        mode="time"
        label={t('route.schedule.start')}
        value={plannedStart.field.value}
        onChange={plannedStart.field.onChange}
      />
      <SelectField
        label={t('route.schedule.driver')}
        placeholder={t('route.schedule.driverPlaceholder')}

        emptyMessage={t('route.schedule.noDrivers')}
        icon="person-outline"
        options={driverOptions}
        error={driverId.fieldState.error?.message}
        value={driverId.field.value}
        onChange={driverId.field.onChange}
      />
      {drivers.isLoadingError && <ErrorBanner error={drivers.error} />}
      <Button
        label={t('common.done')}
        onPress={handleSubmit(schedule => onSubmit(schedule))}
      />
      {draft.schedule && (
        <Button
          label={t('route.schedule.clear')}
          variant="dangerText"
          isCompact
          onPress={() => onSubmit(undefined)}
        />
      )}
    </>
  );
}
