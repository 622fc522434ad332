import { StyleSheet, View } from 'react-native';

import { sizes, space } from '../theme.js';

/** The width that content keeps to: the whole phone less its margins, and centred on a tablet. */
export default function Column({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    paddingHorizontal: space.md,
  },
});
