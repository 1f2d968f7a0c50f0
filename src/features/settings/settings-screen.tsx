import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONFIRMATION_BAR_CLEARANCE } from '@/components/confirmation-bar';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useChildren } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { AboutSection } from './about-section';
import { ChildrenSection } from './children-section';
import { DataSection } from './data-section';
import { DisplaySection } from './display-section';
import { PregnancySection } from './pregnancy-section';

interface SettingsScreenProps {
  notificationSection: ReactNode;
  purchaseRow: ReactNode;
}

export function SettingsScreen({
  notificationSection,
  purchaseRow,
}: SettingsScreenProps): ReactElement {
  const hasChildren = useChildren().length > 0;
  return (
    <Screen hasTabBar header={<ScreenHeader title="Settings" />} contentStyle={styles.content}>
      {hasChildren && <ChildrenSection />}
      <PregnancySection />
      {!hasChildren && <ChildrenSection />}
      <DisplaySection />
      {notificationSection}
      <DataSection />
      <RowGroup title="Insights subscription">{purchaseRow}</RowGroup>
      <AboutSection />
      <RowGroup>
        <PressableRow
          label="Delete all data"
          labelColor="danger"
          onPress={() => router.navigate('/delete-all-data')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingBottom: CONFIRMATION_BAR_CLEARANCE },
});
