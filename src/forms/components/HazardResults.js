import { useDeferredValue, useMemo } from 'react';

import Notice from '../../components/Notice.js';
import OptionRow from '../../components/OptionRow.js';
import Pill from '../../components/Pill.js';
import Text from '../../components/Text.js';
import { colors } from '../../theme.js';
import ShortList from './ShortList.js';

const TOXIC = (
  <Pill label="Toxic to cats" icon="alert" fill={colors.cautionTint} onFill={colors.caution} />
);
const HARMLESS = <Pill label="Not known toxic" icon="leaf" />;
const FIRST_PAINT_ROWS = 5;

export default function HazardResults({ picker, query, codes, onToggle }) {
  const rows = useMemo(() => picker.find(query), [picker, query]);
  // The rows below the fold follow in a second, interruptible render.
  const length = useDeferredValue(picker.length, FIRST_PAINT_ROWS);

  if (rows.length === 0)
    return <Notice icon="help-circle-outline" caution text={`No match. ${picker.unlisted}`} />;
  return (
    <>
      <ShortList noun={picker.noun} rows={rows} length={length}>
        {(row) => (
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
        )}
      </ShortList>
      {query !== '' && (
        <Text variant="small" tone="secondary">
          {picker.unlisted}
        </Text>
      )}
    </>
  );
}
