import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Organisation } from '../../../../core/api.generated';
import {
  Button,
  ErrorBanner,
  FormTextField,
  QueryScreen,
  Screen,
  ScrollBody,
  TimezoneField,
} from '../../../../shared/components';
import { PlaceField } from '../../../address';
import { ClosureDatesField } from '../../components/closure-dates-field.component';
import { useOrganisation } from '../../user.queries';
import { useOrganisationViewModel } from './organisation.view-model';

export function OrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOrganisation();
  return query.data ? (
    <OrganisationForm organisation={query.data} />
  ) : (
    <QueryScreen title={t('user.organisation.title')} query={query} />
  );
}

function OrganisationForm({
  organisation,
}: {
  organisation: Organisation;
}): ReactElement {
  const { t } = useTranslation();
  const { control, isSaving, error, saveOrganisation } =
    useOrganisationViewModel(organisation);
  const { field: centre } = useController({ control, name: 'centre' });
  const { field: timezone } = useController({ control, name: 'timezone' });
  const { field: closures } = useController({ control, name: 'closureDates' });
  return (
    <Screen
      title={t('user.organisation.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('common.save')}
            isLoading={isSaving}
            onPress={saveOrganisation}
          />
        </>
      }
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label={t('user.organisation.name')}
          autoCapitalize="words"
        />
        <PlaceField
          label={t('user.organisation.centre')}
          hint={t('user.organisation.centreHint')}
          value={
            centre.value && {
              address: centre.value.address,
              coordinates: centre.value,
            }
          }
          onChange={centre.onChange}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('user.organisation.phone')}
          hint={t('user.organisation.phoneHint')}
          inputMode="tel"
        />
        <TimezoneField value={timezone.value} onChange={timezone.onChange} />
        <FormTextField
          control={control}
          name="maxRideMinutes"
          label={t('user.organisation.rideLimit')}
          hint={t('user.organisation.rideLimitHint')}
          inputMode="numeric"
        />
        <ClosureDatesField
          dates={closures.value}
          onChange={closures.onChange}
        />
      </ScrollBody>
    </Screen>
  );
}
