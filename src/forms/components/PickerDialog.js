import { useState } from 'react';

import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import Stack from '../../components/Stack.js';
import useApp from '../../hooks/useApp.js';

/** The platform's date or time picker: Android's own dialog, or iOS's wheels in the app's. */
export default function PickerDialog({ title, start, onPick, onClose, ...props }) {
  const { Picker, inline } = useApp().services.datePicker;
  const [value, setValue] = useState(start);

  if (!inline) return <Picker {...props} value={value} onChange={onPick} onDismiss={onClose} />;
  return (
    <Dialog title={title} onClose={onClose}>
      <Picker {...props} value={value} onChange={setValue} onDismiss={onClose} />
      <Stack wrap>
        <Button title="Cancel" kind="outline" grow onPress={onClose} />
        <Button title="Done" grow onPress={() => onPick(value)} />
      </Stack>
    </Dialog>
  );
}
