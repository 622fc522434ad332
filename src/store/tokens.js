/**
 * Gives `withToken(call)`, which runs `call(token)` and answers a 401 with one refresh, shared by
 * every call that is waiting. `onEnded` hears 'expired' or 'deleted' when the server refuses that
 * too. A timeout or a server fault ends nothing.
 */
export function createAuthoriser({ backend, tokens: first, onRenewed, onEnded }) {
  let tokens = first;
  let renewal;

  async function renew() {
    try {
      const renewed = await backend.refresh(tokens.refreshToken);
      // The old pair works until the new one is used, so the new one is stored before that.
      await onRenewed(renewed);
      tokens = renewed;
    } finally {
      renewal = undefined;
    }
  }

  async function retry(call, refused) {
    try {
      if (tokens === refused) await (renewal ??= renew());
      return await call(tokens.token);
    } catch (error) {
      if (error.code && error.status === 401) await onEnded('expired');
      if (error.code && error.status === 410) await onEnded('deleted');
      throw error;
    }
  }

  return async (call) => {
    const used = tokens;
    try {
      return await call(used.token);
    } catch (error) {
      if (error.status !== 401) throw error;
      return retry(call, used);
    }
  };
}
