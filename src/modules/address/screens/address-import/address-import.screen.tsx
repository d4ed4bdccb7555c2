import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressImportReport } from '../../../../core/api.generated';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Screen,
  ScrollBody,
  StatRow,
  UploadProgress,
} from '../../../../shared/components';
import { useAddressImportViewModel } from './address-import.view-model';

export function AddressImportScreen({
  navigation,
}: ScreenProps<'AddressImport'>): ReactElement {
  const { t } = useTranslation();
  const viewModel = useAddressImportViewModel();
  const { report, fileName, isImporting, uploadedFraction } = viewModel;
  const progressLabel = t(
    uploadedFraction < 1 ? 'address.import.sending' : 'address.import.reading',
  );
  return (
    <Screen
      title={t('address.import.title')}
      subtitle={fileName}
      footer={
        <>
          {isImporting && (
            <UploadProgress fraction={uploadedFraction} label={progressLabel} />
          )}
          <ErrorBanner error={viewModel.error} />
          {report && (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          )}
          {!isImporting && (
            <Button
              label={t(
                report
                  ? 'address.import.chooseAnother'
                  : 'address.import.choose',
              )}
              icon="document-outline"
              variant={report ? 'outline' : 'primary'}
              onPress={viewModel.chooseFile}
            />
          )}
        </>
      }
    >
      <ScrollBody>
        {report ? (
          <ImportResult report={report} />
        ) : (
          <EmptyState
            icon="map"
            title={t('address.import.introTitle')}
            message={t('address.import.introMessage')}
            secondaryAction={{
              label: t('address.import.openSource'),
              icon: 'open-outline',
              onPress: viewModel.openSourceWebsite,
            }}
          />
        )}
        {!report && <Banner message={t('address.import.format')} />}
      </ScrollBody>
    </Screen>
  );
}

function ImportResult({
  report: { importedCount, duplicateCount, invalidCount },
}: {
  report: AddressImportReport;
}): ReactElement {
  const { t } = useTranslation();
  const hasNew = importedCount > 0;
  return (
    <>
      <EmptyState
        icon={hasNew ? 'checkmark-circle' : 'information-circle'}
        tone={hasNew ? 'success' : 'neutral'}
        title={t(hasNew ? 'address.import.done' : 'address.import.nothingNew')}
      />
      <StatRow
        stats={[
          {
            label: t('address.import.added'),
            value: importedCount,
            color: 'success',
          },
          { label: t('address.import.known'), value: duplicateCount },
          {
            label: t('address.import.skipped'),
            value: invalidCount,
            color: 'warning',
          },
        ]}
      />
      {invalidCount > 0 && (
        <Banner message={t('address.import.skippedReason')} />
      )}
    </>
  );
}
