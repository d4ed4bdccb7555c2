import { useState, type ReactElement } from 'react';
import { describeInstallation } from '../../api/installation';
import { demoLogins } from '../../demo/logins';
import type { DeviceController } from '../../stand-ins/device-controller';
import { getLoginSession } from './backend';

interface LoginSectionProps {
  controller: DeviceController;
  onRestart: () => void;
}

export function LoginSection({
  controller,
  onRestart,
}: LoginSectionProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState('');

  async function switchUser(email: string): Promise<void> {
    try {
      const { token, storageEntries } = await describeInstallation(
        await getLoginSession(email),
      );
      // As on a new installation, the app keeps nothing of the former user.
      localStorage.clear();
      Object.assign(localStorage, storageEntries);
      controller.setState({ token, cachedPhotos: {} });
      onRestart();
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <section>
      <h2>Test logins</h2>
      <div className="row">
        {Object.values(demoLogins).map(email => (
          <button key={email} onClick={() => switchUser(email)}>
            {email}
          </button>
        ))}
        <button onClick={onRestart}>Restart the app</button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
