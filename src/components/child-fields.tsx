import type { ReactElement } from 'react';

import type { IsoDate } from '@/domain/calendar';
import {
  type ChildDetails,
  getEarliestBirthDate,
  MAXIMUM_CHILD_AGE_YEARS,
  MAXIMUM_CHILD_NAME_LENGTH,
} from '@/domain/child-validation';
import { parseOptionalText } from '@/domain/format/text-input';
import type { ValidationIssue } from '@/domain/validation';

import { useToday } from './clock-hooks';
import { DateField } from './date-field';
import { RowGroup } from './row-group';
import { TextField } from './text-field';

export interface ChildFormValues {
  name: string;
  birthDate: IsoDate;
}

export function parseChildFormValues({ name, birthDate }: ChildFormValues): ChildDetails {
  return { name: parseOptionalText(name), birthDate };
}

function getBirthDateError(issues: readonly ValidationIssue[]): string | null {
  const issue = issues.find(({ field }) => field === 'birthDate');
  if (!issue) {
    return null;
  }
  return issue.code === 'in-future'
    ? 'Choose today or an earlier date.'
    : `Choose a date in the last ${MAXIMUM_CHILD_AGE_YEARS} years.`;
}

interface ChildFieldsProps {
  values: ChildFormValues;
  onChange: (values: ChildFormValues) => void;
  /** The result of `validateChild`. */
  issues: readonly ValidationIssue[];
  title?: string;
}

export function ChildFields({ values, onChange, issues, title }: ChildFieldsProps): ReactElement {
  const today = useToday();
  const hasNameIssue = issues.some(({ field }) => field === 'name');
  return (
    <RowGroup title={title}>
      <TextField
        label="Name"
        accessibilityLabel={title === undefined ? 'Name' : `${title} name`}
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        onChangeText={(name) => onChange({ ...values, name })}
        error={hasNameIssue ? `Use up to ${MAXIMUM_CHILD_NAME_LENGTH} characters.` : null}
      />
      <DateField
        label="Birth date"
        value={values.birthDate}
        minimumDate={getEarliestBirthDate(today)}
        maximumDate={today}
        onChange={(birthDate) => onChange({ ...values, birthDate })}
        error={getBirthDateError(issues)}
      />
    </RowGroup>
  );
}
