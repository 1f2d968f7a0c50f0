import IconMoodKid from '@tabler/icons-react-native/IconMoodKid';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormatter } from '@/components/environment';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { getChildDisplayName } from '@/domain/child';
import { useChildren } from '@/state/app-state-hooks';

export function ChildrenSection(): ReactElement {
  const { formatDate } = useFormatter();
  const children = useChildren();
  return (
    <RowGroup title="Children">
      {children.map((child) => (
        <PressableRow
          key={child.id}
          glyph={IconMoodKid}
          tone="bottle"
          label={getChildDisplayName(child, children)}
          description={`Born ${formatDate(child.birthDate, 'longWithYear')}`}
          onPress={() => router.navigate({ pathname: '/child', params: { id: child.id } })}
        />
      ))}
      <PressableRow
        glyph={IconPlus}
        label="Add a child"
        onPress={() => router.navigate('/child')}
      />
    </RowGroup>
  );
}
