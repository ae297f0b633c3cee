import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import type { Preferences } from '@/core/model/preferences';
import type { DoneSet } from '@/core/model/outing';
import type { Entry, Table } from '@/core/session/entries';
import { loadableFor } from '@/core/weights/loadable';
import { placeSuffix } from '@/utils/liftText';

import { EntrySteppers } from './EntrySteppers';
import { SetTable, type RowEvents } from './SetTable';

interface LiftTablesProps extends RowEvents {
  readonly table: Table;
  readonly earlier: readonly Table[];
  readonly current: Entry | undefined;
  readonly preferences: Preferences;
  readonly lastTime: readonly DoneSet[] | undefined;
}

/** The exercise's rows and their steppers, then any sets done before a swap. */
export function LiftTables({
  table,
  earlier,
  current,
  preferences,
  lastTime,
  onFocus,
  onType,
  onToggle,
}: LiftTablesProps): ReactElement {
  const shared = { units: preferences.units, current, onFocus, onType, onToggle };
  return (
    <>
      <SetTable {...shared} table={table} lastTime={lastTime} />
      {current && (
        <EntrySteppers
          entry={current}
          loadable={loadableFor(preferences, table.place, table.exercise.load)}
          onType={(typing) => onType(current, typing)}
        />
      )}
      {earlier.map((before) => (
        <Section
          key={before.id}
          title={`Done as ${before.exercise.name}${placeSuffix(before.place, [table])}`}
        >
          <SetTable {...shared} table={before} named />
        </Section>
      ))}
    </>
  );
}
