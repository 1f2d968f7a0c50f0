import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../button';
import { ErrorText } from '../error-text';
import { Screen } from '../screen';

interface QuestionsStepProps {
  header: ReactNode;
  /** True when every question has an answer. */
  isComplete: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function QuestionsStep({
  header,
  isComplete,
  onSubmit,
  children,
}: QuestionsStepProps): ReactElement {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const footer = (
    <>
      <ErrorText
        message={hasSubmitted && !isComplete ? 'Choose an answer to each question.' : null}
        align="center"
      />
      <Button label="Continue" onPress={isComplete ? onSubmit : () => setHasSubmitted(true)} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
