import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../../core/api.generated';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Button,
  IconButton,
  Screen,
  ScrollBody,
  StaleBanner,
} from '../../../../shared/components';
import { PassengerLoader } from '../../components/passenger-loader.component';
import { usePassengers } from '../../passenger.queries';
import { AbsenceSection } from './absence-section.component';
import { ContactSection } from './contact-section.component';
import { CredentialSection } from './credential-section.component';
import { NoteSection } from './note-section.component';
import { usePassengerDetailViewModel } from './passenger-detail.view-model';
import { ProfileCard } from './profile-card.component';
import { RideSection } from './ride-section.component';

export function PassengerDetailScreen({
  route,
}: ScreenProps<'PassengerDetail'>): ReactElement {
  const { passengerId, isNew = false } = route.params;
  return (
    <PassengerLoader
      passengerId={passengerId}
      renderScreen={passenger => (
        <PassengerDetail passenger={passenger} isNew={isNew} />
      )}
    />
  );
}

function PassengerDetail({
  passenger,
  isNew,
}: {
  passenger: Passenger;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePassengers();
  const { isDeleting, confirmDeletion } =
    usePassengerDetailViewModel(passenger);
  const openForm = (): void =>
    navigation.navigate('PassengerForm', { passengerId: passenger.id });
  return (
    <Screen
      title={t('passenger.detail.title')}
      subtitle={passenger.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={openForm}
        />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <StaleBanner query={query} />
        <ProfileCard passenger={passenger} />
        <CredentialSection passenger={passenger} isNew={isNew} />
        <RideSection passenger={passenger} onEdit={openForm} />
        <AbsenceSection passenger={passenger} />
        <ContactSection passenger={passenger} onEdit={openForm} />
        <NoteSection passenger={passenger} />
        <Button
          label={t('passenger.deletion.action')}
          icon="trash-outline"
          variant="dangerText"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      </ScrollBody>
    </Screen>
  );
}
