import { MINUTE } from '../durations.js';
import { ApiError } from '../errors.js';
import { createAllowances } from './allowances.js';
import { codeMail } from './codeMail.js';
import { hash, newCode } from './secrets.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const ADDRESS_CODES = ['hourlyCodes', 'dailyCodes'];
const GUESSES = ['clientGuesses', 'addressGuesses'];

const hashesOf = (email, code) => ({
  addressHash: hash(email),
  codeHash: hash(`${email} ${code}`),
});

/** One-time sign-in codes. An address has one at a time. A caller is `{ email, ip }`. */
export function createCodes({ store, mailer, now }) {
  const allowances = createAllowances(store);

  return {
    async send(caller) {
      await allowances.spend(caller, ['clientCodes', ...ADDRESS_CODES]);
      const code = newCode();
      const expiresAt = new Date(now() + CODE_MINUTES * MINUTE);
      await store.putCode({ ...hashesOf(caller.email, code), expiresAt, tries: 0 });

      try {
        await mailer.send({ to: caller.email, ...codeMail({ code, minutes: CODE_MINUTES }) });
      } catch (cause) {
        await allowances.refund(caller, ADDRESS_CODES);
        const message = 'The e-mail could not be sent. Check the address and try again.';
        throw new ApiError(503, 'mail_not_sent', message, { cause });
      }
    },

    async redeem(caller, code) {
      // A try is counted before it is judged, or guesses sent at once would all slip under a limit.
      await allowances.spend(caller, GUESSES);
      const hashes = hashesOf(caller.email, code);
      const held = await store.countTry(hashes.addressHash);
      const isLive = held && held.tries <= TRIES_PER_CODE && now() < held.expiresAt.getTime();
      if (!isLive || !(await store.takeCode(hashes))) {
        throw new ApiError(400, 'code_not_accepted', 'Code not accepted, ask for a new one');
      }
      await allowances.refund(caller, [...GUESSES, ...ADDRESS_CODES]);
    },
  };
}
