import { once } from 'node:events';
import { createServer } from 'node:http';

import { SECOND } from './durations.js';

export const LOOPBACK = '127.0.0.1';

// Longer than a proxy's usual minute, so that it never reuses a connection that we just closed.
const KEEP_ALIVE = 65 * SECOND;
const SHUTDOWN_GRACE = 10 * SECOND;
const IDLE_CHECK = 50;

/** Serves `app`. `close()` takes no new connections and lets requests under way finish. */
export async function listen(app, { port = 0, host = LOOPBACK } = {}) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE }, app).listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host}:${server.address().port}`,

    async close() {
      // Node closes only the connections that are idle now, not those that finish later.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(deadline);
    },
  };
}
