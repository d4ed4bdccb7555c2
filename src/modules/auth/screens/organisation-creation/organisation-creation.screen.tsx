import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  ScrollBody,
  TimezoneField,
} from '../../../../shared/components';
import { useOrganisationCreationViewModel } from './organisation-creation.view-model';

export function OrganisationCreationScreen({
  route,
}: ScreenProps<'OrganisationCreation'>): ReactElement {
  const { t } = useTranslation();
  const { email, code } = route.params;
  const { control, isSaving, error, createOrganisation } =
    useOrganisationCreationViewModel(email, code);
  const { field: timezone } = useController({ control, name: 'timezone' });
  return (
    <Screen
      title={t('auth.organisation.title')}
      subtitle={email}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('auth.organisation.submit')}
            isLoading={isSaving}
            onPress={createOrganisation}
          />
        </>
      }
    >
      <ScrollBody>
        <Banner
          tone="primary"
          title={t('auth.organisation.invitedTitle')}
          message={t('auth.organisation.invitedMessage')}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('auth.organisation.name')}
          hint={t('auth.organisation.nameHint')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.organisation.displayName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TimezoneField value={timezone.value} onChange={timezone.onChange} />
      </ScrollBody>
    </Screen>
  );
}
