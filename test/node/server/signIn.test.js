import assert from 'node:assert/strict';
import { it } from 'node:test';

import { ALLOWANCES } from '../../../server/auth/allowances.js';
import { MINUTE } from '../../../server/durations.js';
import { newAddress, signIn, statusesOf, visitorAt } from '../../support/server/client.js';
import { times } from '../../support/server/records.js';
import { describeOnBothStores } from '../../support/server/testServer.js';

const NOT_ACCEPTED = {
  error: { code: 'code_not_accepted', message: 'Code not accepted, ask for a new one' },
};

const otherThan = (code) => code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);

async function countStatuses(requests) {
  const counts = {};
  for (const status of statusesOf(await Promise.all(requests))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

describeOnBothStores('signing in', (server) => {
  it('mails the code in text and HTML, but not in the subject', async () => {
    const visitor = visitorAt(server);
    const code = await visitor.receiveCode();

    const [mail, ...others] = server.mails.filter(({ to }) => to === visitor.email);
    assert.deepEqual(others, []);
    assert.match(mail.from, /hello@example\.com/);
    assert.ok(mail.text.includes(code) && mail.html.includes(code));
    assert.doesNotMatch(mail.subject, /\d/);
  });

  it('reads an address in any case and a code as pasted', async () => {
    const first = await signIn(server, 'ana@example.com');
    const visitor = visitorAt(server, { email: ' Ana@Example.com ' });
    const code = await visitor.receiveCode();

    const { body } = await visitor.verify(`${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
    assert.deepEqual(body.account, { id: first.account.id, email: 'ana@example.com' });
  });

  it('mails nobody unless given exactly one address', async () => {
    const mailsBefore = server.mails.length;
    const notOne = ['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', '', 7];
    for (const email of [...notOne, ['a@example.com'], null]) {
      await visitorAt(server, { email })
        .requestCode()
        .expect(400, /one e-mail address/);
    }
    assert.equal(server.mails.length, mailsBefore);
  });

  it('accepts a code once, even when it is sent several times at once', async () => {
    const visitor = visitorAt(server);
    const code = await visitor.receiveCode();

    assert.deepEqual(await countStatuses(times(10, () => visitor.verify(code))), {
      200: 1,
      400: 9,
    });
    await visitor.verify(code).expect(400, NOT_ACCEPTED);
  });

  it('accepts a code only for its own address', async () => {
    const code = await visitorAt(server).receiveCode();
    await visitorAt(server).verify(code).expect(400, NOT_ACCEPTED);
  });

  it('accepts a code for ten minutes', async () => {
    const [prompt, late] = [visitorAt(server), visitorAt(server)];
    const codes = await Promise.all([prompt.receiveCode(), late.receiveCode()]);

    server.time += 10 * MINUTE - 1;
    await prompt.verify(codes[0]).expect(200);
    server.time += 1;
    await late.verify(codes[1]).expect(400, NOT_ACCEPTED);
  });

  it('gives each code five tries', async () => {
    const visitor = visitorAt(server);
    async function tryAfterMisses(misses) {
      const code = await visitor.receiveCode();
      await Promise.all(times(misses, () => visitor.verify(otherThan(code)).expect(400)));
      return (await visitor.verify(code)).status;
    }

    assert.equal(await tryAfterMisses(5), 400);
    assert.equal(await tryAfterMisses(4), 200);
  });

  it('cuts off guesses at one address, whatever the client and despite a new code', async () => {
    const { email, receiveCode, verify } = visitorAt(server);
    const wrong = otherThan(await receiveCode());
    const { points } = ALLOWANCES.addressGuesses;

    const guesses = times(points + 10, () => visitorAt(server, { email }).verify(wrong));
    assert.deepEqual(await countStatuses(guesses), { 400: points, 429: 10 });
    await verify(await receiveCode())
      .expect(429, /Try again in 24 hours/)
      .expect('Retry-After', /^\d+$/);
  });

  it('cuts off one client guessing at many addresses, across its IPv6 network', async () => {
    const { points } = ALLOWANCES.clientGuesses;
    const guesses = times(points + 5, (index) =>
      visitorAt(server, { ip: `2001:db8:ffff:1::${index}` }).verify('123456'),
    );

    assert.deepEqual(await countStatuses(guesses), { 400: points, 429: 5 });
    await signIn(server);
  });

  it('believes only the address that the proxy added', async () => {
    const { points } = ALLOWANCES.clientGuesses;
    const guesses = times(points + 1, (index) =>
      visitorAt(server, { ip: `198.51.100.${index}, 203.0.113.9` }).verify('123456'),
    );
    assert.deepEqual(await countStatuses(guesses), { 400: points, 429: 1 });
  });

  it('limits the unused codes mailed to one address', async () => {
    const email = newAddress();
    const { points } = ALLOWANCES.hourlyCodes;
    const requests = times(points + 3, () => visitorAt(server, { email }).requestCode());

    assert.deepEqual(await countStatuses(requests), { 204: points, 429: 3 });
    assert.equal(server.mails.filter(({ to }) => to === email).length, points);
  });

  it('does not count an owner’s successful sign-ins against them', async () => {
    const visitor = visitorAt(server);
    const accountIds = new Set();
    for (let count = 0; count <= ALLOWANCES.addressGuesses.points; count += 1) {
      accountIds.add((await visitor.signIn()).account.id);
    }
    assert.equal(accountIds.size, 1);
  });

  it('answers 503 when the mail is not accepted, and holds it against nobody', async () => {
    const visitor = visitorAt(server);
    const { points } = ALLOWANCES.hourlyCodes;

    const counts = await server.whileMailBounces(() =>
      countStatuses(times(points, visitor.requestCode)),
    );
    assert.deepEqual(counts, { 503: points });
    await visitor.signIn();
  });
});
