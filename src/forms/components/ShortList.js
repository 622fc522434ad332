import { useState } from 'react';

import Button from '../../components/Button.js';
import Stack from '../../components/Stack.js';

/** The first few `rows`, each drawn by `children(row)`, with a button for the rest. */
export default function ShortList({ role = 'group', noun, rows, length = 7, children }) {
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? rows : rows.slice(0, length);
  return (
    <>
      <Stack role={role} aria-label={`List of ${noun}`}>
        {shown.map(children)}
      </Stack>
      {shown.length < rows.length && (
        <Button
          title={`Show all ${rows.length} ${noun}`}
          icon="chevron-down"
          kind="plain"
          small
          onPress={() => setIsWhole(true)}
        />
      )}
    </>
  );
}
