import { useTranslation } from 'react-i18next';
import type { Language } from '../../core/api.generated';
import { selectLanguage } from '../i18n/create-i18n';

/** The language that the app is shown in. */
export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
