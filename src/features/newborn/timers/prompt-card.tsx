import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/announce-message';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { ChildTimer } from '@/domain/newborn/timer-prompts';
import { getSurfaceName } from '@/theme/colors';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface PromptCardProps {
  timerType: ChildTimer['type'];
  question: string;
  acceptLabel: string;
  declineLabel: string;
  onAccept: () => void;
  onDecline: () => void;
  /** Called when the card appears, so that the screen can scroll to it. */
  onAppear: () => void;
}

/** A question about a timer. It is not modal, so logging, Adjust and Undo stay available. */
export function PromptCard({
  timerType,
  question,
  acceptLabel,
  declineLabel,
  onAccept,
  onDecline,
  onAppear,
}: PromptCardProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      announceMessage(question);
      onAppear();
    }
  }, [isFocused, question, onAppear]);

  return (
    <Card color={getSurfaceName(timerType)} style={styles.card}>
      <View style={styles.question}>
        <Icon glyph={ENTRY_GLYPHS[timerType]} color={timerType} size={22} />
        <Text variant="bodyBold" maximumScale={1.5} style={styles.questionText}>
          {question}
        </Text>
      </View>
      <View style={styles.answers}>
        <Button label={acceptLabel} size="compact" style={styles.answer} onPress={onAccept} />
        <Button
          label={declineLabel}
          variant="neutral"
          size="compact"
          style={[styles.answer, { backgroundColor: colors.surface }]}
          onPress={onDecline}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  question: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  questionText: { flex: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1 },
});
