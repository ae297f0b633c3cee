import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/constants/theme';
import type { TrainingState } from '@/core/model/state';
import type { Place } from '@/core/model/vocabulary';
import { templateSlots } from '@/core/plan/templates';
import { planSession } from '@/core/session/planned';
import { prescriptionText } from '@/utils/liftText';

import type { Replacing } from './ReplaceSheet';

interface TemplateCardProps {
  readonly state: TrainingState;
  readonly place: Place;
  readonly templateIndex: number;
  readonly onReplace: (replacing: Replacing) => void;
}

export function TemplateCard({ state, place, templateIndex, onReplace }: TemplateCardProps): ReactElement {
  const { name, focus, estimatedMinutes, exercises } = planSession(state, { place, templateIndex });
  const slots = templateSlots(state.plan, place, templateIndex);
  return (
    <View role="group" aria-label={name} style={styles.template}>
      <Wrap>
        <AppText as="section" heading={2}>
          {name}
        </AppText>
        {templateIndex === state.plan.nextTemplateIndex && <Chip label="Next" tone="accent" />}
      </Wrap>
      <AppText as="caption" tone="muted" style={styles.facts}>
        {focus} · about {estimatedMinutes} min
      </AppText>
      <RowGroup>
        {exercises.map((lift, order) => {
          const slot = slots[order];
          const exercise = state.catalogue.get(lift.exerciseId);
          return (
            <Row
              key={lift.exerciseId}
              label={exercise.name}
              helper={prescriptionText(lift, exercise, state.preferences.units)}
              onPress={slot && (() => onReplace({ slot, shownId: lift.exerciseId }))}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  template: { marginTop: space.sm },
  facts: { marginBottom: space.md },
});
