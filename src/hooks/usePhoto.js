import { useEffect, useState } from 'react';

import useActions from './useActions.js';
import useApp from './useApp.js';
import useSelector from './useSelector.js';

/** Where to show a photo from, and how its upload stands. One that is missing is tried after each sync. */
export default function usePhoto(key) {
  const { store } = useApp();
  const actions = useActions();
  const [found, setFound] = useState({});
  const uri = found.key === key ? found.uri : undefined;
  const pending = useSelector((state) => state.uploads[key]);
  const attempt = useSelector((state) => key && !uri && state.syncedAt);

  useEffect(() => {
    if (!key || uri) return undefined;
    let isWanted = true;
    actions.locatePhoto(key).then((located) => {
      if (isWanted && located) setFound({ key, uri: located });
    }, store.report);
    return () => {
      isWanted = false;
    };
  }, [actions, store, key, uri, attempt]);

  return { uri, upload: pending && (pending.refusal ? 'refused' : 'waiting') };
}
