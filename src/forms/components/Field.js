import { useContext, useEffect, useRef } from 'react';

import Problem from '../../components/Problem.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import { ErrorSpotContext } from './ErrorSpotContext.js';

/** A control with its label and its error. A `question` heads a long list, so its error comes first. */
export default function Field({ label, hint, optional, question, error, children }) {
  const reveal = useContext(ErrorSpotContext);
  const frame = useRef(null);

  useEffect(() => {
    if (error) reveal?.(frame.current);
  }, [error, reveal]);

  return (
    <Stack ref={frame} collapsable={false}>
      <Stack gap="xxs">
        <Text variant={question ? 'title' : 'strong'} level={question ? 2 : undefined}>
          {label}
          {optional && (
            <Text variant="small" tone="secondary">
              {' '}
              (optional)
            </Text>
          )}
        </Text>
        {hint && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
      </Stack>
      {question && <Problem text={error} />}
      {children}
      {!question && <Problem text={error} />}
    </Stack>
  );
}
