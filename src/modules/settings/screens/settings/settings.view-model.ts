import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useApi } from '../../../../core/api.context';
import type {
  CurrentUser,
  NoticeSettings,
} from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import { useConfirm, useToast } from '../../../../shared/hooks';
import { useAppSelector } from '../../../../store/hooks';
import { useCurrentUser, useSession } from '../../../auth';
import { useUnsentWriteCount } from '../../../trip';
import { deleteCurrentUser } from '../../settings.repository';
import {
  type LanguagePreference,
  languageSelected,
} from '../../store/preferences.slice';
import { useUpdateCurrentUser } from '../../use-update-current-user.hook';

interface SettingsViewModel {
  user: CurrentUser;
  appVersion: string;
  language: LanguagePreference;
  noticeSettings: NoticeSettings;
  selectLanguage: (language: LanguagePreference) => void;
  changeNoticeSettings: (settings: NoticeSettings) => void;
  confirmSignOut: () => Promise<void>;
  confirmAccountDeletion: () => Promise<void>;
}

export function useSettingsViewModel(): SettingsViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { device } = usePlatform();
  const user = useCurrentUser();
  const { signOut } = useSession();
  const unsentCount = useUnsentWriteCount();
  const language = useAppSelector(state => state.preferences.language);
  const update = useUpdateCurrentUser();
  const deletion = useMutation({
    mutationFn: () => deleteCurrentUser(api),
    onSuccess: signOut,
    onError: toast.showError,
  });

  return {
    user,
    language,
    appVersion: device.getAppVersion(),
    // A toggle moves at once, and moves back if its request fails.
    noticeSettings:
      (!update.isError && update.variables?.noticeSettings) ||
      user.noticeSettings,
    selectLanguage: selected => dispatch(languageSelected(selected)),
    changeNoticeSettings: noticeSettings =>
      update.mutate({ noticeSettings }, { onError: toast.showError }),
    confirmSignOut: async () => {
      const isConfirmed = await confirm({
        title: t('settings.signOut.question'),
        message:
          unsentCount > 0
            ? t('settings.signOut.unsent', { count: unsentCount })
            : t('settings.signOut.message'),
        confirmLabel: t('settings.signOut.label'),
        isDestructive: unsentCount > 0,
      });
      if (isConfirmed) {
        await signOut();
      }
    },
    confirmAccountDeletion: async () => {
      if (unsentCount > 0) {
        toast.showFailure(t('settings.deleteAccount.unsent'));
        return;
      }
      const isConfirmed = await confirm({
        title: t('settings.deleteAccount.question', { name: user.displayName }),
        message: t(`settings.deleteAccount.message.${user.role}`, {
          organisation: user.organisation.name,
        }),
        confirmLabel: t('settings.deleteAccount.label'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate();
      }
    },
  };
}
