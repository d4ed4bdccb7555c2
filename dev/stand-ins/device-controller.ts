import type { Notice } from '../../src/core/api.generated';
import {
  applyDeviceSetup,
  defaultDeviceState,
  type DeviceSetup,
  type DeviceState,
} from './device-state';

/** Something that happens to the phone once, as opposed to a lasting state. */
export type DeviceInput =
  | { type: 'qrCard'; payload: string; frameCount: number }
  | { type: 'cameraError' }
  | { type: 'nfcCard'; uid: string }
  | { type: 'nfcError' }
  | { type: 'nfcCancellation' }
  | { type: 'notice'; notice: Notice };

type LogName = {
  [Name in keyof DeviceState]: DeviceState[Name] extends unknown[]
    ? Name
    : never;
}[keyof DeviceState];

type StateListener = (state: DeviceState, previous: DeviceState) => void;
type InputListener = (input: DeviceInput) => void;

/** The one object that every stand-in reads from and reports to. */
export class DeviceController {
  private state: DeviceState;
  private readonly stateListeners = new Set<StateListener>();
  private readonly inputListeners = new Set<InputListener>();

  constructor(setup: DeviceSetup = {}) {
    this.state = applyDeviceSetup(defaultDeviceState, setup);
  }

  getState = (): DeviceState => this.state;

  setState = (changes: DeviceSetup): void => {
    const previous = this.state;
    this.state = applyDeviceSetup(previous, changes);
    [...this.stateListeners].forEach(listener =>
      listener(this.state, previous),
    );
  };

  appendToLog<Name extends LogName>(
    name: Name,
    entry: DeviceState[Name][number],
  ): void {
    this.setState({ [name]: [...this.state[name], entry] });
  }

  sendInput(input: DeviceInput): void {
    [...this.inputListeners].forEach(listener => listener(input));
  }

  /** Returns the function that removes `listener`. */
  subscribeToState = (listener: StateListener): (() => void) => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  /** Returns the function that removes `listener`. */
  subscribeToInput(listener: InputListener): () => void {
    this.inputListeners.add(listener);
    return () => this.inputListeners.delete(listener);
  }
}
