import { Router } from 'express';

import { ApiError } from '../errors.js';

export function healthRoutes({ store }) {
  return Router().get('/health', async (_req, res) => {
    await store.ping().catch((cause) => {
      throw new ApiError(503, 'unavailable', 'The database cannot be reached.', { cause });
    });
    res.json({ status: 'ok' });
  });
}
