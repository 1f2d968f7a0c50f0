import type { FileSharer } from '@/services/files';

import type { CommandContext } from './command-runner';

/** The database is erased last, so that a failure leaves the user where they can try again. */
export async function deleteAllData(
  { database }: CommandContext,
  fileSharer: FileSharer,
): Promise<void> {
  await fileSharer.deleteSharedFiles();
  await database.erase();
}
