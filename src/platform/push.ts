import type { Notice } from '../core/api.generated';

export interface PushGateway {
  /** Starts delivery of the notices that the server addresses to `pushId`. */
  register: (pushId: string) => Promise<void>;
  /** Returns the function that removes `handler`. */
  onNotice: (handler: (notice: Notice) => void) => () => void;
}

/** The signed-in session's connection to the server. */
export interface NoticeSource {
  registerPushId: (pushId: string) => Promise<void>;
  /** Returns the function that removes `listener`. */
  subscribe: (listener: (notice: Notice) => void) => () => void;
  /** Words a notice in the user's language. */
  describeNotice: (notice: Notice) => { title: string; body: string };
}

export type PushGatewayFactory = (source: NoticeSource) => PushGateway;
