import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import type { DeviceController } from '../../stand-ins/device-controller';
import { ActivitySection } from './activity-section';
import { loadCurrentTrip, noCurrentTrip } from './backend';
import { CardSection } from './card-section';
import { FileSection } from './file-section';
import { LoginSection } from './login-section';
import { MailSection } from './mail-section';
import { SettingsSection } from './settings-section';
import { usePolledValue } from './use-polled-value';
import { VehicleSection } from './vehicle-section';

interface PanelProps {
  controller: DeviceController;
  onRestart: () => void;
}

export function Panel({ controller, onRestart }: PanelProps): ReactElement {
  const state = useSyncExternalStore(
    controller.subscribeToState,
    controller.getState,
  );
  const trip = usePolledValue(
    useCallback(() => loadCurrentTrip(state.token), [state.token]),
    noCurrentTrip,
  );

  return (
    <aside className="panel">
      <LoginSection controller={controller} onRestart={onRestart} />
      <MailSection />
      <CardSection controller={controller} passengers={trip.passengers} />
      <VehicleSection controller={controller} stops={trip.stops} />
      <SettingsSection controller={controller} />
      <FileSection controller={controller} />
      <ActivitySection state={state} />
    </aside>
  );
}
