import { useState, type ReactElement } from 'react';

import { LibrarySheet } from '@/components/library/LibrarySheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { lastOuting } from '@/core/adapt/recall';
import type { Exercise } from '@/core/model/exercise';
import type { TrainingState } from '@/core/model/state';
import type { Place } from '@/core/model/vocabulary';
import { withExercise, withLiftSets, type Draft } from '@/core/past/draft';
import type { Moment } from '@/core/session/openSession';
import { fullDayText, timeText } from '@/utils/dateText';

import { DraftLiftCard } from './DraftLiftCard';
import { WhenSheet } from './WhenSheet';

export interface DraftFieldsProps {
  readonly state: TrainingState;
  readonly moment: Moment;
  readonly draft: Draft;
  readonly place: Place;
  readonly minutesFault?: string;
  readonly onChange: (draft: Draft) => void;
}

export function DraftFields({
  state,
  moment: { now, newId },
  draft,
  place,
  minutesFault,
  onChange,
}: DraftFieldsProps): ReactElement {
  const [sheet, setSheet] = useState<'when' | 'library'>();
  const close = (): void => setSheet(undefined);

  function add(exercise: Exercise): void {
    // An exercise that the user has just made may not have reached this render's catalogue yet.
    const get = (id: string): Exercise => (id === exercise.id ? exercise : state.catalogue.get(id));
    const knowing = { ...state, catalogue: { ...state.catalogue, get } };
    onChange(withExercise(draft, knowing, { exerciseId: exercise.id, place }, newId));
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
          newId={newId}
          onSets={(sets) => onChange(withLiftSets(draft, lift.id, sets))}
        />
      ))}
      <Button small kind="tinted" icon="plus" label="Add an exercise" onPress={() => setSheet('library')} />
      {sheet === 'when' && (
        <WhenSheet
          startedAt={draft.startedAt}
          now={now}
          onChange={(startedAt) => onChange({ ...draft, startedAt })}
          onClose={close}
        />
      )}
      {sheet === 'library' && <LibrarySheet onPick={add} onClose={close} />}
    </>
  );
}
