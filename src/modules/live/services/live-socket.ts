import type {
  SocketGreeting,
  SocketMessage,
} from '../../../core/api.generated';
import { getRetryDelayMs } from '../../../core/backoff';

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const READY_TIMEOUT_MS = 15_000;

interface LiveSocketOptions {
  apiBaseUrl: string;
  greeting: SocketGreeting;
  onMessage: (message: SocketMessage) => void;
  onUnauthenticated: () => void;
}

interface LiveSocket {
  /** Replaces the connection at once. One that outlived a suspension or a change of network may be dead. */
  reconnect: () => void;
  close: () => void;
}

/** Keeps one WebSocket connected until it is closed or its session is refused. */
export function openLiveSocket({
  apiBaseUrl,
  greeting,
  onMessage,
  onUnauthenticated,
}: LiveSocketOptions): LiveSocket {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  }

  function scheduleRetry(): void {
    disconnect();
    timer = setTimeout(connect, getRetryDelayMs(failureCount++));
  }

  function connect(): void {
    disconnect();
    timer = setTimeout(scheduleRetry, READY_TIMEOUT_MS);
    socket = new WebSocket(
      `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/websocket`,
    );
    socket.onopen = () => socket?.send(JSON.stringify(greeting));
    socket.onmessage = event => {
      clearTimeout(timer);
      failureCount = 0;
      onMessage(JSON.parse(event.data) as SocketMessage);
    };
    socket.onclose = event => {
      if (event.code === CLOSE_CODE_UNAUTHENTICATED) {
        disconnect();
        onUnauthenticated();
      } else {
        scheduleRetry();
      }
    };
  }

  connect();
  return { reconnect: connect, close: disconnect };
}
