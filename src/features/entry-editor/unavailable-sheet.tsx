import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { closeScreen } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';

interface UnavailableSheetProps {
  title: string;
  message: string;
}

/** Shown in place of a form when the route's parameters name nothing that can be edited. */
export function UnavailableSheet({ title, message }: UnavailableSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      footer={<Button label="Go back" variant="neutral" onPress={closeScreen} />}
    >
      <Notice message={message} />
    </Sheet>
  );
}
