import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ExactAlarmOffer } from '@/components/alerts/ExactAlarmOffer';
import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { BarbellHelp } from '@/components/session/BarbellHelp';
import { CeilingMeter } from '@/components/session/CeilingMeter';
import { LeftOpenDialog, StopDialog } from '@/components/session/EndDialogs';
import { LiftActions } from '@/components/session/LiftActions';
import { LiftHeading } from '@/components/session/LiftHeading';
import { LiftNotes } from '@/components/session/LiftNotes';
import { LiftTables } from '@/components/session/LiftTables';
import { SessionFooter } from '@/components/session/SessionFooter';
import { SessionHeader } from '@/components/session/SessionHeader';
import { SlotSheet } from '@/components/session/SlotSheet';
import { SwapSheet } from '@/components/session/SwapSheet';
import { BackToHome } from '@/components/shell/BackToHome';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { outingOf } from '@/core/session/outings';
import { canChangePlace } from '@/core/session/swap';
import { wasLeftOpen } from '@/core/session/lifecycle';
import { addRow, adjustRest, canDropRow, dropRow, MAX_ROWS, setSkipped } from '@/core/session/logging';
import { withResumePoint, type OpenSession } from '@/core/session/openSession';
import { doneSetsOf, isDone, setsLeft, slotAfter, slotsOf } from '@/core/session/slots';
import { lastOuting } from '@/core/adapt/recall';
import { answerSpare } from '@/core/session/logging';
import { FindingPrompt } from '@/components/finding/FindingPrompt';
import { useExerciseNote } from '@/hooks/exerciseNote';
import { useLogger } from '@/hooks/logger';
import { useShownSession, useSessionActions, useSessionState } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useSaveNote } from '@/hooks/sessionQueries';
import { usePullWhenShown } from '@/hooks/sync';
import { useClockFact } from '@/hooks/today';
import { useTraining } from '@/hooks/training';
import { goBack } from '@/utils/goBack';
import { useKeyboardShown } from '@/utils/keyboard';
import { useStayAwake } from '@/utils/stayAwake';

function Logging({ open }: { readonly open: OpenSession }): ReactElement {
  useStayAwake();
  usePullWhenShown();
  const training = useTraining();
  const { catalogue, preferences } = training;
  const { edit } = useSessionActions();
  const flow = useSessionFlow();
  const saveError = useSessionState((state) => state.saveError);
  const [overlay, setOverlay] = useState<'list' | 'swap' | 'stop'>();
  const leftOpen = useClockFact((now) => wasLeftOpen(open, now));
  // The keyboard leaves little height, and the row being edited needs it.
  const typing = useKeyboardShown();

  const { session, resume } = open;
  const slots = slotsOf(open);
  const slot = slots.find(({ exercise }) => exercise.order === resume.order) ?? slots[0]!;
  const lift = slot.exercise;
  const next = slotAfter(slots, lift.order);
  const setsDone = doneSetsOf(open).length;
  const logger = useLogger(slot);
  const { exercise } = logger.table;
  const lastTime = lastOuting(training, lift);
  const note = useExerciseNote(lift.exerciseId).data;
  const saveNote = useSaveNote();

  const close = (): void => setOverlay(undefined);
  const goTo = (order: number): void => void edit((held) => withResumePoint(held, { order })).then(close);
  const finish = (): void => (setsDone === 0 ? setOverlay('stop') : void flow.finish());
  const stop = (): void => void flow.stop(session.id).then(close);

  const header = (
    <SessionHeader
      session={session}
      setsDone={setsDone}
      setsLeft={setsLeft(slots)}
      onBack={goBack}
      onFinish={finish}
    />
  );
  const footer = (
    <>
      <SaveFailure error={saveError} />
      <FindingPrompt
        training={training}
        open={open}
        slot={slot}
        onSpare={(setId, spare) => void edit((held) => answerSpare(held, setId, spare))}
        onWeight={(kg) => logger.due && logger.onType(logger.due, { weight: { kg } })}
        onSwap={(exerciseId) => void flow.swap({ sessionExerciseId: lift.id, exerciseId, keepInPlan: true })}
      />
      <SessionFooter
        rest={resume.rest}
        due={logger.due}
        nextName={next && catalogue.get(next.exercise.exerciseId).name}
        onAdjustRest={(bySec) => void edit((held, { now }) => adjustRest(held, bySec, now))}
        onSkipRest={() => void edit((held) => withResumePoint(held, { rest: null }))}
        onList={() => setOverlay('list')}
        onTick={logger.onToggle}
        onNext={() => next && goTo(next.exercise.order)}
        onFinish={finish}
      />
    </>
  );

  return (
    <Screen backdrop="surface" header={header} footer={!typing && footer} scrollKey={lift.id}>
      <LiftHeading
        position={`Exercise ${slots.indexOf(slot) + 1} of ${slots.length}`}
        exercise={exercise}
        lift={lift}
        training={training}
      />
      {lift.skipped && (
        <Notice tone="muted" icon="skip-forward" title="Skipped" text="Sets already ticked still count.">
          <Button
            small
            kind="quiet"
            label="Do it after all"
            onPress={() => void edit((held) => setSkipped(held, lift.id, false))}
          />
        </Notice>
      )}
      <LiftTables {...logger} preferences={preferences} lastTime={lastTime?.sets} />
      {resume.rest && <ExactAlarmOffer />}
      {!session.lighter && <CeilingMeter training={training} outing={outingOf(session, slot)} />}
      <LiftActions
        finished={slot.left === 0}
        canAdd={slot.rows.length < MAX_ROWS}
        canDrop={canDropRow(slot)}
        onSwap={() => setOverlay('swap')}
        onSkip={() => void edit((held) => setSkipped(held, lift.id, true))}
        onAddRow={() => void edit((held) => addRow(held, lift.id))}
        onDropRow={() => void edit((held) => dropRow(held, lift.id))}
      />
      {exercise.load === 'barbell' && logger.current && (
        <BarbellHelp
          preferences={preferences}
          place={lift.place}
          weightKg={logger.current.set.weightKg}
          warmingUp={!slot.rows.some(isDone)}
        />
      )}
      <LiftNotes
        exercise={exercise}
        note={note ?? ''}
        error={saveNote.error}
        onSave={(text) => saveNote.mutate({ id: exercise.id, text })}
      />

      {overlay === 'swap' && (
        <SwapSheet
          training={training}
          open={open}
          slot={slot}
          onSwap={(choice) => void flow.swap(choice).then(close)}
          onClose={close}
        />
      )}
      {overlay === 'list' && (
        <SlotSheet
          training={training}
          slots={slots}
          order={lift.order}
          onPick={goTo}
          onStop={() => setOverlay('stop')}
          onClose={close}
        >
          {canChangePlace(training, open) && (
            <PlaceSwitch
              location="both"
              place={session.place === 'home' ? 'home' : 'gym'}
              onChange={(place) => void flow.move(place)}
            />
          )}
        </SlotSheet>
      )}
      {overlay === 'stop' && <StopDialog setsDone={setsDone} onStop={stop} onClose={close} />}
      {leftOpen && !overlay && !saveError && (
        <LeftOpenDialog
          startedAt={session.startedAt}
          setsDone={setsDone}
          onContinue={() => void edit((held, { now }) => withResumePoint(held, { resumedAt: now }))}
          onFinish={finish}
          onStop={stop}
        />
      )}
    </Screen>
  );
}

export default function SessionScreen(): ReactElement | null {
  const open = useShownSession();
  if (open === undefined) return null;
  if (open === null) return <BackToHome />;
  return open.resume.finishedAt === null ? <Logging open={open} /> : <Redirect href="/rate" />;
}
