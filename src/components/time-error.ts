import type { ValidationCode } from '@/domain/validation';

/** Returns the user's sentence for a validation issue on a time field. */
export function getTimeErrorMessage(code: ValidationCode): string {
  switch (code) {
    case 'in-future':
      return 'Choose a time that isn’t in the future.';
    case 'before-start':
      return 'The end can’t be before the start.';
    case 'conflict':
      return 'That time overlaps another timer.';
    default:
      return 'Choose another time.';
  }
}
