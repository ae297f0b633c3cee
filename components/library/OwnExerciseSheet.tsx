import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { EQUIPMENT_LABELS, LOAD_LABELS, MOVEMENT_LABELS } from '@/constants/planWording';
import { FAMILIES } from '@/core/catalogue/families';
import { problemsOf, tidyName, withLoad, type OwnDraft } from '@/core/library/ownDraft';
import { sameValue } from '@/core/model/edits';
import { MAX_NAME_LENGTH, type OwnExercise } from '@/core/model/ownExercise';
import { toggled } from '@/core/plan/equipment';
import { useSaveOwnExercise } from '@/hooks/plan';
import { useTraining } from '@/hooks/training';

import { FormSheet } from '../plan/FormSheet';
import { PillGroup } from './PillGroup';

const COUNTS = [
  { value: 'reps', label: 'Reps' },
  { value: 'seconds', label: 'Seconds' },
] as const;
const HANDS = [
  { value: 1, label: 'One' },
  { value: 2, label: 'A pair' },
] as const;

interface OwnExerciseSheetProps {
  readonly start: OwnDraft;
  readonly onSaved: (exercise: OwnExercise) => void;
  readonly onClose: () => void;
}

/** Makes or edits an own exercise. Once it has sets, what their numbers mean can no longer change. */
export function OwnExerciseSheet({ start, onSaved, onClose }: OwnExerciseSheetProps): ReactElement {
  const { catalogue, outings } = useTraining();
  const saving = useSaveOwnExercise();
  const [draft, setDraft] = useState(start);
  const [wasTried, setTried] = useState(false);
  const change = (fields: Partial<OwnDraft>): void => setDraft({ ...draft, ...fields });
  const problems = problemsOf(catalogue, draft);
  const shown = wasTried && saving.isIdle ? problems : {};
  const hasSets = Object.values(outings).some(([latest]) => latest && latest.exerciseId === start.id);

  function save(): void {
    const { pattern } = draft;
    setTried(true);
    if (pattern && !problems.name)
      saving.mutate({ ...draft, pattern, name: tidyName(draft.name) }, { onSuccess: onSaved });
  }

  return (
    <FormSheet
      title={start.id ? 'Edit exercise' : 'Make your own'}
      isChanged={!sameValue(draft, start)}
      onClose={onClose}
    >
      <Field
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        value={draft.name}
        error={shown.name}
        onChangeText={(name) => change({ name })}
      />
      <Section title="Movement">
        <PillGroup
          name="Movement"
          labels={MOVEMENT_LABELS}
          ticked={[draft.family]}
          onPress={(family) => change({ family, pattern: FAMILIES[family].pattern })}
        />
      </Section>
      {hasSets ? (
        <AppText as="caption" tone="muted">
          {LOAD_LABELS[draft.load]}, counted in {draft.countedIn}. That stays, since History has sets of it.
        </AppText>
      ) : (
        <>
          <Section title="Kind of load">
            <PillGroup
              name="Kind of load"
              labels={LOAD_LABELS}
              ticked={[draft.load]}
              onPress={(load) => setDraft(withLoad(draft, load))}
            />
            {draft.load === 'dumbbell' && (
              <Segments
                name="Dumbbells used"
                options={HANDS}
                value={draft.dumbbells}
                onChange={(dumbbells) => change({ dumbbells })}
              />
            )}
          </Section>
          <Section title="Counted in">
            <Segments
              name="Counted in"
              options={COUNTS}
              value={draft.countedIn}
              onChange={(countedIn) => change({ countedIn })}
            />
          </Section>
        </>
      )}
      <Section title="Kit it needs">
        <PillGroup
          name="Kit it needs"
          labels={EQUIPMENT_LABELS}
          ticked={draft.equipment}
          onPress={(item) => change({ equipment: toggled(draft.equipment, item) })}
        />
      </Section>
      {(shown.name ?? shown.movement) && (
        <AppText as="caption" tone="danger" role={shown.name ? undefined : 'alert'} center>
          {shown.name ? 'Check the name first.' : shown.movement}
        </AppText>
      )}
      <SaveFailure error={saving.error} />
      <Button label="Save exercise" busy={saving.isPending} onPress={save} />
    </FormSheet>
  );
}
