import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/theme/spacing';

import { LEGAL_DOCUMENTS, type LegalDocument } from './legal-documents';

export function LegalLinks(): ReactElement {
  const [shownDocument, setShownDocument] = useState<LegalDocument | null>(null);
  const closeDocument = (): void => setShownDocument(null);

  function openDocument(document: LegalDocument): void {
    if (document.url === null) {
      setShownDocument(document);
      return;
    }
    Linking.openURL(document.url).catch((error: unknown) => {
      console.warn(error);
      setShownDocument(document);
    });
  }

  return (
    <View style={styles.links}>
      {LEGAL_DOCUMENTS.map((document) => (
        <Touchable
          key={document.title}
          role="link"
          label={document.title}
          onPress={() => openDocument(document)}
          style={styles.link}
        >
          <Text variant="captionBold" color="accent">
            {document.title}
          </Text>
        </Touchable>
      ))}
      {shownDocument && (
        <Dialog title={shownDocument.title} onDismiss={closeDocument}>
          {shownDocument.paragraphs.map((paragraph) => (
            <Text key={paragraph} style={styles.paragraph}>
              {paragraph}
            </Text>
          ))}
          <Button label="Close" variant="neutral" onPress={closeDocument} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  paragraph: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
});
