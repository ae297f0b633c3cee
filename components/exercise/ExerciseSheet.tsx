import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { MUSCLE_LABELS } from '@/constants/muscles';
import { EQUIPMENT_LABELS } from '@/constants/planWording';
import { guideFor } from '@/core/catalogue/guideFor';
import type { Catalogue, Exercise } from '@/core/model/exercise';

import { CueList } from './CueList';
import { FigureStage } from './FigureStage';
import { Variations } from './Variations';

interface ExerciseSheetProps {
  readonly catalogue: Catalogue;
  readonly exerciseId: string;
  /** The user's note on that exercise. */
  readonly note?: string;
  readonly onClose: () => void;
  /** Actions on that exercise. They are hidden while a variation is being looked at. */
  readonly children?: ReactNode;
}

function kitLabels({ equipment, dumbbells }: Exercise): string[] {
  if (equipment.length === 0) return ['No kit'];
  return equipment.map((item) =>
    item === 'dumbbells' && dumbbells === 1 ? 'One dumbbell' : EQUIPMENT_LABELS[item],
  );
}

/** How to do an exercise. Its variations can be looked through without changing anything. */
export function ExerciseSheet({
  catalogue,
  exerciseId,
  note,
  onClose,
  children,
}: ExerciseSheetProps): ReactElement {
  const [shownId, setShownId] = useState(exerciseId);
  const exercise = catalogue.get(shownId);
  const { cues, mistake } = guideFor(exercise);
  const browsing = shownId !== exerciseId;
  return (
    <Sheet title={exercise.name} scrollKey={shownId} onClose={onClose}>
      {!exercise.own && <FigureStage exercise={exercise} />}
      <Wrap>
        {exercise.muscles.map((muscle) => (
          <Chip key={muscle} tone="accent" label={MUSCLE_LABELS[muscle]} />
        ))}
        {kitLabels(exercise).map((label) => (
          <Chip key={label} label={label} />
        ))}
      </Wrap>
      {!browsing && !!note && <Notice tone="muted" icon="edit-3" title="Your note" text={note} />}
      {cues.length > 0 && (
        <Section title="How to do it">
          <CueList cues={cues} />
        </Section>
      )}
      {!!mistake && <Notice tone="notice" icon="eye" title="Common mistake" text={mistake} />}
      <Variations catalogue={catalogue} exercise={exercise} onPick={setShownId} />
      {browsing ? (
        <Button
          kind="quiet"
          label={`Back to ${catalogue.get(exerciseId).name}`}
          onPress={() => setShownId(exerciseId)}
        />
      ) : (
        children
      )}
    </Sheet>
  );
}
