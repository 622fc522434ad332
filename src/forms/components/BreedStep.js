import { MIXED_BREED } from '@forewhisker/schema';
import { useState } from 'react';

import { findBreeds } from '../../advice/find.js';
import { BREEDS } from '../../advice/library.js';
import Button from '../../components/Button.js';
import OptionRow from '../../components/OptionRow.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import Field from './Field.js';
import SearchBox from './SearchBox.js';

const FIRST_ROWS = 7;

export default function BreedStep({ form, name }) {
  const { value, onChange } = form.field('breedCode');
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  // The chosen breed is listed second, but does not jump there under the owner's finger.
  const [pinned, setPinned] = useState(value);

  const found = findBreeds(query);
  const first = [...new Set([MIXED_BREED, pinned])].flatMap((code) => BREEDS.get(code) ?? []);
  const isBrowsing = query.trim() === '' || found.length === 0;
  const rows = isBrowsing
    ? [...first, ...found.filter(({ code }) => !first.some((row) => row.code === code))]
    : found;

  const shown = showsAll ? rows : rows.slice(0, FIRST_ROWS);

  function handleSearch(text) {
    setQuery(text);
    setPinned(value);
  }

  return (
    <Field
      question
      label={`What breed is ${name}?`}
      hint="Choose a breed only if it is known, such as from a breeder. Most cats are mixed."
    >
      <SearchBox
        label="Search breeds"
        placeholder="Search breeds"
        value={query}
        onChange={handleSearch}
      />
      {found.length === 0 && (
        <Text role="status" tone="secondary">
          That breed is not listed. Mixed/unknown gives the advice that suits every cat.
        </Text>
      )}
      <Stack role="radiogroup" aria-label="List of breeds">
        {shown.map((row) => (
          <OptionRow
            key={row.code}
            role="radio"
            title={row.name}
            details={[row.matchedName && `Includes ${row.matchedName}`, row.note]}
            checked={row.code === value}
            onPress={() => onChange(row.code)}
          />
        ))}
      </Stack>
      {shown.length < rows.length && (
        <Button
          title={`Show all ${rows.length} breeds`}
          icon="chevron-down"
          kind="plain"
          small
          onPress={() => setShowsAll(true)}
        />
      )}
    </Field>
  );
}
