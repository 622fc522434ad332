import { useContext, useEffect, useRef } from 'react';

import Problem from '../../components/Problem.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import { FormScrollContext } from './FormScrollContext.js';

/** A control with its label and its error. A `question` heads a long list, so its error comes first. */
export default function Field({ label, hint, optional, question, error, children }) {
  const scrollActions = useContext(FormScrollContext);
  const containerRef = useRef(null);

  useEffect(() => {
    if (error) scrollActions?.scrollToFirstError(containerRef.current);
  }, [error, scrollActions]);

  return (
    <Stack ref={containerRef} collapsable={false}>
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
