import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { DoneSet } from '@/core/model/outing';
import type { Units } from '@/core/model/vocabulary';
import { rowKey, suspiciousMultiple, type Entry, type Table, type Typing } from '@/core/session/entries';
import { useCramped } from '@/utils/cramped';
import { weightHeading } from '@/utils/liftText';

import { columns, SetEntry } from './SetEntry';

export interface RowEvents {
  readonly onFocus: (entry: Entry) => void;
  readonly onType: (entry: Entry, typing: Typing) => void;
  readonly onToggle: (entry: Entry) => void;
}

interface SetTableProps extends RowEvents {
  readonly table: Table;
  readonly units: Units;
  readonly current: Entry | undefined;
  readonly lastTime?: readonly DoneSet[];
  /** Names the rows after the exercise, when it is not the screen's own. */
  readonly named?: boolean;
}

export function SetTable({
  table: { exercise, entries },
  units,
  current,
  lastTime = [],
  named,
  onFocus,
  onType,
  onToggle,
}: SetTableProps): ReactElement {
  const cramped = useCramped();
  const heading = { as: cramped ? 'tag' : 'label', tone: 'muted', center: true } as const;
  const slip = entries.find((entry) => suspiciousMultiple(entry, lastTime));
  return (
    <View style={styles.table}>
      <View aria-hidden style={columns.line}>
        <AppText {...heading} style={columns.number}>
          {cramped ? '' : 'Set'}
        </AppText>
        <AppText {...heading} style={columns.weight}>
          {weightHeading(exercise, units)}
        </AppText>
        <AppText {...heading} style={columns.reps}>
          reps
        </AppText>
        <View style={columns.tick} />
      </View>
      {entries.map((entry) => (
        <SetEntry
          key={rowKey(entry)}
          entry={entry}
          name={named ? `${exercise.name} set ${entry.number}` : `Set ${entry.number}`}
          units={units}
          current={entry === current}
          hint={
            entry === slip
              ? `That is ${suspiciousMultiple(entry, lastTime)} times last time’s weight.`
              : undefined
          }
          onFocus={() => onFocus(entry)}
          onType={(typing) => onType(entry, typing)}
          onToggle={() => onToggle(entry)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
});
