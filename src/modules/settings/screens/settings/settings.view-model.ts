import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type {
  CurrentUser,
  NoticeSettings,
} from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import { useConfirm, useToast } from '../../../../shared/hooks';
import { useAppSelector } from '../../../../store/hooks';
import { useCurrentUser, useSession } from '../../../auth';
import { useUnsentWriteCount } from '../../../trip';
import {
  type LanguagePreference,
  languageSelected,
} from '../../store/preferences.slice';
import { useAccountDeletion } from '../../use-account-deletion.hook';
import { useUpdateCurrentUser } from '../../use-update-current-user.hook';

interface SettingsViewModel {
  user: CurrentUser;
  appVersion: string;
  language: LanguagePreference;
  noticeSettings: NoticeSettings;
  selectLanguage: (language: LanguagePreference) => void;
  changeNoticeSettings: (settings: NoticeSettings) => void;
  confirmSignOut: () => Promise<void>;
  confirmAccountDeletion: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { device } = usePlatform();
  const user = useCurrentUser();
  const { signOut } = useSession();
  const unsentCount = useUnsentWriteCount();
  const language = useAppSelector(state => state.preferences.language);
  const update = useUpdateCurrentUser();
  const confirmAccountDeletion = useAccountDeletion();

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
    confirmAccountDeletion,
  };
}
