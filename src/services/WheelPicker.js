import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { pickerLimits } from './pickerLimits.js';

/** iOS. Wheels suit a narrow dialog, and reach a birth year faster than the calendar does. */
export default function WheelPicker({ mode, value, minimumDate, maximumDate, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      {...pickerLimits({ mode, minimumDate, maximumDate })}
      display="spinner"
      themeVariant="light"
      onValueChange={(_event, date) => onChange(date)}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
