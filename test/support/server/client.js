import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

export const newAddress = () => `owner-${randomUUID()}@example.com`;

let clients = 0;
function newClientIp() {
  clients += 1;
  return `2001:db8:${clients.toString(16)}::1`;
}

/** The calls of a signed-in phone. `session` is the answer of /auth/verify. */
export function phoneAt(url, session) {
  const call = (method, path) =>
    supertest(url)[method](path).auth(session.token, { type: 'bearer' });
  const pullPage = async (since) => (await call('get', '/sync').query({ since }).expect(200)).body;

  return {
    ...session,
    call,
    pullPage,

    push: async (...changes) =>
      (await call('post', '/sync').send({ changes }).expect(200)).body.results,

    async pull(since) {
      const pages = [await pullPage(since)];
      while (pages.at(-1).hasMore) pages.push(await pullPage(pages.at(-1).cursor));
      return { pages, changes: pages.flatMap((page) => page.changes), cursor: pages.at(-1).cursor };
    },

    upload: ({ key, parentId }, file) =>
      call('post', '/media').field({ key, parentId }).attach('file', file, 'photo.jpg'),

    refresh: (refreshToken = session.refreshToken) =>
      supertest(url).post('/auth/refresh').send({ refreshToken }),
  };
}

/** Someone about to sign in. Each has an address and an IP address of their own unless told. */
export function visitorAt({ url, mailbox }, { email = newAddress(), ip = newClientIp() } = {}) {
  const post = (path, body) => supertest(url).post(path).set('X-Forwarded-For', ip).send(body);
  const requestCode = () => post('/auth/request-code', { email });
  const verify = (code) => post('/auth/verify', { email, code });

  async function receiveCode() {
    await requestCode().expect(204);
    return mailbox.nextCode(email);
  }

  async function signIn() {
    const { body } = await verify(await receiveCode()).expect(200);
    return phoneAt(url, body);
  }

  return { email, ip, requestCode, receiveCode, verify, signIn };
}

export const signIn = (server, email) => visitorAt(server, { email }).signIn();

export const statusesOf = (answers) => answers.map(({ status }) => status);
export const idsOf = (changes) => changes.map(({ record }) => record.id);
