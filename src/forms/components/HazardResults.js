import { useDeferredValue, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { nameIn } from '../../advice/profile.js';
import Chip from '../../components/Chip.js';
import Notice from '../../components/Notice.js';
import Stack from '../../components/Stack.js';
import HazardRow from './HazardRow.js';

const FIRST_PAINT_ROWS = 6;

/** The rows that a query finds, and a chip for each ticked code that is not among them. */
export default function HazardResults({ picker, query, codes, onToggle }) {
  const rows = useMemo(() => picker.find(query), [picker, query]);
  // The rows below the fold follow in a second, interruptible render.
  const length = useDeferredValue(Infinity, FIRST_PAINT_ROWS);
  // A stable callback lets the memoised rows skip re-rendering.
  const handleToggle = useLatestCallback(onToggle);

  const unseen = codes.filter((code) => !rows.some((row) => row.code === code));
  const chips = unseen.length > 0 && (
    <Stack wrap role="group" aria-label="Also ticked">
      {unseen.map((code) => (
        <Chip key={code} title={nameIn(picker.table, code)} chosen onPress={() => onToggle(code)} />
      ))}
    </Stack>
  );

  return (
    <>
      {query === '' && chips}
      <Stack role="group" aria-label={`List of ${picker.noun}`}>
        {rows.slice(0, length).map((row) => (
          <HazardRow
            key={row.code}
            row={row}
            detail={picker.detailOf(row)}
            checked={codes.includes(row.code)}
            onToggle={handleToggle}
          />
        ))}
      </Stack>
      <Notice
        icon="help-circle-outline"
        caution={rows.length === 0}
        text={rows.length === 0 ? `No match. ${picker.unlisted}` : picker.unlisted}
      />
      {query !== '' && chips}
    </>
  );
}
