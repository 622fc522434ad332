import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';

import { colors, radii } from '../../src/theme.js';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const LABELS = { date: 'Choose a date', time: 'Choose a time' };

const write = (date, mode) => date && lightFormat(date, PATTERNS[mode]);

export default function DateInput({ mode, value, minimumDate, maximumDate, onChange }) {
  // Half-typed text is no date yet, and writing `value` back would wipe it.
  const [text, setText] = useState(() => write(value, mode));

  // Unlike a phone's picker, an input lets a date past its limits be typed. It is passed on for the
  // form to refuse with a reason, as holding it back would silently keep the earlier date.
  function handleChange({ target }) {
    setText(target.value);
    const parts = { date: write(value, 'date'), time: write(value, 'time'), [mode]: target.value };
    const picked = new Date(`${parts.date}T${parts.time}`);
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  }

  return (
    <input
      type={mode}
      aria-label={LABELS[mode]}
      value={text}
      min={mode === 'date' ? write(minimumDate, mode) : undefined}
      max={mode === 'date' ? (write(maximumDate, mode) ?? '9999-12-31') : undefined}
      onChange={handleChange}
      style={style}
    />
  );
}

const style = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 52,
  padding: '0 14px',
  border: `2px solid ${colors.primary}`,
  borderRadius: radii.card,
  background: colors.surface,
  color: colors.text,
  font: '600 1.125rem system-ui, sans-serif',
};
