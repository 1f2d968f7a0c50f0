import {
  type ChildChoice,
  type ChildChoices,
  findSettledChoice,
} from '@/commands/import/child-choices';
import { deriveChildId } from '@/commands/import/import-ids';
import { getStartRange, type StartRange } from '@/commands/import/start-range';
import { type ChildFormValues, parseChildFormValues } from '@/components/child-fields';
import { getLocalDate, type IsoDate } from '@/domain/calendar';
import type { Child } from '@/domain/child';
import { validateChild } from '@/domain/child-validation';
import type { ValidationIssue } from '@/domain/validation';
import type { ParsedImport, SourceChild } from '@/file-formats/import/import-result';

export const NEW_CHILD = 'new';

/** A child whom the files do not identify, with the state of its form. */
export interface ChildAnswer {
  sourceChild: SourceChild;
  fileName: string;
  entryCount: number;
  startRange: StartRange;
  /** A child id, `NEW_CHILD`, or null until the user chooses. */
  selection: string | null;
  values: ChildFormValues;
}

export interface Family {
  children: readonly Child[];
  today: IsoDate;
  timeZone: string;
}

function suggestSelection(
  { birthDate, name }: SourceChild,
  sourceChildCount: number,
  children: readonly Child[],
): string | null {
  if (children.length === 0) {
    return NEW_CHILD;
  }
  const [candidate, ...otherCandidates] = children.filter(
    (child) =>
      (birthDate === null || child.birthDate === birthDate) &&
      (name === null || child.name === null),
  );
  return sourceChildCount === 1 && candidate && otherCandidates.length === 0 ? candidate.id : null;
}

/** Returns the choices that the files settle, and a blank answer for each other child. */
export function prepareChildAnswers(
  parsedImport: ParsedImport,
  { children, today, timeZone }: Family,
): { settledChoices: ChildChoices; answers: ChildAnswer[] } {
  const settledChoices = new Map<string, ChildChoice>();
  const answers: ChildAnswer[] = [];
  for (const sourceChild of parsedImport.children) {
    const choice = findSettledChoice(sourceChild, children, today);
    if (choice) {
      settledChoices.set(sourceChild.key, choice);
      continue;
    }
    const records = parsedImport.records.filter(({ draft }) => draft.childId === sourceChild.key);
    const startRange = getStartRange(records);
    const firstDate = getLocalDate(startRange.firstAt, timeZone);
    answers.push({
      sourceChild,
      fileName: records[0]?.fileName ?? '',
      entryCount: records.length,
      startRange,
      selection: suggestSelection(sourceChild, parsedImport.children.length, children),
      values: {
        name: sourceChild.name ?? '',
        birthDate: sourceChild.birthDate ?? (firstDate < today ? firstDate : today),
      },
    });
  }
  return { settledChoices, answers };
}

export function convertToChoice({ selection, values }: ChildAnswer): ChildChoice {
  return selection === null || selection === NEW_CHILD
    ? { kind: 'new', ...parseChildFormValues(values) }
    : { kind: 'existing', childId: selection };
}

/** Two new children with the same details would be one child, so an unnamed twin needs a name. */
function needsName(
  answer: ChildAnswer,
  answers: readonly ChildAnswer[],
  children: readonly Child[],
): boolean {
  const details = parseChildFormValues(answer.values);
  const otherIds = answers
    .filter((other) => other !== answer && other.selection === NEW_CHILD)
    .map(({ values }) => deriveChildId(parseChildFormValues(values)));
  const usedIds = [...otherIds, ...children.map(({ id }) => id)];
  return details.name === null && usedIds.includes(deriveChildId(details));
}

export interface ChildAnswerErrors {
  /** The message for the choice, or for a missing name. */
  message: string | null;
  issues: ValidationIssue[];
}

export function validateChildAnswer(
  answer: ChildAnswer,
  answers: readonly ChildAnswer[],
  { children, today }: Family,
): ChildAnswerErrors {
  if (answer.selection !== NEW_CHILD) {
    return { message: answer.selection === null ? 'Choose a child.' : null, issues: [] };
  }
  return {
    message: needsName(answer, answers, children)
      ? 'Enter a name to tell the children apart.'
      : null,
    issues: validateChild(parseChildFormValues(answer.values), today),
  };
}
