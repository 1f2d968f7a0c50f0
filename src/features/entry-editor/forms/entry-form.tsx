import type { ReactElement } from 'react';

import type { EntryFormProps } from '../entry-form-state';
import { BottleForm } from './bottle-form';
import { ContractionForm } from './contraction-form';
import { DiaperForm } from './diaper-form';
import { GrowthForm } from './growth-form';
import { MedicineForm } from './medicine-form';
import { NursingForm } from './nursing-form';
import { PumpForm } from './pump-form';
import { SleepForm } from './sleep-form';
import { TemperatureForm } from './temperature-form';

export function EntryForm({ entry, form }: EntryFormProps): ReactElement {
  switch (entry.type) {
    case 'bottle':
      return <BottleForm entry={entry} form={form} />;
    case 'pump':
      return <PumpForm entry={entry} form={form} />;
    case 'diaper':
      return <DiaperForm entry={entry} form={form} />;
    case 'nursing':
      return <NursingForm entry={entry} form={form} />;
    case 'sleep':
      return <SleepForm entry={entry} form={form} />;
    case 'contraction':
      return <ContractionForm entry={entry} form={form} />;
    case 'growth':
      return <GrowthForm entry={entry} form={form} />;
    case 'medicine':
      return <MedicineForm entry={entry} form={form} />;
    case 'temperature':
      return <TemperatureForm entry={entry} form={form} />;
  }
}
