import { closingsLike } from '../advice/covers.js';
import { selectRecords, selectReport } from '../store/selectors.js';
import useApp from './useApp.js';

/** Gives a function that takes back one of a cat's closed recommendations, and says where it went. */
export default function useReopen(cat) {
  const { store, toasts } = useApp();

  async function reopen(closing) {
    const closed = selectRecords(store.getState(), 'recommendation', cat.id);
    const ids = closingsLike(closing, closed).map(({ id }) => id);
    await store.getState().actions.remove('recommendation', ...ids);

    const { open } = selectReport(store.getState(), cat);
    const isOpen = open.some(({ adviceCode }) => adviceCode === closing.adviceCode);
    toasts.show(
      isOpen ? 'It is back on the report.' : 'It is waiting behind three that matter more.',
    );
  }

  return (closing) => reopen(closing).catch(toasts.showFailure);
}
