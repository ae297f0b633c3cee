import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { ReplaceSheet, type Replacing } from '@/components/plan/ReplaceSheet';
import { TemplateCard } from '@/components/plan/TemplateCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { UsualPlace } from '@/core/model/vocabulary';
import { replacing as replacingIn } from '@/core/plan/replace';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

export default function Rotation(): ReactElement {
  const params = useLocalSearchParams<{ place?: string }>();
  const state = useTraining();
  const [chosen, choose] = useState<UsualPlace>(params.place === 'home' ? 'home' : 'gym');
  const [replacing, setReplacing] = useState<Replacing>();
  const replace = useTrainingEdit();

  const { location } = state.profile;
  const place = location === 'both' ? chosen : location;

  function close(): void {
    setReplacing(undefined);
    replace.reset();
  }

  return (
    <Screen header={<TopBar title="Your rotation" onBack={goBack} />}>
      <AppText tone="muted">
        Sessions come round in order, on whichever days you train. Tap an exercise to replace it for good.
      </AppText>
      <PlaceSwitch location={location} place={place} onChange={choose} />
      {state.plan.templates.map((_, index) => (
        <TemplateCard
          key={index}
          state={state}
          place={place}
          templateIndex={index}
          onReplace={setReplacing}
        />
      ))}
      <Button small kind="quiet" icon="edit-3" label="Edit plan" onPress={() => router.push('/edit-plan')} />
      {replacing && (
        <ReplaceSheet
          {...replacing}
          state={state}
          error={replace.error}
          onReplace={(replacement) =>
            replace.mutate((held) => replacingIn(held, replacement), { onSuccess: close })
          }
          onClose={close}
        />
      )}
    </Screen>
  );
}
