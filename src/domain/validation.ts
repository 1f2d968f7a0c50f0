export type ValidationCode =
  'required' | 'out-of-range' | 'in-future' | 'before-start' | 'too-long' | 'conflict';

/** A violated rule. Screens choose the user's sentence from `field` and `code`. */
export interface ValidationIssue {
  field: string;
  code: ValidationCode;
  /** Technical description that names the parameter and its value. */
  message: string;
}

export interface NumberRange {
  minimum: number;
  maximum: number;
}

export class ValidationError extends Error {
  readonly issues: readonly ValidationIssue[];

  constructor(issues: readonly ValidationIssue[]) {
    super(issues.map(({ message }) => message).join('; '));
    this.name = 'ValidationError';
    this.issues = issues;
  }
}

export function assertNoIssues(issues: readonly ValidationIssue[]): void {
  if (issues.length > 0) {
    throw new ValidationError(issues);
  }
}

/** A null `value` passes. NaN, which represents unparsable input, fails. */
export function validateRange(
  field: string,
  value: number | null,
  { minimum, maximum }: NumberRange,
): ValidationIssue[] {
  if (value === null || (value >= minimum && value <= maximum)) {
    return [];
  }
  const message = `${field} must be between ${minimum} and ${maximum}, received ${value}`;
  return [{ field, code: 'out-of-range', message }];
}

export function validateLength(
  field: string,
  text: string | null,
  maximumLength: number,
): ValidationIssue[] {
  if (text === null || text.length <= maximumLength) {
    return [];
  }
  const message = `${field} must have at most ${maximumLength} characters, received ${text.length}`;
  return [{ field, code: 'too-long', message }];
}

export function validateNotInFuture(
  field: string,
  instant: number | null,
  now: number,
): ValidationIssue[] {
  if (instant === null || instant <= now) {
    return [];
  }
  const message = `${field} must not be after ${now}, received ${instant}`;
  return [{ field, code: 'in-future', message }];
}
