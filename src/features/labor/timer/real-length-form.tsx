import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { useEnvironment } from '@/components/environment';
import { RowGroup } from '@/components/row-group';
import { TextField } from '@/components/text-field';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import { parseNumberInput } from '@/domain/format/number-input';
import { isTooShort, MINIMUM_CONTRACTION_MS } from '@/domain/labor/contractions';
import { formatMinutesAndSeconds } from '@/domain/labor/labor-text';

/** Returns NaN when either field is not a number. */
function parseDurationMs(minutesText: string, secondsText: string): number {
  const minutes = parseNumberInput(minutesText) ?? 0;
  const seconds = parseNumberInput(secondsText) ?? 0;
  return Math.round(minutes * MS_PER_MINUTE + seconds * MS_PER_SECOND);
}

interface RealLengthFormProps {
  startAt: number;
  onSave: (endAt: number) => void;
}

/** Takes the length of the contraction that began at `startAt`. It is the content of a dialog. */
export function RealLengthForm({ startAt, onSave }: RealLengthFormProps): ReactElement {
  const { clock } = useEnvironment();
  const [texts, setTexts] = useState({ minutes: '', seconds: '' });
  const [lengthError, setLengthError] = useState<string | null>(null);

  function changeTexts(changes: Partial<typeof texts>): void {
    setTexts({ ...texts, ...changes });
    setLengthError(null);
  }

  function saveLength(): void {
    const endAt = startAt + parseDurationMs(texts.minutes, texts.seconds);
    const latestEndAt = clock.getNow();
    if (Number.isNaN(endAt) || isTooShort({ startAt, endAt }) || endAt > latestEndAt) {
      const minimum = formatMinutesAndSeconds(MINIMUM_CONTRACTION_MS);
      const maximum = formatMinutesAndSeconds(latestEndAt - startAt);
      setLengthError(`Enter a length from ${minimum} to ${maximum}.`);
      return;
    }
    onSave(endAt);
  }

  return (
    <>
      <RowGroup>
        <TextField
          label="Minutes"
          value={texts.minutes}
          onChangeText={(minutes) => changeTexts({ minutes })}
          placeholder="0"
          inputMode="numeric"
          autoFocus
        />
        <TextField
          label="Seconds"
          value={texts.seconds}
          onChangeText={(seconds) => changeTexts({ seconds })}
          placeholder="0"
          inputMode="numeric"
          error={lengthError}
        />
      </RowGroup>
      <Button label="Save" tone="contraction" onPress={saveLength} />
    </>
  );
}
