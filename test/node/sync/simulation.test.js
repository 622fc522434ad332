import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { createMemoryStore } from '../../../dev/server/memoryStore.js';
import { createApp } from '../../../server/createApp.js';
import { listen } from '../../../server/listen.js';
import { newAddress } from '../../support/server/client.js';
import { serveDuringSuite } from '../../support/server/testServer.js';
import { scripts, simulate } from '../../support/store/simulation.js';

const TITLE = 'three phones converge, and nothing is lost or revived';

const forScripts = (numRuns, play) =>
  fc.assert(
    fc.asyncProperty(scripts, (script) => play([newAddress(), newAddress()], script)),
    { seed: 20270107, numRuns, endOnFailure: true },
  );

describe('on PostgreSQL', () => {
  const server = serveDuringSuite();
  test(TITLE, () => forScripts(4, (emails, script) => simulate(server, emails, script)));
});

describe('in memory', () => {
  // Each script gets a server of its own, since a long run would use up the sign-in allowance.
  async function playAlone(emails, script) {
    const codes = new Map();
    const mailer = { send: async ({ to, text }) => codes.set(to, text.match(/\d{6}/)[0]) };
    const server = { time: Date.now(), mailbox: { nextCode: async (email) => codes.get(email) } };
    const api = await listen(
      createApp({ store: createMemoryStore(), mailer, now: () => server.time }),
    );
    await simulate(Object.assign(server, { url: api.url }), emails, script).finally(api.close);
  }

  test(TITLE, () => forScripts(Number(process.env.SYNC_SCRIPTS ?? 40), playAlone));
});
