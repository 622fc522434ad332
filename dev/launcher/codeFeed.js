import cors from 'cors';
import express from 'express';

import { listen, LOOPBACK } from '../../server/listen.js';

/** Sends `{ to, code }` as a server-sent event for each mail, so that the page can show it. */
export async function startCodeFeed({ appOrigins }) {
  const subscribers = new Set();

  const app = express().get('/codes', cors({ origin: appOrigins }), (req, res) => {
    // CORS alone would not stop a web page that points its own host name at loopback.
    if (req.hostname !== LOOPBACK) return res.sendStatus(403);
    subscribers.add(res);
    res.on('close', () => subscribers.delete(res));
    res.set({ 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' }).flushHeaders();
  });
  const server = await listen(app);

  return {
    url: `${server.url}/codes`,
    publish({ to, code }) {
      for (const res of subscribers) res.write(`data: ${JSON.stringify({ to, code })}\n\n`);
    },
    close() {
      for (const res of subscribers) res.end();
      return server.close();
    },
  };
}
