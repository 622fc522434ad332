import { fields } from '@forewhisker/schema';
import { Router } from 'express';
import { z } from 'zod/v3';

import { ApiError } from '../errors.js';
import { parseInput } from '../http/parseInput.js';
import { withUpload } from '../http/uploads.js';

const uploadForm = z.object({ key: fields.id, parentId: fields.id, file: z.instanceof(Buffer) });
const INCOMPLETE = 'This upload lacks its file, key or parent. Add the photo again.';

export function mediaRoutes({ photos, signedIn }) {
  const router = Router();

  router.post(
    '/media',
    signedIn,
    withUpload(async (req, res) => {
      const upload = parseInput(uploadForm, { ...req.body, file: req.file?.buffer }, INCOMPLETE);
      await photos.add(req.session.accountId, upload);
      res.json({ key: upload.key });
    }),
  );

  router.get('/media/:key', signedIn, async (req, res) => {
    const key = fields.id.safeParse(req.params.key).data;
    const jpeg = key && (await photos.jpegOf(req.session.accountId, key));
    if (!jpeg) throw new ApiError(404, 'not_found', 'This photo is not on the server.');
    res.type('jpeg').send(jpeg);
  });

  return router;
}
