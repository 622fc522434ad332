import { useState } from 'react';

import IconButton from '../../components/IconButton.js';
import PickerDialog from './PickerDialog.js';
import TextField from './TextField.js';

/**
 * A date or time that can be typed or picked. Once the owner leaves it, it shows `tidied`: how what
 * they typed was understood.
 */
export default function PickableField({
  label,
  icon,
  picker,
  value,
  tidied,
  fromPicked,
  onChange,
  ...props
}) {
  const [isTyping, setIsTyping] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  function handleType(text) {
    setIsTyping(true);
    onChange(text);
  }

  function handlePick(date) {
    setIsPicking(false);
    setIsTyping(false);
    onChange(fromPicked(date));
  }

  return (
    <>
      <TextField
        label={label}
        autoCorrect={false}
        selectTextOnFocus
        end={
          <IconButton
            icon={icon}
            label={`Open the ${picker.mode === 'date' ? 'calendar' : 'clock'}`}
            onPress={() => setIsPicking(true)}
          />
        }
        value={isTyping ? value : (tidied ?? value)}
        onChange={handleType}
        onBlur={() => setIsTyping(false)}
        {...props}
      />
      {isPicking && (
        <PickerDialog
          title={label}
          {...picker}
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
