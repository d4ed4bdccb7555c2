import { API_PATH } from '../api/backend';
import type { DeviceController } from '../stand-ins/device-controller';

/** A request to this URL fails with a network error. */
const UNREACHABLE_URL = 'about:invalid';

/**
 * Makes the app's requests and sockets follow the controller's `isOnline`.
 * The page itself stays reachable, as an installed app does.
 */
export function simulateNetwork(controller: DeviceController): void {
  const isOnline = (): boolean => controller.getState().isOnline;
  const apiSockets = new Set<WebSocket>();

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      super.open(method, isOnline() ? url : UNREACHABLE_URL);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (new URL(this.url).pathname.startsWith(API_PATH)) {
        apiSockets.add(this);
        this.addEventListener('close', () => apiSockets.delete(this));
        if (!isOnline()) {
          this.close();
        }
      }
    }
  };

  Object.defineProperty(navigator, 'onLine', { get: isOnline });

  controller.subscribeToState((state, previous) => {
    if (state.isOnline === previous.isOnline) {
      return;
    }
    if (!state.isOnline) {
      apiSockets.forEach(socket => socket.close());
    }
    // NetInfo listens to navigator.connection where it exists, else to the window.
    const { connection } = navigator as { connection?: EventTarget };
    connection?.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event(state.isOnline ? 'online' : 'offline'));
  });
}
