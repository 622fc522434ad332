import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Stack from '../../components/Stack.js';
import Touchable from '../../components/Touchable.js';
import PhotoButtons from '../../forms/components/PhotoButtons.js';
import PhotoViewer from '../../forms/components/PhotoViewer.js';
import UploadRefusal from '../../forms/components/UploadRefusal.js';
import useActions from '../../hooks/useActions.js';
import useToast from '../../hooks/useToast.js';
import Avatar from './Avatar.js';

export default function CatPhotoCard({ cat }) {
  const actions = useActions();
  const toast = useToast();
  const [opened, setOpened] = useState();
  const { photoKey } = cat;

  const setPhoto = (key) => actions.save({ type: 'cat', id: cat.id, fields: { photoKey: key } });
  const handleRemove = () => setPhoto(null).catch(toast.showFailure);
  const avatar = <Avatar cat={cat} size={96} />;

  return (
    <Card>
      <Stack wrap gap="md">
        {photoKey ? (
          <Touchable label={`Open the photo of ${cat.name}`} onPress={() => setOpened(photoKey)}>
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
        <Stack gap="none" style={styles.buttons}>
          <PhotoButtons limit={1} onAdd={([key]) => setPhoto(key)} />
          {photoKey && <Button title="Remove photo" kind="plain" small onPress={handleRemove} />}
        </Stack>
      </Stack>
      <UploadRefusal photoKey={photoKey} name="The photo" onRemove={handleRemove} />
      {opened === photoKey && (
        <PhotoViewer photoKeys={[photoKey]} current={photoKey} onChange={setOpened} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
