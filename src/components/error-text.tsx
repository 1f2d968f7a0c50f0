import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/spacing';

import { announceMessage } from './announce-message';
import { Text } from './text';

interface ErrorTextProps {
  message: string | null | undefined;
  align?: 'left' | 'center';
}

/** The error of a field or form. Renders nothing without a `message`. */
export function ErrorText({ message, align }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="captionBold" color="danger" align={align} style={styles.text}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: SPACING.md },
});
