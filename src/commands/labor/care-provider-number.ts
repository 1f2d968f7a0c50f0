import { normalizePhoneNumber, validatePhoneNumber } from '@/domain/labor/phone-number';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from '../command-runner';
import { updateProfile } from '../update-profile';

/** Stores the number to call. Blank `text` removes it. */
export async function saveCareProviderNumber(context: CommandContext, text: string): Promise<void> {
  const careProviderPhoneNumber = normalizePhoneNumber(text);
  assertNoIssues(validatePhoneNumber(careProviderPhoneNumber));
  await updateProfile(context, { careProviderPhoneNumber });
}
