import type { ReactElement, ReactNode } from 'react';

import { ChoiceGroup } from '@/components/choice-group';
import { useFormatter } from '@/components/environment';
import { QuestionCard } from '@/components/step-flow/question-card';
import { QuestionsStep } from '@/components/step-flow/questions-step';
import type {
  DateOrderQuestion,
  FileAnswers,
  FileQuestion,
  UnitQuestion,
} from '@/file-formats/import/import-result';
import { describeFileQuestion, MEASURE_LABELS } from '@/file-formats/import/import-text';
import { DATE_ORDERS } from '@/file-formats/import/text/date-time';
import { normalizeCharacters } from '@/file-formats/import/text/keyword';
import type { UnitId } from '@/file-formats/import/text/quantity';

const UNIT_LABELS: Partial<Record<UnitId, string>> = { c: '°C', f: '°F' };

interface QuestionProps<Question> {
  question: Question;
  answers: FileAnswers;
  onChange: (answers: FileAnswers) => void;
}

function DateOrderCard({
  question,
  answers,
  onChange,
}: QuestionProps<DateOrderQuestion>): ReactElement {
  const { formatDate } = useFormatter();
  const { exampleText, exampleDates, fileName } = question;
  return (
    <QuestionCard
      title={`Which day is ${normalizeCharacters(exampleText).split(/,? /)[0]}?`}
      message={`The dates in “${fileName}” can be read with the day or the month first.`}
    >
      <ChoiceGroup
        label={describeFileQuestion(question)}
        choices={DATE_ORDERS.map((value) => ({
          value,
          label: formatDate(exampleDates[value], 'long'),
        }))}
        value={answers.dateOrder ?? null}
        onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
      />
    </QuestionCard>
  );
}

function UnitCard({ question, answers, onChange }: QuestionProps<UnitQuestion>): ReactElement {
  const { id, fileName, measure, exampleTexts, unitIds } = question;
  const { unitIdsByQuestionId = {} } = answers;
  return (
    <QuestionCard
      title={`Which unit for ${MEASURE_LABELS[measure]}?`}
      message={`“${fileName}” has numbers like ${exampleTexts.join(' and ')}, with no unit.`}
    >
      <ChoiceGroup
        label={describeFileQuestion(question)}
        choices={unitIds.map((value) => ({
          value,
          label: `${exampleTexts[0] ?? ''} ${UNIT_LABELS[value] ?? value}`.trim(),
        }))}
        value={unitIdsByQuestionId[id] ?? null}
        onChange={(unitId) =>
          onChange({ ...answers, unitIdsByQuestionId: { ...unitIdsByQuestionId, [id]: unitId } })
        }
      />
    </QuestionCard>
  );
}

function isAnswered(
  question: FileQuestion,
  { dateOrder, unitIdsByQuestionId }: FileAnswers,
): boolean {
  return (
    (question.kind === 'date-order' ? dateOrder : unitIdsByQuestionId?.[question.id]) !== undefined
  );
}

interface FileQuestionsStepProps {
  header: ReactNode;
  questions: readonly FileQuestion[];
  answers: FileAnswers;
  onChange: (answers: FileAnswers) => void;
  onSubmit: () => void;
}

export function FileQuestionsStep({
  header,
  questions,
  answers,
  onChange,
  onSubmit,
}: FileQuestionsStepProps): ReactElement {
  const isComplete = questions.every((question) => isAnswered(question, answers));
  return (
    <QuestionsStep header={header} isComplete={isComplete} onSubmit={onSubmit}>
      {questions.map((question) =>
        question.kind === 'date-order' ? (
          <DateOrderCard
            key={question.kind}
            question={question}
            answers={answers}
            onChange={onChange}
          />
        ) : (
          <UnitCard key={question.id} question={question} answers={answers} onChange={onChange} />
        ),
      )}
    </QuestionsStep>
  );
}
