import { selectChild } from '@/commands/children';
import { getChildDisplayName } from '@/domain/child';
import { isExpecting } from '@/domain/profile';

import { useRuntime } from './app-context';
import { useChildren, useHomeChild, useProfile, useSelectedChild } from './app-state-hooks';

interface ChildSwitcherState {
  choices: { value: string | null; label: string }[];
  value: string | null;
  onChange: (childId: string | null) => Promise<void>;
}

/** Returns the props of `ChildSwitcher`. Only Home offers the pregnancy as a choice. */
export function useChildSwitcher({ includesPregnancy = false } = {}): ChildSwitcherState {
  const { runCommand, showChild } = useRuntime();
  const profile = useProfile();
  const children = useChildren();
  const homeChild = useHomeChild();
  const selectedChild = useSelectedChild();
  const hasPregnancyChoice = includesPregnancy && isExpecting(profile);
  const childChoices = children.map((child) => ({
    value: child.id,
    label: getChildDisplayName(child, children),
  }));
  return {
    choices: hasPregnancyChoice
      ? [{ value: null, label: 'Pregnancy' }, ...childChoices]
      : childChoices,
    value: (hasPregnancyChoice ? homeChild : selectedChild)?.id ?? null,
    onChange(childId) {
      showChild(childId);
      return runCommand((context) => selectChild(context, childId));
    },
  };
}
