import { useState } from 'react';

import Button from '../../components/Button.js';
import Confirmation from '../../components/Confirmation.js';
import useTask from '../../hooks/useTask.js';

/** An outline button that asks its `question` before it runs `onConfirm`. */
export default function ConfirmedButton({ title, icon, question, text, yes = title, onConfirm }) {
  const [isAsking, setIsAsking] = useState(false);
  const task = useTask();

  function handleClose() {
    task.reset();
    setIsAsking(false);
  }

  return (
    <>
      <Button title={title} icon={icon} kind="outline" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Confirmation
          title={question}
          text={text}
          yes={yes}
          busy={task.busy}
          failure={task.failure}
          onYes={() => task.run(onConfirm)}
          onNo={handleClose}
        />
      )}
    </>
  );
}
