import Stack from './Stack.js';
import Text from './Text.js';

/** A bold line with quieter `notes` under it. */
export default function NotedLine({ title, notes }) {
  return (
    <Stack gap="xxs">
      <Text variant="strong">{title}</Text>
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="small" tone="secondary">
          {note}
        </Text>
      ))}
    </Stack>
  );
}
