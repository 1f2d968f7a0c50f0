import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '@/components/button';
import { ChildSwitcher } from '@/components/child-switcher';
import { createChoices } from '@/components/choice-group';
import { ReadErrorState } from '@/components/empty-state';
import { NoChildState } from '@/components/no-child-state';
import { Screen } from '@/components/screen';
import { BackButton, ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import type { Database } from '@/database/database';
import { readGrowthMeasurements } from '@/database/queries/checkup';
import { GROWTH_MEASURES, type GrowthMeasure } from '@/domain/checkup/growth';
import type { Child } from '@/domain/child';
import { useSelectedChild } from '@/state/app-state-hooks';
import { useChildSwitcher } from '@/state/use-child-switcher';
import { useLiveQuery } from '@/state/use-live-query';

import { GrowthContent, MEASURE_LABELS } from './growth-content';

function ChildGrowth({ child }: { child: Child }): ReactElement {
  const [measure, setMeasure] = useState<GrowthMeasure>('weightGrams');
  const query = useLiveQuery(
    useCallback((database: Database) => readGrowthMeasurements(database, child.id), [child.id]),
  );
  return (
    <>
      <SegmentedControl
        label="Measure"
        choices={createChoices(GROWTH_MEASURES, MEASURE_LABELS)}
        value={measure}
        onChange={setMeasure}
      />
      {query.status === 'error' && <ReadErrorState onRetry={query.retry} />}
      {query.status === 'ready' && (
        <GrowthContent child={child} measurements={query.data} measure={measure} />
      )}
    </>
  );
}

export function GrowthScreen(): ReactElement {
  const child = useSelectedChild();
  const switcherProps = useChildSwitcher();
  const header = (
    <>
      <ScreenHeader title="Growth" leading={<BackButton />} />
      <ChildSwitcher {...switcherProps} />
    </>
  );
  const footer = child && (
    <Button
      label="Add a measurement"
      glyph={IconPlus}
      onPress={() =>
        router.push({ pathname: '/new-entry', params: { type: 'growth', childId: child.id } })
      }
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {child ? <ChildGrowth child={child} /> : <NoChildState />}
    </Screen>
  );
}
