import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './row';
import { Text } from './text';

interface ValueRowProps {
  label: string;
  description?: string;
  value: string;
}

/** A row with a value that cannot be changed. */
export function ValueRow({ label, description, value }: ValueRowProps): ReactElement {
  return (
    <Row label={label} description={description}>
      <Text variant="bodyBold" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
