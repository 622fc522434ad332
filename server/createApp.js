import express from 'express';
import helmet from 'helmet';
import { pino } from 'pino';

import { createCodes } from './auth/codes.js';
import { createSessions } from './auth/sessions.js';
import { answerError, refuseUnknownRoute } from './http/answerError.js';
import { forbidCaching, requireHttps, requireSession } from './http/guards.js';
import { logRequests } from './logging.js';
import { createPhotos } from './photos/photos.js';
import { accountRoutes } from './routes/account.js';
import { healthRoutes } from './routes/health.js';
import { mediaRoutes } from './routes/media.js';
import { syncRoutes } from './routes/sync.js';

/** The whole API as an Express app. docs/server.md describes what `store` and `mailer` provide. */
export function createApp({ store, mailer, logger = pino({ enabled: false }), now = Date.now }) {
  const codes = createCodes({ store, mailer, now });
  const sessions = createSessions({ store, now });
  const photos = createPhotos({ store, now });
  const signedIn = requireSession(sessions);

  return express()
    .set('trust proxy', 'loopback')
    .disable('etag')
    .use(logRequests(logger), helmet(), forbidCaching, requireHttps)
    .use(healthRoutes({ store }))
    .use(syncRoutes({ store, now, signedIn }))
    .use(mediaRoutes({ photos, signedIn }))
    .use(accountRoutes({ codes, sessions, signedIn }))
    .use(refuseUnknownRoute, answerError);
}
