import type { ReactElement, ReactNode } from 'react';

import { ChoiceGroup } from '@/components/choice-group';
import { useFormatter } from '@/components/environment';
import { preventBreaksAroundNumbers } from '@/components/line-breaks';
import { QuestionCard } from '@/components/step-flow/question-card';
import { QuestionsStep } from '@/components/step-flow/questions-step';
import { type Child, getChildDisplayName } from '@/domain/child';
import type { ChildQuestion } from '@/domain/merge/child-identity';
import { useChildren } from '@/state/app-state-hooks';

import { type ChildAnswers, DIFFERENT_CHILD, selectAnswer } from './child-answers';

interface MatchChildrenStepProps {
  header: ReactNode;
  questions: readonly ChildQuestion[];
  answers: ChildAnswers;
  backupChildren: readonly Child[];
  onChange: (answers: ChildAnswers) => void;
  onSubmit: () => void;
}

export function MatchChildrenStep({
  header,
  questions,
  answers,
  backupChildren,
  onChange,
  onSubmit,
}: MatchChildrenStepProps): ReactElement {
  const { formatDate } = useFormatter();
  const localChildren = useChildren();
  return (
    <QuestionsStep header={header} isComplete={!answers.includes(null)} onSubmit={onSubmit}>
      {questions.map(({ incomingChild, candidates }, index) => {
        const name = getChildDisplayName(incomingChild, backupChildren);
        const birthDateText = preventBreaksAroundNumbers(
          formatDate(incomingChild.birthDate, 'shortWithYear'),
        );
        const choices = candidates.map((child) => ({
          value: child.id,
          label: `Same as ${getChildDisplayName(child, localChildren)}`,
        }));
        return (
          <QuestionCard
            key={incomingChild.id}
            title={`Who is ${name}?`}
            message={`The backup has ${name}, born ${birthDateText}. Is that a child on this phone?`}
          >
            <ChoiceGroup
              label={`Who is ${name}?`}
              choices={[...choices, { value: DIFFERENT_CHILD, label: 'Another child' }]}
              value={answers[index] ?? null}
              onChange={(answer) => onChange(selectAnswer(answers, index, answer))}
            />
          </QuestionCard>
        );
      })}
    </QuestionsStep>
  );
}
