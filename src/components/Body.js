import { useContext } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '../theme.js';
import Column from './Column.js';
import { FrameContext } from './FrameContext.js';

/**
 * The scrolling part of a `Frame`, with room under its end for a `floating` button. With `rows`,
 * the children head a virtualised list of `renderRow(row, index)`, spaced apart unless `joined`.
 */
export default function Body({
  rows,
  renderRow,
  joined,
  firstRows = 6,
  floating,
  children,
  ...scrolling
}) {
  const { header, footer, isLowest } = useContext(FrameContext);
  const { bottom } = useSafeAreaInsets();
  const inset = isLowest || footer ? bottom : 0;
  const clearance = floating ? sizes.addButton + space.xl : 0;

  const top = (
    <>
      {header}
      <Column style={styles.content}>
        {children}
        {/* The gap before this sets the rows off from the children, if any are showing. */}
        {rows && <View />}
      </Column>
    </>
  );
  const end = (
    <View style={[styles.end, { paddingBottom: clearance + (footer ? 0 : inset) }]}>{footer}</View>
  );

  return (
    <View style={styles.body}>
      {rows ? (
        <FlatList
          data={rows}
          renderItem={({ item, index }) => (
            <Column style={!joined && index > 0 && styles.row}>{renderRow(item, index)}</Column>
          )}
          ListHeaderComponent={top}
          ListFooterComponent={end}
          initialNumToRender={firstRows}
          maxToRenderPerBatch={6}
          windowSize={3}
          {...scrolling}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" {...scrolling}>
          {top}
          {end}
        </ScrollView>
      )}
      {floating && (
        <Column style={[styles.floating, { bottom: inset + space.lg }]}>{floating}</Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: space.md, paddingTop: space.md },
  row: { paddingTop: space.md },
  end: { paddingTop: space.md },
  floating: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
});
