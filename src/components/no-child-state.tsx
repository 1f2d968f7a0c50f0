import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';

/** Shown by a screen about one child when the family has none. */
export function NoChildState(): ReactElement {
  return (
    <EmptyState title="No child yet" message="This is ready once you’ve added a child.">
      <Button
        label="Add a child"
        variant="tinted"
        size="compact"
        onPress={() => router.navigate('/child')}
      />
    </EmptyState>
  );
}
