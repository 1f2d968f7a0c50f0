import type { ChildQuestion } from '@/domain/merge/child-identity';
import type { ChildMatch } from '@/domain/merge/history';

export const DIFFERENT_CHILD = 'different-child';

/** One item per question: the id of a child on this phone, `DIFFERENT_CHILD`, or null if unanswered. */
export type ChildAnswers = readonly (string | null)[];

/** Two children in the backup cannot both be one child, so an equal earlier answer is cleared. */
export function selectAnswer(
  answers: ChildAnswers,
  questionIndex: number,
  answer: string,
): ChildAnswers {
  return answers.map((otherAnswer, index) => {
    if (index === questionIndex) {
      return answer;
    }
    return otherAnswer === answer && answer !== DIFFERENT_CHILD ? null : otherAnswer;
  });
}

export function convertToMatches(
  questions: readonly ChildQuestion[],
  answers: ChildAnswers,
): ChildMatch[] {
  return questions.flatMap(({ incomingChild }, index): ChildMatch[] => {
    const answer = answers[index];
    return answer && answer !== DIFFERENT_CHILD ? [[answer, incomingChild.id]] : [];
  });
}
