import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { LIMITS } from '@forewhisker/schema';
import * as fc from 'fast-check';
import supertest from 'supertest';

import { signIn, statusesOf } from '../../support/server/client.js';
import { smallJpeg } from '../../support/server/images.js';
import { create, edit, household, times } from '../../support/server/records.js';
import { describeOnBothStores } from '../../support/server/testServer.js';

const JSON_ROUTES = ['/auth/request-code', '/auth/verify', '/auth/refresh', '/sync'];

const PRIVATE_ROUTES = [
  ['get', '/sync'],
  ['post', '/sync'],
  ['post', '/media'],
  ['get', `/media/${randomUUID()}`],
  ['delete', `/cats/${randomUUID()}`],
  ['delete', '/account'],
  ['post', '/auth/sign-out'],
];

const AWKWARD_VALUES = [
  'a\0b',
  '\ud83d',
  '2026-02-30',
  '0000-01-01',
  '2026-03-10T25:00:00Z',
  '2026-03-10T00:00:00+99:99',
  '1900-01-01T00:00:00+14:00',
  '2999-12-31T23:59:59-12:00',
  2 ** 31,
  1e308,
];

async function assertRefused(request, status) {
  const { body } = await request.expect(status).expect('Content-Type', /json/);
  assert.match(body.error.code, /^[a-z_]+$/);
  assert.match(body.error.message, /\w+ \w+/);
}

describeOnBothStores('requests', (server) => {
  it('answers /health with HSTS, and lets nothing be cached', async () => {
    await supertest(server.url)
      .get('/health')
      .expect(200, { status: 'ok' })
      .expect('Strict-Transport-Security', /max-age=\d{8}/)
      .expect('Cache-Control', 'no-store');
  });

  it('refuses what the proxy marks as plain HTTP', async () => {
    const via = (protocol) =>
      supertest(server.url).get('/health').set('X-Forwarded-Proto', protocol);
    await assertRefused(via('http'), 403);
    await via('https').expect(200);
  });

  it('wants a live token on every private route', async () => {
    for (const [method, path] of PRIVATE_ROUTES) {
      const request = () => supertest(server.url)[method](path);
      await assertRefused(request(), 401);
      await assertRefused(request().set('Authorization', 'Bearer made-up'), 401);
      await assertRefused(request().set('Authorization', 'Bearer'), 401);
    }
  });

  it('refuses a missing, malformed or oversized body on every JSON route', async () => {
    const phone = await signIn(server);
    const oversized = JSON.stringify({ padding: 'x'.repeat(LIMITS.bodyBytes) });

    for (const path of JSON_ROUTES) {
      const post = () => phone.call('post', path).type('json');
      const postGzip = (bytes) =>
        post().set('Content-Encoding', 'gzip').serialize(Buffer.from).send(bytes);

      for (const body of [undefined, '{', 'null', '"text"', '[]', '{}', '{"changes":{}}']) {
        await assertRefused(post().send(body), 400);
      }
      await assertRefused(post().type('form').send('email=a@example.com'), 400);
      await assertRefused(post().type('application/json; charset=koi8-r').send('{}'), 415);
      await assertRefused(postGzip(Buffer.from('not gzip')), 400);
      await assertRefused(post().send(oversized), 413);
      await assertRefused(postGzip(gzipSync(oversized)), 413);
    }
  });

  it('refuses a push of too many changes whole', async () => {
    const phone = await signIn(server);
    const changes = times(LIMITS.changesPerCall + 1, () => create('cat'));

    await assertRefused(phone.call('post', '/sync').send({ changes }), 413);
    assert.deepEqual((await phone.pull()).changes, []);
  });

  it('refuses malformed paths and cursors', async () => {
    const { call } = await signIn(server);
    const since = '2026-03-10T00:00:00Z';

    for (const query of ['since=', 'since=yesterday', 'since=0', `since=${since}&since=${since}`]) {
      await assertRefused(call('get', `/sync?${query}`), 400);
    }
    await assertRefused(call('delete', '/cats/miso'), 400);
    await assertRefused(call('delete', '/cats/%E0%A4%A'), 400);
    await assertRefused(call('get', '/media/..%2Fphoto'), 404);
    await assertRefused(call('get', '/nowhere'), 404);
  });

  it('refuses malformed uploads', async () => {
    const phone = await signIn(server);
    const post = () => phone.call('post', '/media');
    const photo = { key: randomUUID(), parentId: randomUUID() };

    await assertRefused(post(), 400);
    await assertRefused(post().send(photo), 400);
    await assertRefused(post().field({ ...photo, file: 'words' }), 400);
    await assertRefused(post().type('multipart/form-data').send('no boundary'), 400);
    await assertRefused(post().type('multipart/form-data; boundary=x').send('--x\r\ncut'), 400);
    await assertRefused(phone.upload({ ...photo, key: '../photo' }, smallJpeg), 400);
    await assertRefused(phone.upload(photo, smallJpeg).attach('file', smallJpeg, 'two.jpg'), 400);
  });

  it('refuses anything in place of a change, without failing the push', async () => {
    const phone = await signIn(server);
    const refusesAll = fc.asyncProperty(fc.array(fc.jsonValue()), async (values) => {
      assert.deepEqual(
        statusesOf(await phone.push(...values)),
        values.map(() => 'refused'),
      );
    });
    await fc.assert(refusesAll, { seed: 20260312, numRuns: 30 });
  });

  it('gives a verdict on any value in any field', async () => {
    const phone = await signIn(server);
    const judgesAll = fc.asyncProperty(fc.jsonValue(), async (value) => {
      const valid = household();
      await phone.push(valid[0]);
      const changes = valid.flatMap((change) =>
        Object.keys(change.record).map((field, minute) => edit(change, minute, { [field]: value })),
      );
      const results = await phone.push(...changes);

      assert.equal(results.length, changes.length);
      for (const result of results)
        assert.ok(result.status === 'refused' ? result.reason : result.record);
    });
    const examples = AWKWARD_VALUES.map((value) => [value]);
    await fc.assert(judgesAll, { seed: 20260313, numRuns: 60, examples });
  });
});
