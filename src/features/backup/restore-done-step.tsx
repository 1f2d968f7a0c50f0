import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { returnToHome } from '@/components/navigation';
import { StatusScreen } from '@/components/status-screen';

interface RestoreDoneStepProps {
  header: ReactNode;
  isMerge: boolean;
}

export function RestoreDoneStep({ header, isMerge }: RestoreDoneStepProps): ReactElement {
  const footer = (
    <>
      {isMerge && (
        <Button
          label="Send a backup"
          variant="plain"
          size="compact"
          onPress={() => router.navigate('/backup')}
        />
      )}
      <Button label="Done" onPress={returnToHome} />
    </>
  );
  return (
    <StatusScreen
      header={header}
      footer={footer}
      title={isMerge ? 'Combined' : 'Your history is here'}
      message={
        isMerge
          ? 'If the backup was your partner’s, send them one from this phone, and you’ll both have everything.'
          : 'Your entries and settings are back.'
      }
    />
  );
}
