import { useMemo } from 'react';

import Chip from '../../components/Chip.js';
import Stack from '../../components/Stack.js';
import useRecords from '../../hooks/useRecords.js';
import { newestFirst } from '../../utils/sorting.js';
import TextField from './TextField.js';

const SUGGESTIONS = 3;

/** A clinic's name, with suggestions from every cat's earlier visits. */
export default function ClinicField({ value, error, onChange }) {
  const visits = useRecords('visit');
  const known = useMemo(
    () => [...new Set(newestFirst(visits, 'date').map((visit) => visit.clinicName))],
    [visits],
  );
  const typed = value.trim().toLowerCase();
  const suggestions = known
    .filter((name) => name && name !== value && name.toLowerCase().includes(typed))
    .slice(0, SUGGESTIONS);

  return (
    <Stack>
      <TextField
        label="Clinic"
        optional
        autoCapitalize="words"
        value={value}
        error={error}
        onChange={onChange}
      />
      {suggestions.length > 0 && (
        <Stack wrap>
          {suggestions.map((name) => (
            <Chip key={name} title={name} onPress={() => onChange(name)} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
