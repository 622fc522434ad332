import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { LOOPBACK } from '../../server/listen.js';
import { SetupError } from './SetupError.js';

const PRIVATE_IPV4 = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|wg)/i;

/** The preferred port, or any free one if that is taken. */
export async function freePort(preferred) {
  const probe = createServer().listen(preferred, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE' && preferred !== 0) return freePort(0);
    throw error;
  }
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** This computer's address on the local network, read from its interfaces without probing. */
export function lanAddress() {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    Object.entries(networkInterfaces())
      .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
      .find((candidate) => PRIVATE_IPV4.test(candidate.address))?.address;
  if (address) return address;

  throw new SetupError(
    'No local network was found. Join the same Wi-Fi as the phone, or set\n' +
      'REACT_NATIVE_PACKAGER_HOSTNAME to the address at which the phone reaches this computer.',
  );
}
