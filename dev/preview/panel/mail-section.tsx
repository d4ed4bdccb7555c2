import type { ReactElement } from 'react';
import { findSignInCode } from '../../api/mail';
import { backend } from './backend';
import { usePolledValue } from './use-polled-value';

const VISIBLE_MAIL_COUNT = 4;

export function MailSection(): ReactElement {
  const messages = usePolledValue(backend.listMail, []);

  return (
    <section>
      <h2>Caught mail</h2>
      {messages.length === 0 && (
        <p className="hint">Sign-in codes and notices appear here.</p>
      )}
      {messages
        .slice(-VISIBLE_MAIL_COUNT)
        .reverse()
        .map(mail => (
          <details key={mail.id}>
            <summary>
              <b>{findSignInCode([mail]) ?? mail.subject}</b>{' '}
              <span className="hint">to {mail.to}</span>
            </summary>
            <pre>{mail.text}</pre>
          </details>
        ))}
    </section>
  );
}
