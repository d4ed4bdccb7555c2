export { LanguageProvider } from './components/language-provider.component';
export { LanguageSync } from './components/language-sync.component';
export { SettingsScreen } from './screens/settings/settings.screen';
export { preferencesSlice } from './store/preferences.slice';
