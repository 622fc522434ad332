import { buildSampleCats } from './sampleCats.js';
import { toJpeg } from './samplePhotos.js';

export const DEMO_EMAIL = 'demo@example.com';

/** Fills an account with the sample cats as a phone would: it signs in, pushes and uploads. */
export async function seedSampleCats({ apiUrl, mailbox, email = DEMO_EMAIL, now }) {
  async function post(path, body, token) {
    const isForm = body instanceof FormData;
    const response = await fetch(apiUrl + path, {
      method: 'POST',
      body: isForm ? body : new Blob([JSON.stringify(body)], { type: 'application/json' }),
      headers: token && { Authorization: `Bearer ${token}` },
    });
    if (!response.ok) throw new Error(`Seeding failed at ${path}: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  }

  await post('/auth/request-code', { email });
  const session = await post('/auth/verify', { email, code: await mailbox.nextCode(email) });

  const { cats, changes, photos } = buildSampleCats(now);
  const { results } = await post('/sync', { changes }, session.token);
  const failed = results.find(({ status }) => status !== 'applied');
  if (failed) throw new Error(`A sample record was not applied: ${JSON.stringify(failed)}`);

  for (const { key, parentId, svg } of photos) {
    const form = new FormData();
    form.set('key', key);
    form.set('parentId', parentId);
    form.set('file', new Blob([await toJpeg(svg)]), 'photo.jpg');
    await post('/media', form, session.token);
  }
  return { session, cats };
}
