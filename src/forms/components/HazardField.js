import { UNSURE } from '@forewhisker/schema';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '../../advice/profile.js';
import Chip from '../../components/Chip.js';
import OptionRow from '../../components/OptionRow.js';
import Stack from '../../components/Stack.js';
import Field from './Field.js';
import HazardResults from './HazardResults.js';
import SearchBox from './SearchBox.js';

/** Picks plants or cleaners. The value is their codes: none is `[]`, and no answer yet is null. */
export default function HazardField({ picker, value, onChange, ...props }) {
  const [query, setQuery] = useState('');
  const codes = value ?? [];
  const isNone = value?.length === 0;
  const picked = codes.filter((code) => code !== UNSURE);

  function toggle(code) {
    const next = codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code];
    onChange(next.length > 0 ? next : null);
  }

  return (
    <Field question {...props}>
      <Stack wrap role="group" aria-label={`Quick answers for ${picker.noun}`}>
        <View style={styles.half}>
          <OptionRow title="None" checked={isNone} onPress={() => onChange(isNone ? null : [])} />
        </View>
        <View style={styles.half}>
          <OptionRow
            title="Not sure"
            checked={codes.includes(UNSURE)}
            onPress={() => toggle(UNSURE)}
          />
        </View>
      </Stack>
      {!isNone && (
        <>
          <SearchBox
            label={`Search ${picker.noun}`}
            placeholder={picker.placeholder}
            value={query}
            onChange={setQuery}
            onFocus={picker.onSearchFocus}
          />
          <HazardResults picker={picker} query={query} codes={codes} onToggle={toggle} />
        </>
      )}
      {picked.length > 0 && (
        <Stack wrap role="group" aria-label={`Your ${picker.noun}`}>
          {picked.map((code) => (
            <Chip
              key={code}
              title={nameIn(picker.table, code)}
              chosen
              onPress={() => toggle(code)}
            />
          ))}
        </Stack>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 130 },
});
