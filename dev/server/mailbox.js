import { EventEmitter, once } from 'node:events';

import { CODE_LENGTH } from '@forewhisker/schema';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '../../server/listen.js';

const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * A real SMTP server on loopback that passes nothing on.
 * `onMail` gets `{ to, from, subject, text, html, code }` for each recipient of each mail.
 */
export async function startMailbox({ port = 0, onMail } = {}) {
  const untaken = new Map();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receive(stream, { rcptTo }) {
    const { from, subject, text, html } = await simpleParser(stream);
    const code = text?.match(CODE)?.[0];
    for (const { address: to } of rcptTo) {
      onMail?.({ to, from: from?.text, subject, text, html, code });
      if (code) untaken.set(to, [...(untaken.get(to) ?? []), code]);
    }
    arrivals.emit('mail');
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData: (stream, { envelope }, done) => receive(stream, envelope).then(() => done(), done),
  });
  await new Promise((resolve, reject) =>
    smtp.once('error', reject).listen(port, LOOPBACK, resolve),
  );
  smtp.on('error', (error) => console.warn(`The mailbox lost a connection: ${error.message}`));

  return {
    url: `smtp://${LOOPBACK}:${smtp.server.address().port}`,

    /** The oldest code for the address that has not been taken yet. Waits for one if need be. */
    async nextCode(email) {
      const address = email.trim().toLowerCase();
      while (!untaken.get(address)?.length) await once(arrivals, 'mail');
      return untaken.get(address).shift();
    },

    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
