import { useState } from 'react';

import Button from '../../components/Button.js';
import Stack from '../../components/Stack.js';
import Touchable from '../../components/Touchable.js';
import PhotoViewer from './PhotoViewer.js';
import StoredPhoto from './StoredPhoto.js';
import UploadRefusal from './UploadRefusal.js';

const SIZE = 96;

/** A record’s photos, each of which opens full screen. A refused one can always be removed. */
export default function PhotoStrip({ photoKeys, onRemove, showsRemove }) {
  const [opened, setOpened] = useState();
  return (
    <>
      <Stack wrap>
        {photoKeys.map((key, index) => (
          <Stack key={key} gap="none">
            <Touchable label={`Open photo ${index + 1}`} onPress={() => setOpened(key)}>
              <StoredPhoto photoKey={key} size={SIZE} />
            </Touchable>
            {showsRemove && (
              <Button
                title="Remove"
                label={`Remove photo ${index + 1}`}
                kind="plain"
                small
                onPress={() => onRemove(key)}
              />
            )}
          </Stack>
        ))}
      </Stack>
      {photoKeys.map((key, index) => (
        <UploadRefusal
          key={key}
          photoKey={key}
          name={`Photo ${index + 1}`}
          onRemove={() => onRemove(key)}
        />
      ))}
      {photoKeys.includes(opened) && (
        <PhotoViewer photoKeys={photoKeys} current={opened} onChange={setOpened} />
      )}
    </>
  );
}
