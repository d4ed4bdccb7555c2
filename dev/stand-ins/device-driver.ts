import type { Notice } from '../../src/core/api.generated';
import type { DeviceInput } from './device-controller';
import type { DeviceSetup, DeviceState, VehiclePosition } from './device-state';

/** How a test runner reaches a `DeviceController`. */
export interface DeviceConnection {
  getState: () => Promise<DeviceState>;
  setState: (changes: DeviceSetup) => Promise<void>;
  sendInput: (input: DeviceInput) => Promise<void>;
  waitUntil: (flag: 'isScanning' | 'isReadingNfc') => Promise<void>;
}

/** Operates the simulated phone, in the same way from Jest and from Playwright. */
export class DeviceDriver {
  constructor(private readonly connection: DeviceConnection) {}

  getState(): Promise<DeviceState> {
    return this.connection.getState();
  }

  setState(changes: DeviceSetup): Promise<void> {
    return this.connection.setState(changes);
  }

  /** Waits for an active scanner, then shows it `payload` in `frameCount` frames. */
  async holdUpCard(payload: string, frameCount = 1): Promise<void> {
    await this.connection.waitUntil('isScanning');
    await this.connection.sendInput({ type: 'qrCard', payload, frameCount });
  }

  /** Reports an error to the mounted scanner or photo camera. */
  failCamera(): Promise<void> {
    return this.connection.sendInput({ type: 'cameraError' });
  }

  tapNfcCard(uid: string): Promise<void> {
    return this.answerNfcRead({ type: 'nfcCard', uid });
  }

  failNfcRead(): Promise<void> {
    return this.answerNfcRead({ type: 'nfcError' });
  }

  /** Dismisses the iOS system sheet. */
  cancelNfcRead(): Promise<void> {
    return this.answerNfcRead({ type: 'nfcCancellation' });
  }

  /** Accepts a stop, whose other fields are ignored. */
  moveVehicle(position: VehiclePosition): Promise<void> {
    return this.setState({ position });
  }

  /** Delivers `notice` through the push gateway, without the server. */
  replayNotice(notice: Notice): Promise<void> {
    return this.connection.sendInput({ type: 'notice', notice });
  }

  goOffline(): Promise<void> {
    return this.setState({ isOnline: false });
  }

  goOnline(): Promise<void> {
    return this.setState({ isOnline: true });
  }

  private async answerNfcRead(input: DeviceInput): Promise<void> {
    await this.connection.waitUntil('isReadingNfc');
    await this.connection.sendInput(input);
  }
}
