import { useEffect } from 'react';
import { useIsOnline, useLanguage } from '../../../shared/hooks';
import { useCurrentUser } from '../../auth';
import { useUpdateCurrentUser } from '../use-update-current-user.hook';

/** Tells the server the app's language, so that e-mails and printed pages match it. */
export function LanguageSync(): null {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isSynced = useCurrentUser().language === language;
  const { mutate: updateUser } = useUpdateCurrentUser();
  useEffect(() => {
    if (!isSynced && isOnline) {
      updateUser({ language });
    }
  }, [isSynced, isOnline, language, updateUser]);
  return null;
}
