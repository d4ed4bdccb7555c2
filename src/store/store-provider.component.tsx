import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as ReduxProvider } from 'react-redux';
import { usePlatform } from '../platform/platform.context';
import { FailurePage } from '../shared/components';
import { createI18n, selectLanguage } from '../shared/i18n/create-i18n';
import { PersistorContext } from './hooks';
import { type AppStore, loadAppStore } from './store';

/** Renders `children` once the stored state is loaded, and offers Retry when it cannot be read. */
export function StoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const [result, setResult] = useState<AppStore | 'loading' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (result === 'loading') {
      loadAppStore().then(setResult, () => setResult('failed'));
    }
  }, [result]);

  if (result === 'loading') {
    return null;
  }
  if (result === 'failed') {
    return <ReadFailure onRetry={() => setResult('loading')} />;
  }
  return (
    <ReduxProvider store={result.store}>
      <PersistorContext value={result.persistor}>{children}</PersistorContext>
    </ReduxProvider>
  );
}

/** It uses the phone's language, because the language preference is in the unread state. */
function ReadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { device } = usePlatform();
  const [i18n] = useState(() =>
    createI18n(selectLanguage(device.getLanguageCodes())),
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FailurePage cause="storageFailure" onRetry={onRetry} />
    </I18nextProvider>
  );
}
