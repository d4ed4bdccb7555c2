import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePlatform } from '../../../platform/platform.context';
import { createI18n, selectLanguage } from '../../../shared/i18n/create-i18n';
import { useAppSelector } from '../../../store/hooks';

export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { device } = usePlatform();
  const preference = useAppSelector(state => state.preferences.language);
  const language =
    preference === 'device'
      ? selectLanguage(device.getLanguageCodes())
      : preference;
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
