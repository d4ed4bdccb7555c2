import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../../../core/api.context';
import type { AddressImportReport } from '../../../../core/api.generated';
import { queryKeys } from '../../../../core/query-keys';
import type { LocalFile } from '../../../../platform/files';
import { usePlatform } from '../../../../platform/platform.context';
import { useToast } from '../../../../shared/hooks';
import { importAddresses } from '../../address.repository';

const SOURCE_URL = 'https://openaddresses.io';

interface AddressImportViewModel {
  fileName: string | undefined;
  isImporting: boolean;
  uploadedFraction: number;
  report: AddressImportReport | undefined;
  error: unknown;
  chooseFile: () => void;
  openSourceWebsite: () => void;
}

export function useAddressImportViewModel(): AddressImportViewModel {
  const api = useApi();
  const { device, files } = usePlatform();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const upload = useMutation({
    mutationFn: async (file: LocalFile) => {
      setUploadedFraction(0);
      const form = new FormData();
      await files.appendToForm(form, 'file', file);
      return importAddresses(api, form, setUploadedFraction);
    },
    onSuccess: () =>
      queryClient.removeQueries({ queryKey: queryKeys.addresses }),
  });
  return {
    fileName: upload.variables?.name,
    isImporting: upload.isPending,
    uploadedFraction,
    report: upload.data,
    error: upload.error,
    chooseFile: () => {
      files
        .pickSpreadsheet()
        .then(file => file && upload.mutate(file))
        .catch(showError);
    },
    openSourceWebsite: () => {
      device.openUrl(SOURCE_URL).catch(showError);
    },
  };
}
