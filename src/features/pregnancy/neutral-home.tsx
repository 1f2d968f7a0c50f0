import IconStopwatch from '@tabler/icons-react-native/IconStopwatch';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { useToday } from '@/components/clock-hooks';
import { EmptyState } from '@/components/empty-state';
import { useFormatter } from '@/components/environment';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/spacing';

import type { HomeSlots } from './home-slots';

/** Home without a due date. It can follow a loss, so it shows no baby and asks for nothing. */
export function NeutralHome({ sessionCard, switcher }: HomeSlots): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();
  const footer = sessionCard ?? (
    <Button
      label="Contraction timer"
      variant="neutral"
      size="compact"
      glyph={IconStopwatch}
      onPress={() => router.push('/timer')}
    />
  );
  return (
    <Screen hasTabBar footer={footer}>
      <Text role="heading" variant="hero" style={styles.title}>
        {formatDate(today, 'long')}
      </Text>
      {switcher}
      <View style={styles.message}>
        <EmptyState
          sceneVariant="night"
          title="Here if you need it"
          message="There’s nothing you have to do. Anything you saved is still in History."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
  message: { flexGrow: 1, justifyContent: 'center' },
});
