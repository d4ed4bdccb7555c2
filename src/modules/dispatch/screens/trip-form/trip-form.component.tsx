import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  DateTimeField,
  ErrorBanner,
  IconBadge,
  routeTypeAppearances,
  Screen,
  ScrollBody,
  SelectField,
} from '../../../../shared/components';
import type { TripValues } from '../../domain/trip-values';
import {
  type TripFormOptions,
  useTripFormViewModel,
} from './trip-form.view-model';
import { TripWarnings } from './trip-warnings.component';

interface FieldBinding {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** A picked value marks its field as touched, which keeps a route's defaults from replacing it. */
function useFieldBinding(
  control: Control<TripValues>,
  name: keyof TripValues,
): FieldBinding {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: value => {
      field.onChange(value);
      field.onBlur();
    },
  };
}

export function TripForm({
  title,
  ...options
}: TripFormOptions & { title: string }): ReactElement {
  const { routes, drivers, trip } = options;
  const { t } = useTranslation();
  const viewModel = useTripFormViewModel(options);
  const routeField = useFieldBinding(viewModel.control, 'routeId');
  const driverField = useFieldBinding(viewModel.control, 'driverId');
  const dateField = useFieldBinding(viewModel.control, 'date');
  const startField = useFieldBinding(viewModel.control, 'plannedStart');
  const hasStarted = trip !== undefined && trip.state !== 'Scheduled';
  return (
    <Screen
      title={title}
      subtitle={trip?.name}
      footer={
        <>
          <ErrorBanner error={viewModel.error} />
          {/* On a small screen the warning itself may be scrolled out of view. */}
          {viewModel.conflicts.length > 0 && (
            <AppText variant="label" color="warning" isCentered>
              {t('dispatch.form.conflict.summary')}
            </AppText>
          )}
          <Button
            label={t(trip ? 'common.save' : 'dispatch.form.create')}
            isLoading={viewModel.isSaving}
            onPress={viewModel.saveTrip}
          />
        </>
      }
    >
      <ScrollBody>
        {!trip && (
          <SelectField
            {...routeField}
            label={t('dispatch.form.route')}
            placeholder={t('dispatch.form.routePlaceholder')}
            icon="map-outline"
            options={routes.map(({ id, name, type, stops }) => ({
              value: id,
              label: name,
              description: `${t(`common.routeType.${type}`)} · ${t('common.stopCount', { count: stops.length })}`,
              leading: <IconBadge {...routeTypeAppearances[type]} size={40} />,
            }))}
            onChange={viewModel.selectRoute}
          />
        )}
        <SelectField
          {...driverField}
          label={t('common.role.driver')}
          placeholder={t('dispatch.form.driverPlaceholder')}
          icon="person-outline"
          options={drivers.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
            leading: <Avatar name={displayName} size={40} />,
          }))}
        />
        {hasStarted ? (
          <Banner message={t('dispatch.form.startedHint')} />
        ) : (
          <>
            <DateTimeField
              {...dateField}
              mode="date"
              label={t('dispatch.form.date')}
              onChange={viewModel.selectDate}
            />
            <DateTimeField
              {...startField}
              mode="time"
              label={t('dispatch.form.start')}
              hint={trip && t('dispatch.form.oneDayHint')}
            />
          </>
        )}
        <TripWarnings viewModel={viewModel} hasStarted={hasStarted} />
      </ScrollBody>
    </Screen>
  );
}
