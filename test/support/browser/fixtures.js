import { test as base, expect } from '@playwright/test';

import { dayOf, shiftDays, shiftMonths } from '../../../src/utils/days.js';
import { newAddress, signIn } from '../server/client.js';
import { childOf, create } from '../server/records.js';
import { ownerOn } from './owner.js';
import { PHONE } from './phone.js';
import { startSite } from './site.js';

export { expect };

export const daysAgo = (days) => shiftDays(dayOf(Date.now()), -days);

/** The changes that make a three-year-old cat of 4 kg with no plants. */
export function catWithWeight(fields) {
  const cat = create('cat', { birthDate: shiftMonths(daysAgo(0), -37), plants: [], ...fields });
  return [cat, childOf(cat, 'weight', { kg: 4, measuredOn: daysAgo(0) })];
}

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  email: ({}, provide) => provide(newAddress()),

  /** Opens the app on a new phone. A console error or a request elsewhere fails the test. */
  newPhone: async ({ browser, site }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('console', (message) => {
        // The browser itself logs each request that a test has blocked or had refused.
        const isFault =
          message.type() === 'error' && !/^Failed to load resource/.test(message.text());
        if (isFault) faults.push(message.text());
      });
      context.on('request', (request) => {
        const { host, origin } = new URL(request.url());
        if (host && origin !== site.origin) faults.push(request.url());
      });
      const owner = ownerOn(await context.newPage(), site);
      await owner.go('/');
      return Object.assign(owner, { faults });
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },

  /** Signed in to a new account, and so on New cat. */
  newcomer: async ({ newPhone, email }, provide) => {
    const owner = await newPhone();
    await owner.signIn(email);
    await provide(owner);
  },

  /** Pushes `changes` to the account, then signs a new phone in and opens the cat named Miso. */
  ownerOf: async ({ newPhone, site, email }, provide) => {
    const api = await signIn(site, email);
    await provide(async (changes, options) => {
      if (changes.length > 0) await api.push(...changes);
      const owner = await newPhone(options);
      await owner.signIn(email);
      await owner.open('Miso');
      return Object.assign(owner, { api });
    });
  },
});
