import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ChildFields } from '@/components/child-fields';
import { ChoiceGroup } from '@/components/choice-group';
import { useFormatter } from '@/components/environment';
import { ErrorText } from '@/components/error-text';
import { Screen } from '@/components/screen';
import { QuestionCard } from '@/components/step-flow/question-card';
import { Text } from '@/components/text';
import { type Child, getChildDisplayName } from '@/domain/child';
import { formatEntryCount } from '@/domain/format/count-text';
import { SPACING } from '@/theme/spacing';

import {
  type ChildAnswer,
  type ChildAnswerErrors,
  type Family,
  NEW_CHILD,
  validateChildAnswer,
} from './child-answers';
import { formatStartRange } from './import-screen-text';

const NO_ERRORS: ChildAnswerErrors = { message: null, issues: [] };

function getTitle(
  { sourceChild, fileName }: ChildAnswer,
  hasChildren: boolean,
  isOnlyQuestion: boolean,
): string {
  if (sourceChild.name !== null) {
    return hasChildren ? `Who is ${sourceChild.name}?` : `When was ${sourceChild.name} born?`;
  }
  return isOnlyQuestion ? 'Whose history is this?' : `Who is in “${fileName}”?`;
}

interface ChildQuestionProps {
  title: string;
  answer: ChildAnswer;
  storedChildren: readonly Child[];
  errors: ChildAnswerErrors;
  onChange: (answer: ChildAnswer) => void;
}

function ChildQuestion({
  title,
  answer,
  storedChildren,
  errors,
  onChange,
}: ChildQuestionProps): ReactElement {
  const formatter = useFormatter();
  const { entryCount, startRange, selection, values, sourceChild } = answer;
  const choices = [
    ...storedChildren.map((child) => ({
      value: child.id,
      label: getChildDisplayName(child, storedChildren),
    })),
    { value: NEW_CHILD, label: 'A new child' },
  ];
  return (
    <View style={styles.question}>
      <QuestionCard
        title={title}
        message={`${formatEntryCount(entryCount)}\n${formatStartRange(startRange, formatter)}`}
      >
        {storedChildren.length > 0 && (
          <ChoiceGroup
            label={title}
            choices={choices}
            value={selection}
            onChange={(value) => onChange({ ...answer, selection: value })}
          />
        )}
      </QuestionCard>
      {selection === NEW_CHILD && (
        <ChildFields
          values={values}
          issues={errors.issues}
          onChange={(newValues) => onChange({ ...answer, values: newValues })}
        />
      )}
      <View style={styles.captions}>
        <ErrorText message={errors.message} />
        {selection === NEW_CHILD && sourceChild.birthDate === null && (
          <Text variant="caption" color="textMuted">
            The export has no birth date, so we’ve started from the day of its first entry. Tap the
            date to correct it.
          </Text>
        )}
      </View>
    </View>
  );
}

interface ChildrenStepProps {
  header: ReactNode;
  answers: readonly ChildAnswer[];
  family: Family;
  onChange: (answers: ChildAnswer[]) => void;
  onSubmit: () => void;
}

export function ChildrenStep({
  header,
  answers,
  family,
  onChange,
  onSubmit,
}: ChildrenStepProps): ReactElement {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const allErrors = answers.map((answer) => validateChildAnswer(answer, answers, family));
  const isValid = allErrors.every(({ message, issues }) => message === null && issues.length === 0);
  const footer = (
    <>
      <ErrorText
        message={hasSubmitted && !isValid ? 'Check what’s marked above.' : null}
        align="center"
      />
      <Button label="Continue" onPress={isValid ? onSubmit : () => setHasSubmitted(true)} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {answers.map((answer, index) => (
        <ChildQuestion
          key={answer.sourceChild.key}
          title={getTitle(answer, family.children.length > 0, answers.length === 1)}
          answer={answer}
          storedChildren={family.children}
          errors={(hasSubmitted ? allErrors[index] : null) ?? NO_ERRORS}
          onChange={(newAnswer) =>
            onChange(answers.map((other) => (other === answer ? newAnswer : other)))
          }
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  captions: { paddingHorizontal: SPACING.lg },
});
