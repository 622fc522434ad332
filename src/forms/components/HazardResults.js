import { useDeferredValue, useMemo } from 'react';

import { nameIn } from '../../advice/profile.js';
import Chip from '../../components/Chip.js';
import Notice from '../../components/Notice.js';
import OptionRow from '../../components/OptionRow.js';
import Pill from '../../components/Pill.js';
import Stack from '../../components/Stack.js';
import { colors } from '../../theme.js';

const TOXIC = (
  <Pill label="Toxic to cats" icon="alert" fill={colors.cautionTint} onFill={colors.caution} />
);
const HARMLESS = <Pill label="Not known toxic" icon="leaf" />;
const FIRST_PAINT_ROWS = 6;

/** The rows that a query finds, and a chip for each ticked code that is not among them. */
export default function HazardResults({ picker, query, codes, onToggle }) {
  const rows = useMemo(() => picker.find(query), [picker, query]);
  // The rows below the fold follow in a second, interruptible render.
  const length = useDeferredValue(Infinity, FIRST_PAINT_ROWS);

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
          <OptionRow
            key={row.code}
            title={row.name}
            details={[
              picker.detailOf(row),
              row.matchedName && `Also: ${row.matchedName}`,
              row.note,
            ]}
            badge={row.adviceCode ? TOXIC : HARMLESS}
            checked={codes.includes(row.code)}
            onPress={() => onToggle(row.code)}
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
