import { createTransport } from 'nodemailer';

import { SECOND } from './durations.js';

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

// Nodemailer waits minutes by default, and the app gives up after 10 seconds.
const STEP_TIMEOUT = 6 * SECOND;

export function transportOptions(url) {
  const staysOnThisMachine = LOOPBACK_HOST.test(new URL(url).hostname);
  return {
    url,
    requireTLS: !staysOnThisMachine,
    // A local relay often offers STARTTLS with a certificate that cannot be verified.
    ignoreTLS: staysOnThisMachine,
    dnsTimeout: STEP_TIMEOUT,
    connectionTimeout: STEP_TIMEOUT,
    greetingTimeout: STEP_TIMEOUT,
    socketTimeout: STEP_TIMEOUT,
  };
}

export function createSmtpMailer({ url, from }) {
  const transport = createTransport(transportOptions(url), {
    from,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });

  return {
    async send({ to, subject, text, html }) {
      // Nodemailer reads a string as a list of recipients, and an object as exactly one.
      await transport.sendMail({ to: { name: '', address: to }, subject, text, html });
    },
  };
}
