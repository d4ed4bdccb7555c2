import type {
  SocketGreeting,
  SocketMessage,
} from '../../../core/api.generated';

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const READY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface LiveSocketOptions {
  apiBaseUrl: string;
  greeting: SocketGreeting;
  onMessage: (message: SocketMessage) => void;
  onUnauthenticated: () => void;
}

export interface LiveSocket {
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
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** failureCount,
      MAX_RETRY_DELAY_MS,
    );
    failureCount += 1;
    // Jitter keeps every phone from returning at once after a server restart.
    timer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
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
