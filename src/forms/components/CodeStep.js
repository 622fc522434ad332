import { CODE_LENGTH, signInCode } from '@forewhisker/schema';
import { useState } from 'react';

import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import Stack from '../../components/Stack.js';
import useApp from '../../hooks/useApp.js';
import useTask from '../../hooks/useTask.js';
import { isUnreachable } from '../../utils/failures.js';
import { insist } from '../reading.js';
import TextField from './TextField.js';

export default function CodeStep({ email, onChangeAddress }) {
  const { store } = useApp();
  const signIn = useTask();
  const resend = useTask();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);

  function verify(text) {
    resend.reset();
    setIsResent(false);
    return signIn.run(() => store.signIn(email, insist(signInCode, text)));
  }

  function handleChange(text) {
    setCode(text);
    if (signInCode.safeParse(text).success) verify(text);
  }

  const handleResend = () =>
    resend.run(async () => {
      signIn.reset();
      setIsResent(false);
      await store.requestCode(email);
      setCode('');
      setIsResent(true);
    });

  return (
    <>
      <TextField
        label="Sign-in code"
        hint={`We sent ${CODE_LENGTH} digits to ${email}`}
        variant="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        error={signIn.failure ?? resend.failure}
        onChange={handleChange}
        onSubmitEditing={() => verify(code)}
      />
      {isResent && <Notice icon="email-check-outline" text="A new code is on its way." />}
      <Button
        title={isUnreachable(signIn.error) ? 'Retry' : 'Sign in'}
        busy={signIn.busy}
        onPress={() => verify(code)}
      />
      <Stack wrap spread gap="none">
        <Button
          title="Send a new code"
          kind="plain"
          small
          grow
          busy={resend.busy}
          onPress={handleResend}
        />
        <Button title="Change address" kind="plain" small grow onPress={onChangeAddress} />
      </Stack>
    </>
  );
}
