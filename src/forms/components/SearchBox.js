import { useContext, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import { colors } from '../../theme.js';
import { FormScrollContext } from './FormScrollContext.js';
import Input from './Input.js';

/** A search input that scrolls to the top of its form, so the keyboard does not cover the results. */
export default function SearchBox({ label, value, onChange, ...props }) {
  const { scrollToView } = useContext(FormScrollContext);
  const containerRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(containerRef.current),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  // A short result list clamps the scroll offset, so each new query scrolls again.
  useEffect(() => {
    if (value !== '') scrollToView(containerRef.current);
  }, [scrollToView, value]);

  return (
    <View ref={containerRef} collapsable={false}>
      <Input
        label={label}
        role="searchbox"
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        start={<Icon name="magnify" color={colors.secondary} />}
        end={
          value !== '' && (
            <IconButton
              icon="close"
              size={20}
              label="Clear the search"
              onPress={() => onChange('')}
            />
          )
        }
        value={value}
        onChange={onChange}
        {...props}
      />
    </View>
  );
}
