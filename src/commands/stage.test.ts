import { PROFILE_ID } from '@/domain/profile';
import { createCommandContext } from '@test/command-context';
import {
  createChild,
  createContraction,
  createProfile,
  createSession,
  SESSION_ID,
} from '@test/factories';

import { changeStage, stopPregnancyUpdates } from './stage';

const LABOR = {
  profile: createProfile({ stage: 'labor', dueDate: '2027-01-14' }),
  sessions: [createSession()],
  entries: [createContraction()],
};

describe('changeStage', () => {
  it('ends the session', async () => {
    const context = await createCommandContext(LABOR);

    await changeStage(context, 'pregnancy');

    expect(await context.database.sessions.findById(SESSION_ID)).toMatchObject({ status: 'ended' });
  });
});

describe('stopPregnancyUpdates', () => {
  it('clears the due date', async () => {
    const context = await createCommandContext(LABOR);

    await stopPregnancyUpdates(context);

    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({
      stage: 'pregnancy',
      dueDate: null,
    });
  });

  it('ends the session and keeps its contractions', async () => {
    const context = await createCommandContext(LABOR);

    await stopPregnancyUpdates(context);

    expect(await context.database.sessions.findById(SESSION_ID)).toMatchObject({ status: 'ended' });
    expect(await context.database.entries.findAll()).toEqual(LABOR.entries);
  });

  it('returns a family with an older child to the newborn stage', async () => {
    const context = await createCommandContext({ ...LABOR, children: [createChild()] });

    await stopPregnancyUpdates(context);

    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({ stage: 'newborn' });
  });
});
