import { hideNotice, showNotice } from './notices.js';

/** Wraps the session so that the page shows the test login and each mailed code until sign-in. */
export function withSignInNotices(session, { mailboxUrl, demoEmail }) {
  const id = 'sign-in';

  function nameTestLogin() {
    if (!demoEmail) return;
    showNotice({ id, title: demoEmail, text: 'Test login, with sample cats' });
  }

  if (mailboxUrl) {
    new EventSource(mailboxUrl).addEventListener('message', ({ data }) => {
      const { to, code } = JSON.parse(data);
      showNotice({ id, title: code, text: `Local mailbox: the code sent to ${to}` });
    });
  }

  return {
    async load() {
      const value = await session.load();
      if (!value) nameTestLogin();
      return value;
    },
    async save(value) {
      await session.save(value);
      hideNotice(id);
    },
    async clear() {
      await session.clear();
      nameTestLogin();
    },
  };
}
