import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { LibrarySheet } from '@/components/library/LibrarySheet';
import { OrderList } from '@/components/plan/OrderList';
import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { RenameSheet } from '@/components/plan/RenameSheet';
import { SlotList } from '@/components/plan/SlotList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { MAX_SLOTS } from '@/core/model/plan';
import { adding, moving } from '@/core/plan/arrange';
import { makeNext, templateSlots } from '@/core/plan/templates';
import { planSession } from '@/core/session/planned';
import { useCurrentPlace } from '@/hooks/plan';
import { useSessionState } from '@/hooks/session';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { counted } from '@/utils/format';
import { goBack } from '@/utils/goBack';

/** One session of the rotation. Each edit is saved as it is made. */
export default function EditSession(): ReactElement {
  const params = useLocalSearchParams<{ place?: string; template?: string }>();
  const state = useTraining();
  const edit = useTrainingEdit();
  const isUnderWay = useSessionState(({ open }) => !!open);
  const [chosen, choose] = useState(params.place);
  const [doing, setDoing] = useState<'adding' | 'ordering' | 'renaming'>();
  const place = useCurrentPlace(chosen);
  const { plan, catalogue, profile } = state;
  const templateIndex = plan.templates.findIndex(({ key }) => key === params.template);
  if (templateIndex < 0) return <Redirect href="/rotation" />;

  const form = { place, templateIndex };
  const planned = planSession(state, form);
  const slots = templateSlots(plan, place, templateIndex);
  const isNext = templateIndex === plan.nextTemplateIndex;
  const done = (): void => setDoing(undefined);

  const header = (
    <>
      <TopBar
        title={planned.name}
        onBack={goBack}
        trailing={<RoundButton icon="edit-3" name="Rename" onPress={() => setDoing('renaming')} />}
      />
      <PlaceSwitch location={profile.location} place={place} onChange={choose} />
    </>
  );
  const footer = (
    <>
      <SaveFailure error={edit.error} />
      {doing === 'ordering' ? (
        <Button label="Done" icon="check" onPress={done} />
      ) : (
        <Button
          label="Add an exercise"
          icon="plus"
          disabled={slots.length >= MAX_SLOTS}
          onPress={() => setDoing('adding')}
        />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <AppText tone="muted">
        {isNext && 'Next up · '}
        {counted(slots.length, 'exercise')}
        {slots.length >= MAX_SLOTS && ', the most there can be'} · about {planned.estimatedMinutes} min
      </AppText>
      {doing === 'ordering' ? (
        <OrderList
          catalogue={catalogue}
          slots={slots}
          onMove={(slot, by) => edit.mutate((held) => moving(held, slot, by))}
        />
      ) : (
        <>
          <SlotList state={state} planned={planned} />
          {slots.length > 1 && (
            <Button
              small
              kind="quiet"
              icon="list"
              label="Change the order"
              onPress={() => setDoing('ordering')}
            />
          )}
          {/* Finishing an open session moves the rotation on from that one. */}
          {!isNext && !isUnderWay && (
            <Button
              small
              kind="quiet"
              icon="skip-forward"
              label="Do this one next"
              onPress={() => edit.mutate((held) => makeNext(held.plan, templateIndex))}
            />
          )}
        </>
      )}
      {doing === 'renaming' && (
        <RenameSheet templateIndex={templateIndex} name={planned.name} onClose={done} />
      )}
      {doing === 'adding' && (
        <LibrarySheet
          place={place}
          exclude={slots.map(({ exerciseId }) => exerciseId)}
          error={edit.error}
          onPick={({ id }) => edit.mutate((held, now) => adding(held, form, id, now), { onSuccess: done })}
          onClose={done}
        />
      )}
    </Screen>
  );
}
