import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function TabStrip({ tabs, active, onSelect }) {
  return (
    <Column role="tablist" style={styles.strip}>
      {tabs.map(({ name, title, icon }) => {
        const isActive = name === active;
        const tone = isActive ? 'onMint' : 'primary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={[styles.tab, isActive && styles.active]}
          >
            <Icon name={icon} size={20} color={colors[tone]} />
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: space.sm,
    paddingBottom: space.xxs,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 68,
    padding: space.xs,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  active: { backgroundColor: colors.mint },
});
