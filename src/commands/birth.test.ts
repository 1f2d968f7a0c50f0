import { sortChildren } from '@/domain/child';
import { PROFILE_ID } from '@/domain/profile';
import { ValidationError } from '@/domain/validation';
import { createCommandContext } from '@test/command-context';
import {
  createChild,
  createContraction,
  createProfile,
  createSession,
  SESSION_ID,
} from '@test/factories';

import { type ChildDraft, recordBirth } from './birth';
import type { CommandContext } from './command-runner';

const TODAY = '2027-01-11';

function createDraft(id: string, name: string | null): ChildDraft {
  return { id, name, birthDate: TODAY };
}

function createHospitalContext() {
  return createCommandContext({
    profile: createProfile({ stage: 'labor', dueDate: '2027-01-15' }),
    sessions: [createSession({ status: 'hospital' })],
    entries: [createContraction()],
  });
}

async function readChildNames({ database }: CommandContext): Promise<(string | null)[]> {
  return sortChildren(await database.children.findAll()).map(({ name }) => name);
}

async function interruptBirth(
  context: CommandContext,
  collectionName: 'children' | 'sessions' | 'profile',
  drafts: ChildDraft[],
): Promise<void> {
  jest
    .spyOn(context.database[collectionName], 'write')
    .mockRejectedValueOnce(new Error('disk full'));
  await expect(recordBirth(context, drafts)).rejects.toThrow('disk full');
}

describe('recordBirth', () => {
  it('creates a newborn profile on a fresh install', async () => {
    const context = await createCommandContext();

    await recordBirth(context, [createDraft('a', 'Noa')]);

    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({ stage: 'newborn' });
  });

  it('clears the due date', async () => {
    const context = await createHospitalContext();

    await recordBirth(context, [createDraft('a', 'Noa')]);

    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({ dueDate: null });
  });

  it('ends the session', async () => {
    const context = await createHospitalContext();

    await recordBirth(context, [createDraft('a', 'Noa')]);

    expect(await context.database.sessions.findById(SESSION_ID)).toMatchObject({ status: 'ended' });
  });

  it('stores twins in the order entered, after an older child', async () => {
    const context = await createCommandContext({ children: [createChild({ name: 'Sam' })] });

    await recordBirth(context, [createDraft('z', 'Noa'), createDraft('a', 'Eli')]);

    expect(await readChildNames(context)).toEqual(['Sam', 'Noa', 'Eli']);
  });

  it('selects the first new child', async () => {
    const context = await createCommandContext({ children: [createChild()] });

    await recordBirth(context, [createDraft('z', 'Ava'), createDraft('a', 'Eli')]);

    const profile = await context.database.profile.findById(PROFILE_ID);
    expect(profile?.selectedChildId).toBe('z');
  });

  it('adds an unnamed twin after the first birth is complete', async () => {
    const context = await createHospitalContext();
    await recordBirth(context, [createDraft('a', null)]);

    await recordBirth(context, [createDraft('b', null)]);

    expect(await readChildNames(context)).toEqual([null, null]);
  });

  it.each([
    ['a birth date in the future', { birthDate: '2027-01-12' }],
    ['a name of 41 characters', { name: 'a'.repeat(41) }],
  ])('stores neither twin when the second has %s', async (_, details) => {
    const context = await createHospitalContext();
    const drafts = [createDraft('a', 'Noa'), { ...createDraft('b', 'Eli'), ...details }];

    await expect(recordBirth(context, drafts)).rejects.toThrow(ValidationError);

    expect(await readChildNames(context)).toEqual([]);
  });

  it('rejects an empty list', async () => {
    const context = await createHospitalContext();

    await expect(recordBirth(context, [])).rejects.toThrow('at least 1 item');
  });

  describe.each(['children', 'sessions', 'profile'] as const)('after a failed %s write', (name) => {
    it('keeps the due date', async () => {
      const context = await createHospitalContext();

      await interruptBirth(context, name, [createDraft('a', 'Noa')]);

      const profile = await context.database.profile.findById(PROFILE_ID);
      expect(profile?.dueDate).toBe('2027-01-15');
    });

    it('creates no duplicate when the form retries with a corrected name', async () => {
      const context = await createHospitalContext();
      await interruptBirth(context, name, [createDraft('a', 'Nao')]);

      await recordBirth(context, [createDraft('a', 'Noa')]);

      expect(await readChildNames(context)).toEqual(['Noa']);
    });

    it('creates no duplicate when unnamed twins are entered again after a relaunch', async () => {
      const context = await createHospitalContext();
      await interruptBirth(context, name, [createDraft('a', null), createDraft('b', null)]);

      await recordBirth(context, [createDraft('c', null), createDraft('d', null)]);

      expect(await readChildNames(context)).toEqual([null, null]);
    });
  });
});
