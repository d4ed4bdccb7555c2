export interface CaughtMail {
  /** Increases with each message. */
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Returns the code in the subject of the latest sign-in message. */
export function findSignInCode(messages: CaughtMail[]): string | undefined {
  return messages.flatMap(mail => mail.subject.match(/\b\d{6}\b/) ?? []).at(-1);
}

/** Without `recipient`, keeps all messages. */
export function filterMail(
  messages: CaughtMail[],
  recipient?: string | null,
): CaughtMail[] {
  return messages.filter(mail => !recipient || mail.to === recipient);
}
