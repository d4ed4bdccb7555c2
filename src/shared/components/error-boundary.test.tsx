import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { createI18n } from '../i18n/create-i18n';
import { ErrorBoundary } from './error-boundary.component';

test('Retry renders a crashed screen again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>Content</Text>;
  }
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
