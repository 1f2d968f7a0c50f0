import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement } from 'react';

import { IconButton } from '../icon-button';
import { ScreenHeader } from '../screen-header';

interface StepHeaderProps {
  title: string;
  isWriting: boolean;
  onBack: () => void;
}

export function StepHeader({ title, isWriting, onBack }: StepHeaderProps): ReactElement {
  const backButton = (
    <IconButton label="Back" glyph={IconChevronLeft} isDisabled={isWriting} onPress={onBack} />
  );
  return <ScreenHeader title={title} leading={backButton} />;
}
