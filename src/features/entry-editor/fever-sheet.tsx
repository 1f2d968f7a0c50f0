import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { closeScreen } from '@/components/navigation';
import { Sheet } from '@/components/sheet';
import type { TemperatureReading } from '@/domain/entry';

import { FeverNotice } from './forms/fever-notice';
import { useEntryChild } from './use-entry-child';

/** Replaces the form after a save, so that someone who typed and saved at once sees the notice. */
export function FeverSheet({ reading }: { reading: TemperatureReading }): ReactElement {
  const { formatTemperature } = useFormatter();
  return (
    <Sheet
      title={`${formatTemperature(reading.temperatureCelsius)} saved`}
      subtitle={useEntryChild(reading)?.displayName}
      glyph={ENTRY_GLYPHS.temperature}
      tone="temperature"
      footer={<Button label="Done" variant="neutral" onPress={closeScreen} />}
    >
      <FeverNotice />
    </Sheet>
  );
}
