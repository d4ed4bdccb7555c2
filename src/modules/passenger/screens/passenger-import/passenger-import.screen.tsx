import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScrollBody,
  UploadProgress,
} from '../../../../shared/components';
import { ImportReport } from './import-report.component';
import {
  type PassengerImportViewModel,
  usePassengerImportViewModel,
} from './passenger-import.view-model';

export function PassengerImportScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = usePassengerImportViewModel();
  const { report, errorMessage } = viewModel;
  return (
    <Screen
      title={t('passenger.import.title')}
      subtitle={viewModel.fileName}
      footer={
        <>
          {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
          <ImportActions viewModel={viewModel} />
        </>
      }
    >
      {report ? (
        <ImportReport report={report} isImported={viewModel.isImported} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="document-text"
            title={t('passenger.import.introTitle')}
            message={t('passenger.import.introMessage')}
            secondaryAction={{
              label: t('passenger.import.shareTemplate'),
              icon: 'share-outline',
              isLoading: viewModel.isSharingTemplate,
              onPress: viewModel.shareTemplate,
            }}
          />
          <Banner message={t('passenger.import.format')} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function ImportActions({
  viewModel,
}: {
  viewModel: PassengerImportViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report, progress, chooseFile } = viewModel;
  if (progress) {
    return <UploadProgress {...progress} />;
  }
  if (!report) {
    return (
      <Button
        label={t('passenger.import.choose')}
        icon="document-outline"
        onPress={chooseFile}
      />
    );
  }
  if (viewModel.isImported) {
    return <Button label={t('common.done')} onPress={navigation.goBack} />;
  }
  const writableCount = report.createdCount + report.updatedCount;
  return (
    <>
      {writableCount > 0 && (
        <Button
          label={t('passenger.import.confirm', { count: writableCount })}
          onPress={viewModel.importFile}
        />
      )}
      <Button
        label={t('passenger.import.chooseAnother')}
        variant={writableCount > 0 ? 'text' : 'primary'}
        isCompact={writableCount > 0}
        onPress={chooseFile}
      />
    </>
  );
}
