import type { Stage } from '@/domain/profile';

import type { CommandContext } from './command-runner';
import { endCurrentSession } from './labor/end-session';
import { updateProfile } from './update-profile';

/** Ends any contraction session and sets `stage`. Only a contraction starts the labor stage. */
export async function changeStage(
  context: CommandContext,
  stage: Exclude<Stage, 'labor'>,
): Promise<void> {
  await endCurrentSession(context);
  await updateProfile(
    context,
    stage === 'pregnancy' ? { stage, selectedChildId: null } : { stage },
  );
}

/** Ends any contraction session and clears the due date. Every entry and child is kept. */
export async function stopPregnancyUpdates(context: CommandContext): Promise<void> {
  await endCurrentSession(context);
  const children = await context.database.children.findAll();
  await updateProfile(context, {
    stage: children.length > 0 ? 'newborn' : 'pregnancy',
    dueDate: null,
  });
}
