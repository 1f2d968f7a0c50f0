import type { ReactElement } from 'react';

import { updateProfile } from '@/commands/update-profile';
import type { Choice } from '@/components/choice-group';
import { useFormatter } from '@/components/environment';
import { Row } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { usePerformAction } from '@/components/use-perform-action';
import type { UnitPreferences } from '@/domain/units';
import { useRunCommand } from '@/state/app-context';

type UnitChoices = { [Name in keyof UnitPreferences]: Choice<UnitPreferences[Name]>[] };

const UNIT_CHOICES: UnitChoices = {
  volumeUnit: [
    { value: 'ml', label: 'ml' },
    { value: 'oz', label: 'oz' },
  ],
  measurementSystem: [
    { value: 'metric', label: 'kg, cm' },
    { value: 'imperial', label: 'lb, in' },
  ],
  temperatureUnit: [
    { value: 'celsius', label: '°C' },
    { value: 'fahrenheit', label: '°F' },
  ],
};

interface UnitRowProps {
  preference: keyof UnitPreferences;
  /** Called after the preference has been stored. */
  onChanged?: () => void;
}

/** Changes one of the app's unit preferences. The entry's stored values are unaffected. */
export function UnitRow({ preference, onChanged }: UnitRowProps): ReactElement {
  const { units } = useFormatter();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();

  function changeUnit(unit: string): void {
    if (unit === units[preference]) {
      return;
    }
    performAction(async () => {
      await runCommand((context) => updateProfile(context, { [preference]: unit }));
      onChanged?.();
    }, 'Couldn’t change the unit');
  }

  return (
    <Row label="Unit">
      <SegmentedControl<string>
        label="Unit"
        choices={UNIT_CHOICES[preference]}
        value={units[preference]}
        onChange={changeUnit}
      />
    </Row>
  );
}
