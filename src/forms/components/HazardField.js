import { UNSURE } from '@forewhisker/schema';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import OptionRow from '../../components/OptionRow.js';
import Stack from '../../components/Stack.js';
import { listed } from '../../utils/words.js';
import Field from './Field.js';
import HazardResults from './HazardResults.js';
import SearchBox from './SearchBox.js';

const MOST_NAMED = 3;
const QUICK_ANSWER_MIN_WIDTH = 130;

const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** Picks plants or cleaners. The value is their codes: none is `[]`, and no answer yet is null. */
export default function HazardField({ form, others, picker, label, hint }) {
  const { fontScale } = useWindowDimensions();
  const quickAnswerStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: QUICK_ANSWER_MIN_WIDTH * fontScale,
  };
  const [query, setQuery] = useState('');
  // A slip onto None must not cost a long list, so unticking it brings the list back.
  const [beforeNone, setBeforeNone] = useState(null);
  const { value, error, onChange } = form.field(picker.field);
  const { shared } = form.values;
  const codes = value ?? [];
  const isNone = value?.length === 0;
  const housemates =
    others.length > MOST_NAMED ? 'your other cats' : listed(others.map((cat) => cat.name));

  function toggle(code) {
    const next = toggled(codes, code);
    onChange(next.length > 0 ? next : null);
  }

  function handleNone() {
    setBeforeNone(isNone ? null : value);
    onChange(isNone ? beforeNone : []);
  }

  return (
    <Field question label={label} hint={hint} error={error}>
      {others.length > 0 && (
        <OptionRow
          plain
          title={`Save for ${housemates} too`}
          checked={shared.includes(picker.field)}
          onPress={() => form.change({ shared: toggled(shared, picker.field) })}
        />
      )}
      <Stack wrap role="group" aria-label={`Quick answers for ${picker.noun}`}>
        <View style={quickAnswerStyle}>
          <OptionRow title="None" checked={isNone} onPress={handleNone} />
        </View>
        <View style={quickAnswerStyle}>
          <OptionRow
            title="Not sure"
            checked={codes.includes(UNSURE)}
            onPress={() => toggle(UNSURE)}
          />
        </View>
      </Stack>
      <SearchBox
        label={`Search ${picker.noun}`}
        placeholder={picker.placeholder}
        value={query}
        onChange={setQuery}
        onFocus={picker.onSearchFocus}
      />
      <HazardResults
        picker={picker}
        query={query}
        codes={codes.filter((code) => code !== UNSURE)}
        onToggle={toggle}
      />
    </Field>
  );
}
