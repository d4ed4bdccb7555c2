import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../core/api.context';
import { useConfirm, useToast } from '../../shared/hooks';
import { useCurrentUser, useSession } from '../auth';
import { useUnsentWriteCount } from '../trip';
import { listUsers } from '../user';
import { deleteCurrentUser } from './settings.repository';

/** Returns the function that asks for confirmation, deletes the account and signs out. */
export function useAccountDeletion(): () => void {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const user = useCurrentUser();
  const { signOut } = useSession();
  const unsentCount = useUnsentWriteCount();

  /** The server deletes an organisation together with its only active user. */
  const isOnlyActiveUser = async (): Promise<boolean> =>
    user.role === 'coordinator' &&
    (await listUsers(api)).every(
      other => other.id === user.id || !other.active,
    );

  const deletion = useMutation({
    onError: toast.showError,
    mutationFn: async () => {
      const audience = user.role === 'family' ? 'family' : 'staff';
      const consequence = (await isOnlyActiveUser()) ? 'onlyUser' : audience;
      const isConfirmed = await confirm({
        title: t('settings.deleteAccount.question', { name: user.displayName }),
        message: t(`settings.deleteAccount.message.${consequence}`, {
          organisation: user.organisation.name,
        }),
        confirmLabel: t('settings.deleteAccount.label'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteCurrentUser(api);
        await signOut();
      }
    },
  });

  return () =>
    unsentCount > 0
      ? toast.showFailure(t('settings.deleteAccount.unsent'))
      : deletion.mutate();
}
