import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { CaughtMail } from '../api/mail';
import { LOOPBACK_HOST } from './ports';

export interface MailCatcher {
  port: number;
  /** Oldest first. */
  messages: CaughtMail[];
  stop: () => Promise<void>;
}

/** Starts an SMTP server that keeps every message in memory and forwards none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const to of recipients) {
          const id = messages.length + 1;
          messages.push({ id, to, subject, text, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that resets its connection ends the process.
  smtpServer.on('error', error => console.warn(`Mail catcher: ${error}`));
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
