import { promisify } from 'node:util';

import { LIMITS } from '@forewhisker/schema';
import multer from 'multer';

import { ApiError } from '../errors.js';

// Uploads wait in memory. One account's share is small, so that it cannot crowd out the others.
const PROCESS_BUDGET = 10 * LIMITS.uploadBytes;
const ACCOUNT_BUDGET = 3 * LIMITS.uploadBytes;

const parseForm = promisify(
  multer({ limits: { fileSize: LIMITS.uploadBytes, files: 1, parts: 8, fieldSize: 256 } }).single(
    'file',
  ),
);

function refuseForm(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const message = `This photo is over ${LIMITS.uploadBytes / 2 ** 20} MB. Choose a smaller one.`;
    throw new ApiError(413, 'photo_too_large', message);
  }
  throw new ApiError(400, 'invalid_request', 'This photo did not arrive whole. Add it again.');
}

/** Wraps a route handler that needs `req.file`, and bounds the bytes held while it runs. */
export function withUpload(handler) {
  const underWay = new Set();
  const bytesOf = (uploads) => uploads.reduce((sum, { bytes }) => sum + bytes, 0);

  return async (req, res) => {
    const upload = {
      accountId: req.session.accountId,
      bytes: Math.min(Number(req.get('Content-Length') ?? Infinity), LIMITS.uploadBytes),
    };
    const all = [...underWay, upload];
    const own = all.filter(({ accountId }) => accountId === upload.accountId);
    if (bytesOf(all) > PROCESS_BUDGET || bytesOf(own) > ACCOUNT_BUDGET) {
      throw new ApiError(503, 'busy', 'The server is busy with other photos. Try again soon.', {
        retryAfterSeconds: 5,
      });
    }

    underWay.add(upload);
    try {
      // Multer would wait for ever on a caller that left while its token was being checked.
      if (req.destroyed) return;
      await parseForm(req, res).catch(refuseForm);
      await handler(req, res);
    } finally {
      underWay.delete(upload);
    }
  };
}
