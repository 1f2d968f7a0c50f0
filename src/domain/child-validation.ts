import { addDays, type IsoDate } from './calendar';
import type { Child } from './child';
import { validateLength, type ValidationIssue } from './validation';

export const MAXIMUM_CHILD_NAME_LENGTH = 40;
export const MAXIMUM_CHILD_AGE_YEARS = 18;

export type ChildDetails = Pick<Child, 'name' | 'birthDate'>;

export function getEarliestBirthDate(today: IsoDate): IsoDate {
  return addDays(today, -Math.ceil(MAXIMUM_CHILD_AGE_YEARS * 365.25));
}

export function validateChild(
  { name, birthDate }: ChildDetails,
  today: IsoDate,
): ValidationIssue[] {
  const issues = validateLength('name', name, MAXIMUM_CHILD_NAME_LENGTH);
  const earliestDate = getEarliestBirthDate(today);
  const message = `birthDate must be between ${earliestDate} and ${today}, received ${birthDate}`;
  if (birthDate > today) {
    issues.push({ field: 'birthDate', code: 'in-future', message });
  }
  if (birthDate < earliestDate) {
    issues.push({ field: 'birthDate', code: 'out-of-range', message });
  }
  return issues;
}
