import type {
  SocketGreeting,
  SocketMessage,
} from '../../src/core/api.generated';
import type { FakeServer } from './fake-server';
import type { StoredNotice } from './state';

const ABNORMAL_CLOSURE = 1006;
const INVALID_SESSION = 4401;

type Handler = ((event: Event) => void) | null;

/** The client end of GET /websocket. It reports notices only; the app polls for the rest. */
export class FakeSocket extends EventTarget {
  static readonly OPEN = 1;
  static readonly CLOSED = 3;

  readyState = 0;
  onopen: Handler = null;
  onmessage: Handler = null;
  onclose: Handler = null;
  private userId?: string;

  constructor(private readonly server: FakeServer) {
    super();
    setTimeout(() => this.connect(), 0);
  }

  send(text: string): void {
    const greeting: SocketGreeting = JSON.parse(text);
    this.userId = this.server.state.findUserByToken(greeting.token)?.id;
    if (this.userId) {
      this.server.state.noticeListeners.add(this.forwardNotice);
      this.deliverMessage({ topic: 'ready' });
    } else {
      this.close(INVALID_SESSION);
    }
  }

  close(code = 1000): void {
    if (this.readyState !== FakeSocket.CLOSED) {
      this.readyState = FakeSocket.CLOSED;
      this.server.state.noticeListeners.delete(this.forwardNotice);
      this.emitEvent('close', { code });
    }
  }

  private connect(): void {
    if (!this.server.isReachable) {
      this.close(ABNORMAL_CLOSURE);
    } else if (this.readyState !== FakeSocket.CLOSED) {
      this.readyState = FakeSocket.OPEN;
      this.emitEvent('open', {});
    }
  }

  private readonly forwardNotice = ({ userId, notice }: StoredNotice): void => {
    if (!this.server.isReachable) {
      this.close(ABNORMAL_CLOSURE);
    } else if (userId === this.userId) {
      this.deliverMessage({ topic: 'notices', noticeId: notice.id });
      this.deliverMessage({ topic: 'familyStatus' });
    }
  };

  private deliverMessage(message: SocketMessage): void {
    this.emitEvent('message', { data: JSON.stringify(message) });
  }

  private emitEvent(type: 'open' | 'message' | 'close', fields: object): void {
    setTimeout(() => {
      const event = Object.assign(new Event(type), fields);
      this[`on${type}`]?.(event);
      this.dispatchEvent(event);
    }, 0);
  }
}
