import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../../core/api-client';
import { useApi } from '../../core/api.context';
import type { Download } from '../../core/download';
import { usePlatform } from '../../platform/platform.context';
import { useConfirm } from './use-confirm.hook';
import { useFormatter } from './use-formatter.hook';
import { useToast } from './use-toast.hook';

const mimeTypes = { csv: 'text/csv', pdf: 'application/pdf' };

interface DownloadToShare {
  download: (api: ApiClient) => Promise<Download>;
  /** The e-mail subject. The file is named after it. */
  title: string;
  extension: keyof typeof mimeTypes;
  /** For a PDF: who is in it, to name those whom its font cannot print. */
  passengers?: { id: string; name: string }[];
}

interface DownloadSharing {
  shareDownload: (file: DownloadToShare) => void;
  isSharing: boolean;
}

/** `title` may hold a user's text, which must not form a path or exceed the 255 bytes of a file name. */
function toFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/[\s\\/:*?"<>|#%.]+/g, ' ').trim();
  return `${[...safeTitle].slice(0, 60).join('')}.${extension}`;
}

/** Downloads a file and opens the share sheet. A failure is shown in a toast. */
export function useShareDownload(): DownloadSharing {
  const { t } = useTranslation();
  const api = useApi();
  const { files } = usePlatform();
  const confirm = useConfirm();
  const { formatList } = useFormatter();
  const { showError } = useToast();

  const confirmIncompleteNames = (names: string[]): Promise<boolean> =>
    confirm({
      title: t('common.incompleteNames.title', { count: names.length }),
      message: t('common.incompleteNames.message', {
        names: formatList(names),
      }),
      confirmLabel: t('common.continue'),
    });

  const sharing = useMutation({
    mutationFn: async (file: DownloadToShare) => {
      const { title, extension, passengers = [] } = file;
      const { base64Content, headers } = await file.download(api);
      const incompleteIds = String(headers['incomplete-passenger-ids'] ?? '');
      const incompleteNames = passengers
        .filter(passenger => incompleteIds.includes(passenger.id))
        .map(passenger => passenger.name);
      if (
        incompleteNames.length === 0 ||
        (await confirmIncompleteNames(incompleteNames))
      ) {
        const name = toFileName(title, extension);
        const mimeType = mimeTypes[extension];
        await files.shareFile({ name, mimeType, base64Content }, title);
      }
    },
    onError: showError,
  });

  return { shareDownload: sharing.mutate, isSharing: sharing.isPending };
}
