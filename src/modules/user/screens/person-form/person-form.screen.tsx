import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Role, User } from '../../../../core/api.generated';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Field,
  FormTextField,
  QueryScreen,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../../../shared/components';
import { useCurrentUser } from '../../../auth';
import { LinkedPassengersField } from '../../components/linked-passengers-field.component';
import { ROLES } from '../../roles';
import { useUsers } from '../../user.queries';
import { usePersonFormViewModel } from './person-form.view-model';

export function PersonFormScreen({
  route,
}: ScreenProps<'PersonForm'>): ReactElement {
  const { t } = useTranslation();
  const { userId, role = 'driver' } = route.params ?? {};
  const users = useUsers();
  const person = users.data?.find(user => user.id === userId);
  if (!userId || person) {
    return <PersonForm person={person} initialRole={role} />;
  }
  if (!users.isSuccess || users.isFetching) {
    return <QueryScreen title={t('user.people.title')} query={users} />;
  }
  return (
    <Screen title={t('user.people.title')}>
      <ScrollBody>
        <EmptyState
          icon="person-remove"
          tone="neutral"
          title={t('user.person.missing')}
        />
      </ScrollBody>
    </Screen>
  );
}

function PersonForm({
  person,
  initialRole,
}: {
  person?: User;
  initialRole: Role;
}): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { control, isSaving, error, savePerson, toggleActive } =
    usePersonFormViewModel(person, initialRole);
  const { field: role } = useController({ control, name: 'role' });
  const { field: links } = useController({
    control,
    name: 'linkedPassengerIds',
  });
  return (
    <Screen
      title={person?.displayName ?? t('user.people.invite')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t(person ? 'common.save' : 'user.person.sendInvitation')}
            isLoading={isSaving}
            onPress={savePerson}
          />
        </>
      }
    >
      <ScrollBody>
        {person?.active === false && (
          <Banner tone="warning" message={t('user.person.isDeactivated')} />
        )}
        <Field
          label={t('user.person.role')}
          hint={t(`user.person.roleHint.${role.value}`)}
        >
          <SegmentedControl
            choices={ROLES.map(value => ({
              value,
              label: t(`common.role.${value}`),
            }))}
            value={role.value}
            onChange={role.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="displayName"
          label={t('user.person.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('user.person.email')}
          hint={t('user.person.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('user.person.phone')}
          inputMode="tel"
        />
        {role.value === 'family' && (
          <LinkedPassengersField
            passengerIds={links.value}
            onChange={links.onChange}
          />
        )}
        {person && person.id !== currentUser.id && (
          <Button
            label={t(
              person.active
                ? 'user.person.deactivate'
                : 'user.person.reactivate',
            )}
            variant={person.active ? 'dangerText' : 'tinted'}
            onPress={toggleActive}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
