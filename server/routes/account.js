import { emailAddress, signInCode } from '@forewhisker/schema';
import { json, Router } from 'express';
import { z } from 'zod/v3';

import { parseInput } from '../http/parseInput.js';

const codeRequest = z.object({ email: emailAddress });
const codeAnswer = codeRequest.extend({ code: signInCode });
const refreshRequest = z.object({ refreshToken: z.string({ message: 'Send a refreshToken.' }) });

export function accountRoutes({ codes, sessions, signedIn }) {
  const router = Router();
  const smallJson = json({ limit: '4kb' });

  router.post('/auth/request-code', smallJson, async (req, res) => {
    const { email } = parseInput(codeRequest, req.body);
    await codes.send({ email, ip: req.ip });
    res.sendStatus(204);
  });

  router.post('/auth/verify', smallJson, async (req, res) => {
    const { email, code } = parseInput(codeAnswer, req.body);
    await codes.redeem({ email, ip: req.ip }, code);
    res.json(await sessions.start(email));
  });

  router.post('/auth/refresh', smallJson, async (req, res) => {
    const { refreshToken } = parseInput(refreshRequest, req.body);
    res.json(await sessions.refresh(refreshToken));
  });

  router.post('/auth/sign-out', signedIn, async (req, res) => {
    await sessions.end(req.session);
    res.sendStatus(204);
  });

  router.delete('/account', signedIn, async (req, res) => {
    await sessions.deleteAccount(req.session);
    res.sendStatus(204);
  });

  return router;
}
