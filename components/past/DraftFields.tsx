import { useState, type ReactElement } from 'react';

import { LibrarySheet } from '@/components/library/LibrarySheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount } from '@/contexts/AccountContext';
import { lastOuting } from '@/core/adapt/recall';
import type { Place } from '@/core/model/vocabulary';
import { withExercise, withLiftSets, type Draft } from '@/core/past/draft';
import { useTraining } from '@/hooks/training';
import { loadTrainingState } from '@/services/training/state';
import { fullDayText, timeText } from '@/utils/dateText';

import { DraftLiftCard } from './DraftLiftCard';
import { WhenSheet } from './WhenSheet';

interface DraftFieldsProps {
  readonly draft: Draft;
  readonly place: Place;
  readonly minutesFault?: string;
  readonly onChange: (draft: Draft) => void;
}

export function DraftFields({ draft, place, minutesFault, onChange }: DraftFieldsProps): ReactElement {
  const state = useTraining();
  const { db } = useAccount();
  const [sheet, setSheet] = useState<'when' | 'library'>();
  const close = (): void => setSheet(undefined);

  async function add(exerciseId: string): Promise<void> {
    // An exercise that the user has just made may not have reached this render yet.
    const latest = (await loadTrainingState(db)) ?? state;
    onChange(withExercise(draft, latest, { exerciseId, place }, db.newId));
    close();
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="calendar"
          label={`${fullDayText(draft.startedAt)}, ${timeText(draft.startedAt)}`}
          helper="Change the date or time"
          onPress={() => setSheet('when')}
        />
      </RowGroup>
      <Field
        label="Duration in minutes"
        icon="clock"
        inputMode="numeric"
        maxLength={12}
        selectTextOnFocus
        value={draft.minutesText}
        error={minutesFault}
        onChangeText={(minutesText) => onChange({ ...draft, minutesText })}
      />
      {draft.lifts.map((lift) => (
        <DraftLiftCard
          key={lift.id}
          lift={lift}
          exercise={state.catalogue.get(lift.exerciseId)}
          units={state.preferences.units}
          lastTime={lastOuting(state, { place, exerciseId: lift.exerciseId })?.sets ?? []}
          onSets={(sets) => onChange(withLiftSets(draft, lift.id, sets))}
        />
      ))}
      <Button small kind="tinted" icon="plus" label="Add exercise" onPress={() => setSheet('library')} />
      {sheet === 'when' && (
        <WhenSheet
          startedAt={draft.startedAt}
          onChange={(startedAt) => onChange({ ...draft, startedAt })}
          onClose={close}
        />
      )}
      {sheet === 'library' && (
        <LibrarySheet title="Add exercise" onPick={({ id }) => void add(id)} onClose={close} />
      )}
    </>
  );
}
