import { useEffect, useEffectEvent, useState } from 'react';

import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import Problem from '../../components/Problem.js';
import Stack from '../../components/Stack.js';
import useActions from '../../hooks/useActions.js';
import useApp from '../../hooks/useApp.js';
import useTask from '../../hooks/useTask.js';

const ACCESS = { camera: 'Camera', library: 'Photos' };

/** Takes or chooses up to `limit` photos, and hands their keys to `onAdd`. */
export default function PhotoButtons({ limit, onAdd }) {
  const { store, services } = useApp();
  const actions = useActions();
  const task = useTask();
  const [refusedSource, setRefusedSource] = useState();

  const add = (keys) => keys.length > 0 && onAdd(keys);

  const recover = useEffectEvent(() => actions.recoverPhotos(limit).then(add).catch(store.report));
  useEffect(() => {
    recover();
  }, []);

  const picker = (source) => ({
    kind: 'outline',
    small: true,
    grow: true,
    busy: task.busy,
    onPress: () =>
      task.run(async () => {
        const { refused, keys } = await actions.pickPhotos(source, limit);
        setRefusedSource(refused ? source : undefined);
        await add(keys);
      }),
  });

  return (
    <Stack>
      <Stack wrap>
        <Button title="Take photo" icon="camera-outline" {...picker('camera')} />
        <Button title="Choose photo" icon="image-outline" {...picker('library')} />
      </Stack>
      {refusedSource && (
        <Notice
          icon="lock-outline"
          text={`Forewhisker has no access. To allow it, open the phone’s settings and turn on ${ACCESS[refusedSource]}. Everything else works without it.`}
          action={{ title: 'Open settings', onPress: () => task.run(services.device.openSettings) }}
        />
      )}
      <Problem text={task.failure} />
    </Stack>
  );
}
