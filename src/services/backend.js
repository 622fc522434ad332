import { create } from 'axios';

const TIMEOUT_MS = 10_000;
// A full page of changes or a photo needs longer on a weak signal.
const TRANSFER_TIMEOUT_MS = 60_000;

/** Axios's own errors hold the request, token and all, so only the server's verdict is passed on. */
function rethrow({ response }) {
  const { code, message = 'The server could not be reached.' } = response?.data?.error ?? {};
  throw Object.assign(new Error(message), { name: 'BackendError', status: response?.status, code });
}

/** The API of docs/api.md. A failed call rejects with `{ name: 'BackendError', status, code }`. */
export function createBackend(baseURL) {
  const http = create({ baseURL, timeout: TIMEOUT_MS });
  http.interceptors.response.use(({ data }) => data, rethrow);

  const as = (token, options) => ({ headers: { Authorization: `Bearer ${token}` }, ...options });
  const transfer = (token, options) => as(token, { timeout: TRANSFER_TIMEOUT_MS, ...options });

  return {
    requestCode: (email) => http.post('/auth/request-code', { email }),
    verify: (email, code) => http.post('/auth/verify', { email, code }),
    refresh: (refreshToken) => http.post('/auth/refresh', { refreshToken }),
    signOut: (token) => http.post('/auth/sign-out', undefined, as(token)),
    deleteAccount: (token) => http.delete('/account', as(token)),

    push: (token, changes) => http.post('/sync', { changes }, transfer(token)),
    pull: (token, since) => http.get('/sync', transfer(token, { params: { since } })),

    uploadPhoto(token, { key, parentId, file }) {
      const form = new FormData();
      form.append('key', key);
      form.append('parentId', parentId);
      form.append('file', file);
      // Outside a browser, axios would otherwise label the form as URL-encoded.
      return http.postForm('/media', form, transfer(token));
    },
    async downloadPhoto(token, key) {
      const options = transfer(token, { responseType: 'arraybuffer' });
      return new Uint8Array(await http.get(`/media/${key}`, options));
    },
  };
}
