// Hermes lacks crypto.getRandomValues, which uuid needs, and Intl.PluralRules, which i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app';
import { registerBackgroundTasks } from './src/platform/phone/background-tasks';
import { phonePlatform } from './src/platform/phone/platform';

/** MainActivity and AppDelegate pass `apiBaseUrl` from the build settings. */
function PhoneApp({ apiBaseUrl }) {
  return <App platform={phonePlatform} apiBaseUrl={apiBaseUrl} />;
}

registerBackgroundTasks();
AppRegistry.registerComponent(appName, () => PhoneApp);
