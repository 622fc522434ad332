import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Icon from './Icon.js';

const MARKS = {
  waiting: { icon: 'cloud-upload-outline', color: colors.primary, label: 'Waiting to upload' },
  refused: { icon: 'alert-circle', color: colors.caution, label: 'Not uploaded' },
};

/** A square photo, with a mark while its `upload` is 'waiting' or 'refused'. */
export default function PhotoTile({ uri, size, upload }) {
  const mark = MARKS[upload];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: Math.min(size / 4, radii.panel) },
      ]}
    >
      {uri ? (
        // The file is already on the phone, so a disk cache would only be a second copy to erase.
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={size / 3} color={colors.border} />
      )}
      {mark && (
        <View role="img" aria-label={mark.label} style={styles.mark}>
          <Icon name={mark.icon} size={14} color={mark.color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  mark: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
