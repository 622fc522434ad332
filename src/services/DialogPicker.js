import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { pickerLimits } from './pickerLimits.js';

/** Android. The library's component resets the open dialog whenever a callback prop changes. */
export default function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}) {
  const startingPoint = useEffectEvent(() => ({
    value,
    ...pickerLimits({ mode, minimumDate, maximumDate }),
  }));
  const handleAnswer = useEffectEvent((date) => (date ? onChange(date) : onDismiss?.()));

  useEffect(() => {
    let isOpen = true;

    function answer(date) {
      if (!isOpen) return;
      isOpen = false;
      handleAnswer(date);
    }

    DateTimePickerAndroid.open({
      mode,
      ...startingPoint(),
      onValueChange: (_event, date) => answer(date),
      onDismiss: () => answer(null),
      // A dialog that could not open counts as closed, so the field can be tapped again.
      onError: () => answer(null),
    });

    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}
