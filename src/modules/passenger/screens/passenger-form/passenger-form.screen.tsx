import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../../core/api.generated';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  ScrollBody,
  SectionHeader,
} from '../../../../shared/components';
import { useDescribeError } from '../../../../shared/hooks';
import { PassengerLoader } from '../../components/passenger-loader.component';
import { ContactFields } from './contact-fields.component';
import { usePassengerFormViewModel } from './passenger-form.view-model';
import { PhotoField } from './photo-field.component';
import { RideFields } from './ride-fields.component';

export function PassengerFormScreen({
  route,
}: ScreenProps<'PassengerForm'>): ReactElement {
  const passengerId = route.params?.passengerId;
  return passengerId ? (
    <PassengerLoader
      passengerId={passengerId}
      renderScreen={passenger => <PassengerForm passenger={passenger} />}
    />
  ) : (
    <PassengerForm />
  );
}

function PassengerForm({ passenger }: { passenger?: Passenger }): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const viewModel = usePassengerFormViewModel(passenger);
  const { control, error } = viewModel;
  return (
    <Screen
      title={t(
        passenger ? 'passenger.form.editTitle' : 'passenger.form.newTitle',
      )}
      subtitle={passenger?.name ?? t('passenger.form.newSubtitle')}
      footer={
        <>
          {viewModel.hasPhotoFailed ? (
            <Banner
              tone="danger"
              title={t('passenger.photo.uploadFailed')}
              message={describeError(error)}
            />
          ) : (
            <ErrorBanner error={error} />
          )}
          <Button
            label={t('common.save')}
            isLoading={viewModel.isSaving}
            onPress={viewModel.savePassenger}
          />
        </>
      }
    >
      <ScrollBody>
        <PhotoField
          passenger={passenger}
          photo={viewModel.photo}
          onChange={viewModel.setPhoto}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('passenger.field.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SectionHeader title={t('passenger.section.rides')} />
        <RideFields
          control={control}
          centre={viewModel.centre}
          routeNames={passenger?.routes.map(({ name }) => name) ?? []}
        />
        <SectionHeader title={t('passenger.section.contacts')} />
        <ContactFields control={control} />
        <SectionHeader title={t('passenger.section.notes')} />
        <FormTextField
          control={control}
          name="driverNote"
          label={t('passenger.field.driverNote')}
          hint={t('passenger.field.driverNoteHint')}
          multiline
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('passenger.field.notes')}
          hint={t('passenger.field.notesHint')}
          multiline
        />
        <FormTextField
          control={control}
          name="reference"
          label={t('passenger.field.reference')}
          hint={t('passenger.field.referenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ScrollBody>
    </Screen>
  );
}
