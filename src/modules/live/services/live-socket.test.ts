import { openLiveSocket } from './live-socket';

function openRecordedSocket() {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sockets: RecordedSocket[] = [];
  class RecordedSocket {
    readonly createdAt = Date.now();
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;
    send = jest.fn();
    close = jest.fn();
    constructor(readonly url: string) {
      sockets.push(this);
    }
  }
  Object.assign(globalThis, { WebSocket: RecordedSocket });
  const onUnauthenticated = jest.fn();
  const liveSocket = openLiveSocket({
    apiBaseUrl: 'https://daylift.example/api',
    greeting: { token: 'secret' },
    onMessage: jest.fn(),
    onUnauthenticated,
  });
  function dropConnection(code = 1006) {
    sockets.at(-1)?.onclose?.({ code });
    jest.runOnlyPendingTimers();
  }
  return { sockets, liveSocket, onUnauthenticated, dropConnection };
}

afterEach(() => jest.restoreAllMocks());

test('sends the token in the greeting and not in the URL', () => {
  const [socket] = openRecordedSocket().sockets;

  socket?.onopen?.();

  expect(socket?.url).toBe('wss://daylift.example/api/websocket');
  expect(socket?.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('doubles the retry delay up to a minute', () => {
  const { sockets, dropConnection } = openRecordedSocket();

  Array.from({ length: 7 }).forEach(() => dropConnection());

  expect(sockets.map(socket => socket.createdAt / 1000)).toEqual([
    0, 2, 6, 14, 30, 62, 122, 182,
  ]);
});

test('resets the retry delay once the server has answered', () => {
  const { sockets, dropConnection } = openRecordedSocket();
  dropConnection();

  sockets.at(-1)?.onmessage?.({ data: '{"topic":"ready"}' });
  dropConnection();

  expect(sockets.map(socket => socket.createdAt / 1000)).toEqual([0, 2, 4]);
});

test('replaces a connection that never becomes ready', () => {
  const { sockets } = openRecordedSocket();

  jest.advanceTimersByTime(17_000);

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('reports a revoked session instead of retrying', () => {
  const { sockets, onUnauthenticated, dropConnection } = openRecordedSocket();

  dropConnection(4401);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('does not reconnect after it is closed', () => {
  const { sockets, liveSocket, dropConnection } = openRecordedSocket();

  liveSocket.close();
  dropConnection();

  expect(sockets).toHaveLength(1);
});
