import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Exercise } from '@/core/model/exercise';
import type { DoneSet } from '@/core/model/outing';
import type { Units } from '@/core/model/vocabulary';
import { faultsOf, type Entry } from '@/core/session/entries';
import { rowKey } from '@/core/session/openSession';
import { slipHint } from '@/core/session/slips';
import { useToggleSet, type Table } from '@/hooks/logger';
import { useSessionState } from '@/hooks/session';
import { useTraining } from '@/hooks/training';
import { useCramped } from '@/utils/cramped';
import { weightHeading } from '@/utils/liftText';

import { rowName } from './rowName';
import { columns, SetEntry } from './SetEntry';

interface SetTableProps {
  readonly table: Table;
  readonly current?: Entry;
  readonly lastTime?: readonly DoneSet[];
  /** Goes to the row that is to be kept in view. */
  readonly rowRef: Ref<View>;
  /** Names the rows after the exercise, when it is not the screen's own. */
  readonly named?: boolean;
}

function Headings({ exercise, units }: { readonly exercise: Exercise; readonly units: Units }): ReactElement {
  const cramped = useCramped();
  const heading = { as: cramped ? 'tag' : 'label', tone: 'muted', center: true } as const;
  return (
    <View aria-hidden style={columns.line}>
      <AppText {...heading} style={columns.number}>
        {cramped ? '' : 'Set'}
      </AppText>
      <AppText {...heading} style={columns.weight}>
        {weightHeading(exercise, units)}
      </AppText>
      <AppText {...heading} style={columns.reps}>
        {cramped && exercise.countedIn === 'seconds' ? 's' : exercise.countedIn}
      </AppText>
      <View style={columns.tick} />
    </View>
  );
}

export function SetTable({ table, current, lastTime, rowRef, named }: SetTableProps): ReactElement {
  const { lift, exercise, entries } = table;
  const { units } = useTraining().preferences;
  const toggle = useToggleSet();
  const touched = useSessionState((state) => state.touched);
  const inView = current ?? entries.find((entry) => rowKey(entry) === touched && faultsOf(entry).length > 0);
  const hints = entries.map(({ set }) => slipHint(set, lift, exercise, lastTime ?? []));
  return (
    <View style={styles.table}>
      <Headings exercise={exercise} units={units} />
      {entries.map((entry, index) => (
        <SetEntry
          key={rowKey(entry)}
          ref={entry === inView ? rowRef : undefined}
          entry={entry}
          name={named ? `${exercise.name} ${rowName(entry).toLowerCase()}` : rowName(entry)}
          units={units}
          exercise={exercise}
          current={entry === current}
          // A typed weight carries down, and one hint about it is enough.
          hint={hints.indexOf(hints[index]) === index ? hints[index] : undefined}
          onToggle={toggle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
});
