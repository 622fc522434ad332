// The markup and styles are in public/index.html. Notices take room above or below the app, so
// they never cover it.
const shown = new Map();

export function hideNotice(id) {
  shown.get(id)?.remove();
  shown.delete(id);
}

/** Shows a notice in place of any with the same id. With `onOpen` it is an alert, as on a phone. */
export function showNotice({ id, title, text, onOpen }) {
  const notice = document.getElementById('notice').content.firstElementChild.cloneNode(true);
  const [open, dismiss] = notice.querySelectorAll('button');
  notice.querySelector('strong').textContent = title;
  notice.querySelector('span').textContent = text;
  notice.setAttribute('role', onOpen ? 'alert' : 'status');
  dismiss.addEventListener('click', () => hideNotice(id));

  if (onOpen) {
    open.addEventListener('click', () => {
      hideNotice(id);
      onOpen();
    });
  } else {
    open.remove();
  }

  hideNotice(id);
  shown.set(id, notice);
  document.getElementById(onOpen ? 'alerts' : 'dev-notices').append(notice);
}
