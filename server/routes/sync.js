import { fields, LIMITS } from '@forewhisker/schema';
import { json, Router } from 'express';
import { z } from 'zod/v3';

import { ApiError } from '../errors.js';
import { parseInput } from '../http/parseInput.js';
import { pull } from '../sync/pull.js';
import { push } from '../sync/push.js';

const pushBody = z.object({ changes: z.custom(Array.isArray) });
const pullQuery = z.object({ since: fields.timestamp.transform(Date.parse).optional() });
const catPath = z.object({ id: fields.id });

export function syncRoutes({ store, now, signedIn }) {
  const router = Router();

  router.get('/sync', signedIn, async (req, res) => {
    const { since } = parseInput(pullQuery, req.query, '"since" must be one ISO 8601 timestamp.');
    res.json(await pull(store, req.session, since));
  });

  router.post('/sync', signedIn, json({ limit: LIMITS.bodyBytes }), async (req, res) => {
    const { changes } = parseInput(pushBody, req.body, 'Send JSON with a list of "changes".');
    if (changes.length > LIMITS.changesPerCall) {
      throw new ApiError(
        413,
        'too_large',
        `Send at most ${LIMITS.changesPerCall} changes at once.`,
      );
    }
    res.json({ results: await push(store, req.session, changes, now()) });
  });

  router.delete('/cats/:id', signedIn, async (req, res) => {
    const notACat = 'This is not the id of a cat.';
    const { id } = parseInput(catPath, req.params, notACat);
    const record = { id, updatedAt: new Date(now()).toISOString() };
    const [result] = await push(store, req.session, [{ op: 'delete', type: 'cat', record }], now());
    if (result.status === 'refused') throw new ApiError(400, 'invalid_request', notACat);
    res.sendStatus(204);
  });

  return router;
}
