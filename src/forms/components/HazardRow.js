import { memo } from 'react';

import OptionRow from '../../components/OptionRow.js';
import Pill from '../../components/Pill.js';
import { colors } from '../../theme.js';

const TOXIC_BADGE = (
  <Pill label="Toxic to cats" icon="alert" fill={colors.cautionTint} onFill={colors.caution} />
);
const NON_TOXIC_BADGE = <Pill label="Not known toxic" icon="leaf" />;

/** A checkbox for one plant or cleaner search result. Calls `onToggle` with the row's code. */
export default memo(function HazardRow({ row, detail, checked, onToggle }) {
  return (
    <OptionRow
      title={row.name}
      details={[detail, row.matchedName && `Also: ${row.matchedName}`, row.note]}
      badge={row.adviceCode ? TOXIC_BADGE : NON_TOXIC_BADGE}
      checked={checked}
      onPress={() => onToggle(row.code)}
    />
  );
});
