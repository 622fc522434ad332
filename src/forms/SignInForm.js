import { useState } from 'react';

import CodeStep from './components/CodeStep.js';
import EmailStep from './components/EmailStep.js';

export default function SignInForm() {
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState();

  return sentTo ? (
    <CodeStep email={sentTo} onChangeAddress={() => setSentTo(undefined)} />
  ) : (
    <EmailStep value={typed} onChange={setTyped} onSent={setSentTo} />
  );
}
