import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HowTo } from '@/components/exercise/HowTo';
import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { KeyboardScroll } from '@/components/ui/KeyboardScroll';
import { useContentPadding } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { lastOuting } from '@/core/adapt/recall';
import { isAvoided } from '@/core/plan/usable';
import type { OpenSession } from '@/core/session/openSession';
import { outingOf } from '@/core/session/outings';
import { isDone, type Slot } from '@/core/session/slots';
import type { Logger } from '@/hooks/logger';
import { useSessionState } from '@/hooks/session';
import { useTraining } from '@/hooks/training';
import { useCramped } from '@/utils/cramped';
import { placeSuffix } from '@/utils/liftText';
import { useAfterPaint } from '@/utils/useAfterPaint';

import { CeilingMeter } from './CeilingMeter';
import { EntrySteppers } from './EntrySteppers';
import { LastSetPrompt } from './LastSetPrompt';
import { LiftExtras } from './LiftExtras';
import { LiftHeading } from './LiftHeading';
import { AvoidedNotice, SkippedNotice } from './LiftNotices';
import { PlatesLine } from './PlatesLine';
import type { OverlayName } from './SessionOverlays';
import { SetTable } from './SetTable';
import { useRowInView } from './useRowInView';

interface LiftViewProps {
  readonly position: string;
  readonly open: OpenSession;
  readonly slot: Slot;
  readonly logger: Logger;
  readonly typing: boolean;
  readonly onOverlay: (name: OverlayName) => void;
}

/** The exercise on the screen: all that scrolls. */
export function LiftView({ position, open, slot, logger, typing, onOverlay }: LiftViewProps): ReactElement {
  const training = useTraining();
  const padding = useContentPadding();
  const cramped = useCramped();
  const { show, sheet } = useExerciseSheet();
  const refusals = useSessionState((state) => state.refusals);
  const { table, earlier, current } = logger;
  const { lift, exercise } = table;
  // The rows are drawn first. What is under them follows a frame later.
  const drawn = useAfterPaint(true, false);
  const ticked = [...slot.warmUps, ...slot.rows].filter(isDone).length;
  const warmUps = slot.warmUps.length;
  const { scrollRef, contentRef, rowRef, tableRef, onScroll, onLayout } = useRowInView(
    typing || !drawn || ticked + refusals + warmUps === 0 ? undefined : `${ticked} ${refusals} ${warmUps}`,
  );
  const lastTime = lastOuting(training, lift)?.sets;
  const isNew = !lastTime && !slot.rows.some(isDone);
  const howTo = <HowTo exercise={exercise} unfolded={isNew} onOpen={show} />;
  const barKg = exercise.load === 'barbell' ? current?.set.weightKg : undefined;

  return (
    <KeyboardScroll scrollRef={scrollRef} onScroll={onScroll} onLayout={onLayout} scrollEventThrottle={16}>
      <View ref={contentRef} collapsable={false} style={[styles.content, padding]}>
        <LiftHeading position={position} exercise={exercise} lift={lift} training={training} />
        {slot.skipped && <SkippedNotice liftId={lift.id} />}
        {slot.left > 0 && !lift.added && isAvoided(training, exercise) && (
          <AvoidedNotice onSwap={() => onOverlay('swap')} />
        )}
        {!lastTime && howTo}
        <View ref={tableRef} collapsable={false} style={styles.rows}>
          <SetTable table={table} current={current} lastTime={lastTime} rowRef={rowRef} />
          {barKg !== undefined && <PlatesLine place={lift.place} weightKg={barKg} />}
          {cramped && <LastSetPrompt open={open} slot={slot} due={logger.due} />}
          {cramped && current && <EntrySteppers entry={current} table={table} />}
          {drawn && !open.session.lighter && (
            <CeilingMeter training={training} outing={outingOf(open.session, slot)} />
          )}
        </View>
        {earlier.map((before) => (
          <Section
            key={before.lift.id}
            title={`Done as ${before.exercise.name}${placeSuffix(before.lift.place, [lift])}`}
          >
            <SetTable table={before} rowRef={rowRef} named />
          </Section>
        ))}
        {drawn && (
          <LiftExtras
            slot={slot}
            exercise={exercise}
            barKg={barKg}
            howTo={lastTime && howTo}
            onOverlay={onOverlay}
          />
        )}
        {sheet}
      </View>
    </KeyboardScroll>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  rows: { gap: space.sm },
});
