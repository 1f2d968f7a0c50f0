import { readAppData } from '@/database/queries/app-data';
import { createFormatter } from '@/domain/format/formatter';
import { deriveSystemSurfaces, type SystemSurfaces } from '@/domain/surfaces/system-surfaces';

import { createCommandContext, type TestCommandContext, type TestOptions } from './command-context';
import { createProfile } from './factories';

/** Derives the surfaces from what the database of `context` holds at its current time. */
export async function readSurfaces(context: TestCommandContext): Promise<SystemSurfaces> {
  const now = context.clock.getNow();
  const data = await readAppData(context.database, now);
  const formatter = createFormatter(context.localization.getSettings(), createProfile());
  return deriveSystemSurfaces(data, formatter, now);
}

export async function deriveSurfaces(options: TestOptions): Promise<SystemSurfaces> {
  return readSurfaces(await createCommandContext(options));
}
