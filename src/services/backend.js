const TIMEOUT_MS = 10_000;
// A full page of changes or a photo needs longer on a slow connection.
const TRANSFER_TIMEOUT_MS = 60_000;

/** An axios error contains the request and its token, so only the response's fields are copied. */
function createBackendError({ response }) {
  const { code, message = 'The server could not be reached.' } = response?.data?.error ?? {};
  return Object.assign(new Error(message), {
    name: 'BackendError',
    status: response?.status,
    code,
  });
}

/** The API of docs/api.md. A failed call rejects with `{ name: 'BackendError', status, code }`. */
export function createBackend(baseURL) {
  /** Returns the response body. `token` is sent as the bearer token; the rest is axios config. */
  async function sendRequest(method, url, { token, headers, ...config }) {
    try {
      // Imported on first use, so that evaluating axios does not delay the first screen.
      const { default: axios } = await import('axios');
      const response = await axios.request({
        baseURL,
        method,
        url,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        timeout: TIMEOUT_MS,
        ...config,
      });
      return response.data;
    } catch (error) {
      throw createBackendError(error);
    }
  }

  return {
    requestCode: (email) => sendRequest('post', '/auth/request-code', { data: { email } }),
    verify: (email, code) => sendRequest('post', '/auth/verify', { data: { email, code } }),
    refresh: (refreshToken) => sendRequest('post', '/auth/refresh', { data: { refreshToken } }),
    signOut: (token) => sendRequest('post', '/auth/sign-out', { token }),
    deleteAccount: (token) => sendRequest('delete', '/account', { token }),

    push: (token, changes) =>
      sendRequest('post', '/sync', { token, data: { changes }, timeout: TRANSFER_TIMEOUT_MS }),
    pull: (token, since) =>
      sendRequest('get', '/sync', { token, params: { since }, timeout: TRANSFER_TIMEOUT_MS }),

    uploadPhoto(token, { key, parentId, file }) {
      const form = new FormData();
      form.append('key', key);
      form.append('parentId', parentId);
      form.append('file', file);
      return sendRequest('post', '/media', {
        token,
        data: form,
        // Outside a browser, axios would otherwise set a URL-encoded content type.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },

    async downloadPhoto(token, key) {
      const config = { token, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS };
      return new Uint8Array(await sendRequest('get', `/media/${key}`, config));
    },
  };
}
