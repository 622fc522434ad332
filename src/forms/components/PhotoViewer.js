import { Image } from 'expo-image';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../components/IconButton.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import usePhoto from '../../hooks/usePhoto.js';
import { colors, space } from '../../theme.js';

/** One of `photoKeys` at full screen. `onChange` hears the next to show, or undefined to close. */
export default function PhotoViewer({ photoKeys, current, onChange }) {
  const { top, bottom } = useSafeAreaInsets();
  const { uri } = usePhoto(current);
  const index = photoKeys.indexOf(current);
  const title = `Photo ${index + 1} of ${photoKeys.length}`;
  const step = (by) => onChange(photoKeys.at((index + by) % photoKeys.length));
  const white = { color: colors.onPrimary, size: 30 };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onChange(undefined)}
    >
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Stack row spread style={styles.bar}>
          <Text variant="heading" tone="onPrimary" level={2}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label="Close the photo"
            {...white}
            onPress={() => onChange(undefined)}
          />
        </Stack>
        <View style={styles.stage}>
          {uri ? (
            <Image
              source={{ uri }}
              accessibilityLabel={title}
              cachePolicy="memory"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Text tone="onPrimary" centered>
              This photo has not reached this phone yet.
            </Text>
          )}
        </View>
        {photoKeys.length > 1 && (
          <Stack row spread style={styles.bar}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              {...white}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="chevron-right"
              label="Next photo"
              {...white}
              onPress={() => step(1)}
            />
          </Stack>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.night },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  stage: { flex: 1, justifyContent: 'center' },
});
