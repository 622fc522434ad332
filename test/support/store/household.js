import assert from 'node:assert/strict';
import { afterEach } from 'node:test';

import { newAddress } from '../server/client.js';
import { serveDuringSuite } from '../server/testServer.js';
import { createPhone } from './simulatedPhone.js';

export const HOUR = 60 * 60 * 1000;

/** The real server on PostgreSQL, and phones signed in to it, for the enclosing `describe`. */
export function householdsDuringSuite() {
  const server = serveDuringSuite();
  const phones = [];

  afterEach(() => {
    const used = phones.splice(0);
    for (const phone of used) phone.kill();
    assert.deepEqual(
      used.flatMap(({ hardware }) => hardware.crashes),
      [],
    );
  });

  async function phoneOf(email) {
    const phone = createPhone(server);
    phones.push(phone);
    await phone.restart();
    await phone.signIn(email);
    await phone.sync();
    return phone;
  }

  /** Two phones on a new account, which both know one cat. */
  async function twoPhones() {
    const email = newAddress();
    const a = await phoneOf(email);
    const cat = await a.add('cat');
    await a.sync();
    return { a, b: await phoneOf(email), cat, catId: cat.id, email };
  }

  return { server, twoPhones };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) {
    phone.setOffline(false);
    await phone.sync();
    await phone.settle();
  }
}

/** Lets the next such call reach the server, and gives the function that lets its reply through. */
export function holdReply(phone, call) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const stop = phone.intercept(call, (send) => {
    stop();
    return send().finally(() => released);
  });
  return release;
}
