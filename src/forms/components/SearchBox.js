import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import { colors } from '../../theme.js';
import Input from './Input.js';

export default function SearchBox({ label, value, onChange, ...props }) {
  return (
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
  );
}
