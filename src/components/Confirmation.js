import Button from './Button.js';
import Dialog from './Dialog.js';
import Problem from './Problem.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** Asks before a step that is hard to take back. The safe answer is the filled button. */
export default function Confirmation({
  title,
  text,
  yes,
  no = 'Cancel',
  busy,
  failure,
  onYes,
  onNo,
}) {
  return (
    <Dialog title={title} onClose={onNo}>
      <Text>{text}</Text>
      <Problem text={failure} />
      <Stack wrap>
        <Button title={no} grow onPress={onNo} />
        <Button title={yes} kind="outline" grow busy={busy} onPress={onYes} />
      </Stack>
    </Dialog>
  );
}
