import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { useFormatter } from '@/components/environment';
import { QuestionCard } from '@/components/question-card';
import { Screen } from '@/components/screen';
import { type Child, getChildDisplayName } from '@/domain/child';
import type { ChildQuestion } from '@/domain/merge/child-identity';
import type { ChildMatch } from '@/domain/merge/history';
import { useChildren } from '@/state/app-state-hooks';

const DIFFERENT_CHILD = 'different-child';

interface MatchChildrenStepProps {
  header: ReactNode;
  questions: readonly ChildQuestion[];
  backupChildren: readonly Child[];
  onConfirm: (childMatches: ChildMatch[]) => void;
}

export function MatchChildrenStep({
  header,
  questions,
  backupChildren,
  onConfirm,
}: MatchChildrenStepProps): ReactElement {
  const { formatDate } = useFormatter();
  const localChildren = useChildren();
  const [answers, setAnswers] = useState(questions.map(({ suggestedChildId }) => suggestedChildId));

  /** Two children in the backup cannot both be one child, so the earlier answer is cleared. */
  function selectAnswer(questionIndex: number, answer: string): void {
    const nextAnswers = answers.map((other) =>
      other === answer && other !== DIFFERENT_CHILD ? null : other,
    );
    nextAnswers[questionIndex] = answer;
    setAnswers(nextAnswers);
  }

  function confirmAnswers(): void {
    onConfirm(
      questions.flatMap(({ incomingChild }, index): ChildMatch[] => {
        const answer = answers[index];
        return answer && answer !== DIFFERENT_CHILD ? [[answer, incomingChild.id]] : [];
      }),
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button label="Continue" isDisabled={answers.includes(null)} onPress={confirmAnswers} />
      }
    >
      {questions.map(({ incomingChild, candidates }, index) => {
        const name = getChildDisplayName(incomingChild, backupChildren);
        const choices = candidates.map((child) => ({
          value: child.id,
          label: `Same as ${getChildDisplayName(child, localChildren)}`,
        }));
        return (
          <QuestionCard
            key={incomingChild.id}
            title={`Who is ${name}?`}
            message={`The backup has ${name}, born ${formatDate(incomingChild.birthDate, 'longWithYear')}. Is that a child on this phone?`}
          >
            <ChoiceGroup
              label={`Who is ${name}?`}
              choices={[...choices, { value: DIFFERENT_CHILD, label: 'Another child' }]}
              value={answers[index] ?? null}
              onChange={(answer) => selectAnswer(index, answer)}
            />
          </QuestionCard>
        );
      })}
    </Screen>
  );
}
