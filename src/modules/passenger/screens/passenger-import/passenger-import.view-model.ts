import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../../../core/api-error';
import { useApi } from '../../../../core/api.context';
import type { PassengerImportReport } from '../../../../core/api.generated';
import type { LocalFile } from '../../../../platform/files';
import { usePlatform } from '../../../../platform/platform.context';
import {
  useDescribeError,
  useInvalidatePlan,
  useShareDownload,
  useToast,
} from '../../../../shared/hooks';
import {
  downloadImportTemplate,
  importPassengers,
} from '../../passenger.repository';

export interface PassengerImportViewModel {
  fileName: string | undefined;
  /** The preview, or the result once `isImported`. */
  report: PassengerImportReport | undefined;
  isImported: boolean;
  /** Undefined unless a request is running. */
  progress: { fraction: number; label: string } | undefined;
  errorMessage: string | undefined;
  isSharingTemplate: boolean;
  chooseFile: () => void;
  importFile: () => void;
  shareTemplate: () => void;
}

export function usePassengerImportViewModel(): PassengerImportViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const { files } = usePlatform();
  const { showError } = useToast();
  const describeError = useDescribeError();
  const invalidatePlan = useInvalidatePlan();
  const { shareDownload, isSharing } = useShareDownload();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const uploadFile = async (
    file: LocalFile,
    dryRun: boolean,
  ): Promise<PassengerImportReport> => {
    setUploadedFraction(0);
    const form = new FormData();
    await files.appendToForm(form, 'file', file);
    return importPassengers(api, form, {
      dryRun,
      onProgress: setUploadedFraction,
    });
  };
  const preview = useMutation({
    mutationFn: (file: LocalFile) => uploadFile(file, true),
  });
  const writing = useMutation({
    mutationFn: (file: LocalFile) => uploadFile(file, false),
    // After a lost reply, the rows may have been stored.
    onSettled: invalidatePlan,
  });

  const previewFile = (file: LocalFile | null): void => {
    if (file) {
      writing.reset();
      preview.mutate(file);
    }
  };

  const getProgress = (): PassengerImportViewModel['progress'] => {
    if (!preview.isPending && !writing.isPending) {
      return undefined;
    }
    const serverStage = writing.isPending ? 'saving' : 'checking';
    const stage = uploadedFraction < 1 ? 'sending' : serverStage;
    return {
      fraction: uploadedFraction,
      label: t(`passenger.import.stage.${stage}`),
    };
  };

  const describeImportError = (error: unknown): string => {
    const code = getApiError(error)?.code;
    return code === 'missing_columns' || code === 'payload_too_large'
      ? t(`passenger.import.error.${code}`)
      : describeError(error);
  };
  const error = writing.error ?? preview.error;

  return {
    fileName: preview.variables?.name,
    report: writing.data ?? preview.data,
    isImported: writing.isSuccess,
    progress: getProgress(),
    errorMessage: error ? describeImportError(error) : undefined,
    isSharingTemplate: isSharing,
    chooseFile: () => {
      files.pickSpreadsheet().then(previewFile).catch(showError);
    },
    importFile: () => preview.variables && writing.mutate(preview.variables),
    shareTemplate: () =>
      shareDownload({
        download: downloadImportTemplate,
        title: t('passenger.import.templateTitle'),
        extension: 'csv',
      }),
  };
}
