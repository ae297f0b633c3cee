import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { TemplateCard } from '@/components/plan/TemplateCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import type { UsualPlace } from '@/core/model/vocabulary';
import { resetting } from '@/core/plan/arrange';
import { fillingTime } from '@/core/session/fillOffer';
import { useCurrentPlace } from '@/hooks/plan';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

export default function Rotation(): ReactElement {
  const state = useTraining();
  const edit = useTrainingEdit();
  const [chosen, choose] = useState<UsualPlace>();
  const [isResetting, setResetting] = useState(false);
  const place = useCurrentPlace(chosen);
  const { location, sessionMinutes } = state.profile;
  const isFilled = state.records.fillTime[0]?.on === true;
  const keep = (): void => setResetting(false);

  const header = (
    <>
      <TopBar title="Your rotation" onBack={goBack} />
      <PlaceSwitch location={location} place={place} onChange={choose} />
    </>
  );
  return (
    <Screen header={header}>
      <AppText tone="muted">
        Sessions come round in order, on whichever days you train. Tap an exercise to change it.
      </AppText>
      {state.plan.templates.map(({ key }, index) => (
        <TemplateCard key={key} state={state} place={place} templateIndex={index} />
      ))}
      <Section title="Whole plan">
        <RowGroup>
          <Row
            icon="clock"
            label="Fill my time"
            helper={`More sets and exercises, up to ${sessionMinutes} min`}
            checked={isFilled}
            onPress={() => edit.mutate((held) => fillingTime(held, !isFilled))}
          />
          <Row
            icon="sliders"
            label="Edit plan"
            helper="Goal, days, length and kit"
            onPress={() => router.push('/edit-plan')}
          />
          {resetting(state).length > 0 && (
            <Row icon="rotate-ccw" label="Back to the generated plan" onPress={() => setResetting(true)} />
          )}
        </RowGroup>
        <SaveFailure error={edit.error} />
      </Section>
      {isResetting && (
        <Dialog
          icon="rotate-ccw"
          tone="notice"
          title="Back to the generated plan?"
          text={`Your edits, replacements and variations go, in every session${location === 'both' ? ' at both places' : ''}. Your weights, history and what you avoid stay.`}
          onClose={keep}
        >
          <ButtonRow>
            <Button small kind="quiet" label="Keep mine" onPress={keep} />
            <Button
              small
              kind="danger"
              label="Go back"
              onPress={() => edit.mutate(resetting, { onSettled: keep })}
            />
          </ButtonRow>
        </Dialog>
      )}
    </Screen>
  );
}
