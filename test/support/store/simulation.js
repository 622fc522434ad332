import assert from 'node:assert/strict';

import { CHILD_TYPES } from '@forewhisker/schema';
import * as fc from 'fast-check';

import { signIn } from '../server/client.js';
import { create } from '../server/records.js';
import { holdReply, HOUR, syncInTurn } from './household.js';
import { createPhone, noSignal } from './simulatedPhone.js';

const TYPES = ['cat', 'cat', 'reminder', ...CHILD_TYPES];
const pickFrom = (items, number) => items[number % items.length];

const EDITS = {
  cat: (number) => ({ name: `Cat ${number}` }),
  weight: (number) => ({ kg: 1 + (number % 9) }),
  visit: (number) => ({ notes: `Note ${number}` }),
  reminder: (number, catId) => ({ title: `Title ${number}`, catId }),
};

/** What the owners did to one record. A step that a kill cut short is tried but not confirmed. */
function historyOf(world, phone, id) {
  const { email } = phone.state().account;
  if (!world.histories.has(id)) world.histories.set(id, { email, cats: new Set(), saved: [] });
  return world.histories.get(id);
}

async function save(world, phone, edit) {
  const history = historyOf(world, phone, edit.id);
  history.cats.add(edit.fields.catId);
  history.saved.push(...(await phone.actions().save(edit)));
}

function failOnce(phone, number, isDelivered) {
  const stop = phone.intercept(
    pickFrom(['push', 'push', 'pull', 'refresh'], number),
    async (send) => {
      stop();
      if (isDelivered) await send();
      throw noSignal();
    },
  );
}

const STEPS = {
  add(world, phone, number) {
    const catId = pickFrom(phone.list('cat'), number >> 4)?.id;
    const type = catId ? pickFrom(TYPES, number) : 'cat';
    const { record } = create(type, { catId });
    return save(world, phone, { type, id: record.id, isNew: true, fields: record });
  },
  async edit(world, phone, number) {
    const type = pickFrom(Object.keys(EDITS), number);
    const record = pickFrom(phone.list(type), number >> 4);
    const catId = pickFrom(phone.list('cat'), number >> 8)?.id;
    if (record)
      await save(world, phone, { type, id: record.id, fields: EDITS[type](number, catId) });
  },
  async remove(world, phone, number) {
    const type = pickFrom(TYPES.slice(1), number);
    const record = pickFrom(phone.list(type), number >> 4);
    if (!record) return;
    const history = Object.assign(historyOf(world, phone, record.id), { mayBeDeleted: true });
    await phone.actions().remove(type, record.id);
    history.isDeleted = true;
  },
  sync: (_world, phone) => phone.sync(),
  toggleSignal: (_world, phone) => phone.setOffline(!phone.isOffline),
  skewClock: (_world, phone, number) => (phone.hardware.clockSkew = ((number % 97) - 48) * HOUR),
  loseRequest: (_world, phone, number) => failOnce(phone, number, false),
  loseReply: (_world, phone, number) => failOnce(phone, number, true),
  delayReply: (world, phone, number) =>
    world.held.push(holdReply(phone, pickFrom(['push', 'pull'], number))),
  deliverReplies: (world) => world.held.splice(0).forEach((release) => release()),
  killSoon: (_world, phone, number) => (phone.writesLeft = number % 5),
  expireTokens: (world) => (world.server.time += 2 * HOUR),
  signOut: (_world, phone) => phone.store.signOut(),
};

const OFTEN = ['add', 'add', 'add', 'edit', 'edit', 'edit', 'edit', 'remove', 'sync', 'sync'];

export const scripts = fc.noBias(
  fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...OFTEN), fc.nat(2), fc.nat(4095)), {
    minLength: 40,
    maxLength: 80,
    size: 'max',
  }),
);

async function play(world, [name, index, number]) {
  const phone = world.phones[index];
  if (!phone.isAlive()) await phone.restart();
  await phone.settle();
  const email = world.emails[number % 4 === 0 ? 1 : 0];
  // A killed app never answers, so the step is left to run rather than awaited.
  const step = async () =>
    phone.state().account ? STEPS[name](world, phone, number) : phone.signIn(email);
  step().catch((error) => world.failures.push(error));
  for (const each of world.phones) await each.settle();
}

async function checkAccount({ server, phones, histories }, email) {
  for (const phone of phones) {
    if (phone.state().account?.email === email) continue;
    if (phone.state().account) await phone.store.signOut();
    await phone.signIn(email);
  }
  await syncInTurn(...phones, ...phones);

  const { changes } = await (await signIn(server, email)).pull();
  const held = new Map(
    changes.filter(({ op }) => op !== 'delete').map(({ record }) => [record.id, record]),
  );
  const content = (records) =>
    new Map([...records].map(([id, { ownerId, ...rest }]) => [id, rest]));
  for (const phone of phones) {
    assert.deepEqual(content(phone.records()), content(held), 'A phone differs from the server');
    assert.deepEqual(phone.state().outbox, []);
  }

  for (const [id, history] of histories) {
    const record = held.get(id);
    if (history.email !== email || history.isDeleted) {
      assert.equal(record, undefined, 'A record was revived, or reached another account');
    } else if (record) {
      assert.ok(!record.catId || held.has(record.catId), 'A record outlived its cat');
      assert.ok(
        history.saved.every(({ updatedAt }) => updatedAt <= record.updatedAt),
        'A later edit was lost',
      );
    } else {
      const mayBeGone = [id, ...history.cats].some((one) => histories.get(one)?.mayBeDeleted);
      assert.ok(mayBeGone || history.saved.length === 0, 'A saved record was lost');
    }
  }
}

/** Plays a script on three phones and two accounts, heals the network, and checks the outcome. */
export async function simulate(server, emails, script) {
  const phones = [0, 1, 2].map(() => createPhone(server));
  const world = { server, emails, phones, histories: new Map(), held: [], failures: [] };
  try {
    for (const phone of phones) {
      await phone.restart();
      await phone.signIn(emails[0]);
    }
    for (const step of script) await play(world, step);

    STEPS.deliverReplies(world);
    for (const phone of phones) {
      await phone.settle();
      Object.assign(phone, { network: (_call, send) => send(), writesLeft: Infinity });
      if (!phone.isAlive() || phone === phones[0]) await phone.restart();
    }
    for (const email of emails) await checkAccount(world, email);
    assert.deepEqual(
      [...world.failures, ...phones.flatMap(({ hardware }) => hardware.crashes)],
      [],
    );
  } finally {
    for (const phone of phones) phone.kill();
  }
}
