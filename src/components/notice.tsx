import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSurfaceName, type Tone } from '@/theme/colors';
import { SPACING } from '@/theme/spacing';

import { Card } from './card';
import { type Glyph, Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  glyph?: Glyph;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

/** A tinted card that tells the user something without interrupting. */
export function Notice({
  message,
  title,
  tone = 'accent',
  glyph = IconInfoCircle,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card color={getSurfaceName(tone)} style={styles.card} aria-live="polite">
      <View style={styles.row}>
        <Icon glyph={glyph} color={tone} size={22} />
        <View style={styles.texts}>
          {title !== undefined && <Text variant="bodyBold">{title}</Text>}
          <Text>{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
