import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useEnvironment } from '@/components/environment';
import { closeScreen } from '@/components/navigation';
import { Sheet } from '@/components/sheet';
import type { TemperatureReading } from '@/domain/entry';

import { FeverNotice } from './forms/fever-notice';
import { useEntryChild } from './use-entry-child';

/** Done appears where Save was, so a double tap on Save would otherwise dismiss the notice. */
const MINIMUM_DISPLAY_MS = 700;

/** Replaces the form after a save, so that someone who typed and saved at once sees the notice. */
export function FeverSheet({ reading }: { reading: TemperatureReading }): ReactElement {
  const { clock, formatter } = useEnvironment();
  const [shownAt] = useState(clock.getNow);

  function handleDone(): void {
    if (Math.abs(clock.getNow() - shownAt) >= MINIMUM_DISPLAY_MS) {
      closeScreen();
    }
  }

  return (
    <Sheet
      title={`${formatter.formatTemperature(reading.temperatureCelsius)} saved`}
      subtitle={useEntryChild(reading)?.displayName}
      glyph={ENTRY_GLYPHS.temperature}
      tone="temperature"
      footer={<Button label="Done" variant="neutral" onPress={handleDone} />}
    >
      <FeverNotice />
    </Sheet>
  );
}
