import { createHash, randomBytes, randomInt } from 'node:crypto';

import { CODE_LENGTH } from '@forewhisker/schema';

export const newToken = () => randomBytes(32).toString('base64url');

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const hash = (text) => createHash('sha256').update(text).digest('base64url');
