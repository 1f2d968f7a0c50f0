import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { useEnvironment } from '@/components/environment';
import { LiveText } from '@/components/live-text';
import { SwitchRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import { isOpenTimer, type NursingFeed, type Sleep } from '@/domain/entry';
import type { Tone } from '@/theme/colors';

import type { EntryFormProps } from '../entry-form-state';
import { EndField, NoteField, StartField } from './common-fields';
import { EarlierStartButtons } from './earlier-start-buttons';

interface DurationCardProps {
  label: string;
  tone: Tone;
  getText: (now: number) => string;
}

export function DurationCard({ label, tone, getText }: DurationCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="captionBold" color={tone} align="center">
        {label}
      </Text>
      <LiveText variant="hero" align="center" getText={getText} />
    </Card>
  );
}

/** The start, end and note of a sleep or a nursing feed, which may still be running. */
export function TimerFields({ entry, form }: EntryFormProps<Sleep | NursingFeed>): ReactElement {
  const { clock } = useEnvironment();
  const { originalEntry } = form;
  const canBeRunning =
    isOpenTimer(originalEntry) || (entry.type === 'sleep' && isEntryTemplate(originalEntry));

  function changeIsRunning(isRunning: boolean): void {
    const endAt = Math.max(entry.startAt, clock.getNow());
    const runningEndAt = isOpenTimer(originalEntry) ? undefined : null;
    form.addChanges({ endAt: isRunning ? runningEndAt : endAt });
  }

  return (
    <>
      {entry.endAt === null && <EarlierStartButtons entry={entry} form={form} />}
      <RowGroup>
        <StartField label="Start" entry={entry} form={form} />
        {entry.endAt !== null && <EndField endAt={entry.endAt} form={form} />}
        {canBeRunning && (
          <SwitchRow
            label={entry.type === 'sleep' ? 'Still asleep' : 'Still nursing'}
            isOn={entry.endAt === null}
            onChange={changeIsRunning}
          />
        )}
        <NoteField form={form} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
