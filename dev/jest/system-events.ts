import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import type { DeviceController } from '../stand-ins/device-controller';

/** Makes NetInfo's mock follow the controller's `isOnline`. */
export function connectNetInfo(controller: DeviceController): void {
  function getNetworkState(): NetInfoState {
    const { isOnline } = controller.getState();
    return {
      type: isOnline ? 'other' : 'none',
      isConnected: isOnline,
      isInternetReachable: isOnline,
      details: null,
    } as NetInfoState;
  }

  jest.mocked(NetInfo.fetch).mockImplementation(async () => getNetworkState());
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    listener(getNetworkState());
    return controller.subscribeToState((state, previous) => {
      if (state.isOnline !== previous.isOnline) {
        listener(getNetworkState());
      }
    });
  });
}

/** Returns the function that moves the app to the foreground or the background. */
export function connectAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    });

  return status => {
    AppState.currentState = status;
    [...listeners].forEach(listener => listener(status));
  };
}
