import { emailAddress } from '@forewhisker/schema';

import Button from '../../components/Button.js';
import Text from '../../components/Text.js';
import useApp from '../../hooks/useApp.js';
import useTask from '../../hooks/useTask.js';
import { isUnreachable } from '../../utils/failures.js';
import { insist } from '../reading.js';
import TextField from './TextField.js';

export default function EmailStep({ value, onChange, onSent }) {
  const { store } = useApp();
  const task = useTask();

  const handleSend = () =>
    task.run(async () => {
      const email = insist(emailAddress, value);
      await store.requestCode(email);
      onSent(email);
    });

  return (
    <>
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={value}
        error={task.failure}
        onChange={onChange}
        onSubmitEditing={handleSend}
      />
      <Button
        title={isUnreachable(task.error) ? 'Retry' : 'Send me a code'}
        busy={task.busy}
        onPress={handleSend}
      />
      <Text variant="small" tone="secondary" centered>
        New or returning, there is no password.
      </Text>
    </>
  );
}
