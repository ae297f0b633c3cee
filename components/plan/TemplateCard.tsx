import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/constants/theme';
import type { TrainingState } from '@/core/model/state';
import type { Form } from '@/core/plan/arrange';
import { planSession } from '@/core/session/planned';

import { SlotList } from './SlotList';

interface TemplateCardProps extends Form {
  readonly state: TrainingState;
}

export function TemplateCard({ state, place, templateIndex }: TemplateCardProps): ReactElement {
  const planned = planSession(state, { place, templateIndex });
  const { name, focus, estimatedMinutes, templateKey: template } = planned;
  return (
    <View role="group" aria-label={name} style={styles.template}>
      <Wrap style={styles.head}>
        <View style={styles.words}>
          <Wrap>
            <AppText as="section" heading={2}>
              {name}
            </AppText>
            {templateIndex === state.plan.nextTemplateIndex && <Chip label="Next" tone="accent" />}
          </Wrap>
          <AppText as="caption" tone="muted">
            {focus} · about {estimatedMinutes} min
          </AppText>
        </View>
        <Button
          kind="link"
          icon="edit-3"
          label="Edit"
          name={`Edit ${name}`}
          onPress={() => router.push({ pathname: '/edit-session', params: { place, template } })}
        />
      </Wrap>
      <SlotList state={state} planned={planned} />
    </View>
  );
}

const styles = StyleSheet.create({
  template: { marginTop: space.sm, gap: space.sm },
  head: { justifyContent: 'space-between' },
  words: { maxWidth: '100%' },
});
