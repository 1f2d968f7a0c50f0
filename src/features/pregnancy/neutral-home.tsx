import IconStopwatch from '@tabler/icons-react-native/IconStopwatch';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useToday } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { Scene } from '@/components/scene';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/spacing';

import type { HomeSlots } from './home-slots';

const IDLE_TEXT = {
  title: 'Here if you need it',
  message: 'There’s nothing you have to do. Anything you saved is still in History.',
};
/** During a session, "nothing you have to do" would read as advice to wait. */
const SESSION_TEXT = {
  title: 'One breath at a time',
  message: 'You can call your doctor or midwife at any time.',
};

/** Home without a due date. It can follow a loss, so it shows no baby and asks for nothing. */
export function NeutralHome({ sessionCard, switcher }: HomeSlots): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { title, message } = sessionCard ? SESSION_TEXT : IDLE_TEXT;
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
      <Card style={styles.card}>
        <View style={styles.scene}>
          <Scene variant="night" groundColor="surface" />
        </View>
        <View style={styles.message}>
          <Text variant="heading" maximumScale={1.4} align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  scene: { flexGrow: 1, minHeight: 160 },
  message: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.xxl },
});
