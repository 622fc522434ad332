import ipaddr from 'ipaddr.js';

import { DAY, HOUR, MINUTE, SECOND } from '../durations.js';
import { ApiError } from '../errors.js';
import { hash } from './secrets.js';

const perAddress = ({ email }) => email;

// One IPv6 subscriber holds a whole /64, and could use a new address for each request.
function perClient({ ip }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

// A mobile carrier puts many owners behind one IP address, so a client's allowances are wider.
export const ALLOWANCES = {
  clientCodes: { points: 600, window: HOUR, keyOf: perClient },
  hourlyCodes: { points: 10, window: HOUR, keyOf: perAddress },
  dailyCodes: { points: 30, window: DAY, keyOf: perAddress },
  clientGuesses: { points: 60, window: HOUR, keyOf: perClient },
  addressGuesses: { points: 20, window: DAY, keyOf: perAddress },
};

function tooManyTries(wait) {
  const [length, unit] = wait > HOUR ? [HOUR, 'hour'] : [MINUTE, 'minute'];
  const when = new Intl.RelativeTimeFormat('en').format(Math.ceil(wait / length), unit);
  return new ApiError(429, 'rate_limited', `Too many tries. Try again ${when}.`, {
    retryAfterSeconds: Math.ceil(wait / SECOND),
  });
}

/** Counts what a caller, `{ email, ip }`, does against the named allowances. */
export function createAllowances(store) {
  const limiters = Object.fromEntries(
    Object.entries(ALLOWANCES).map(([name, { points, window }]) => [
      name,
      store.createLimiter({ keyPrefix: name, points, duration: window / SECOND }),
    ]),
  );
  const keyFor = (name, caller) => hash(ALLOWANCES[name].keyOf(caller));

  return {
    /** In order, so that a caller whom one allowance stops does not drain those after it. */
    async spend(caller, names) {
      for (const name of names) {
        await limiters[name].consume(keyFor(name, caller)).catch((refusal) => {
          if (refusal instanceof Error) throw refusal;
          throw tooManyTries(Math.max(refusal.msBeforeNext, SECOND));
        });
      }
    },

    async refund(caller, names) {
      for (const name of names) await limiters[name].reward(keyFor(name, caller));
    },
  };
}
