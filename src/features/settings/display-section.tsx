import type { ReactElement } from 'react';

import { updateProfile } from '@/commands/update-profile';
import { type Choice, createChoices } from '@/components/choice-group';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { SegmentedControl } from '@/components/segmented-control';
import { usePerformAction } from '@/components/use-perform-action';
import { type ProfileChanges, THEME_PREFERENCES } from '@/domain/profile';
import { MEASUREMENT_SYSTEMS, TEMPERATURE_UNITS, VOLUME_UNITS } from '@/domain/units';
import { useRunCommand } from '@/state/app-context';
import { useProfile } from '@/state/app-state-hooks';

interface ChoiceRowProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactElement {
  return (
    <Row label={props.label}>
      <SegmentedControl {...props} />
    </Row>
  );
}

export function DisplaySection(): ReactElement {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const profile = useProfile();

  function saveChanges(changes: ProfileChanges): void {
    performAction(async () => {
      await runCommand((context) => updateProfile(context, changes));
    });
  }

  return (
    <RowGroup title="Units and theme">
      <ChoiceRow
        label="Volume"
        choices={createChoices(VOLUME_UNITS, { ml: 'ml', oz: 'oz' })}
        value={profile.volumeUnit}
        onChange={(volumeUnit) => saveChanges({ volumeUnit })}
      />
      <ChoiceRow
        label="Weight and length"
        choices={createChoices(MEASUREMENT_SYSTEMS, { metric: 'kg, cm', imperial: 'lb, in' })}
        value={profile.measurementSystem}
        onChange={(measurementSystem) => saveChanges({ measurementSystem })}
      />
      <ChoiceRow
        label="Temperature"
        choices={createChoices(TEMPERATURE_UNITS, { celsius: '°C', fahrenheit: '°F' })}
        value={profile.temperatureUnit}
        onChange={(temperatureUnit) => saveChanges({ temperatureUnit })}
      />
      <ChoiceRow
        label="Theme"
        choices={createChoices(THEME_PREFERENCES, { auto: 'Auto', dark: 'Dark' })}
        value={profile.theme}
        onChange={(theme) => saveChanges({ theme })}
      />
    </RowGroup>
  );
}
