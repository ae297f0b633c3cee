import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { space } from '@/constants/theme';
import type { SessionExercise } from '@/core/model/session';
import { goToSlot } from '@/core/session/logging';
import type { OpenSession } from '@/core/session/openSession';
import type { Slot } from '@/core/session/slots';
import { useToggleSet, type Logger } from '@/hooks/logger';
import { useSessionActions, useSessionState } from '@/hooks/session';
import { useTraining } from '@/hooks/training';
import { useCramped } from '@/utils/cramped';

import { EntrySteppers } from './EntrySteppers';
import { LastSetPrompt } from './LastSetPrompt';
import { RestArea } from './RestArea';
import { rowName } from './rowName';
import type { OverlayName } from './SessionOverlays';
import { TimeHold } from './TimeHold';

interface SessionFooterProps {
  readonly open: OpenSession;
  readonly slot: Slot;
  readonly logger: Logger;
  /** The next exercise with sets left. */
  readonly next: SessionExercise | undefined;
  readonly onOverlay: (name: OverlayName) => void;
  readonly onFinish: () => void;
}

/**
 * The rest, the steppers, and one main button, which is always the next thing to do. Large text leaves less room
 * here, so the question and the steppers then go under the rows.
 */
export function SessionFooter({
  open,
  slot,
  logger,
  next,
  onOverlay,
  onFinish,
}: SessionFooterProps): ReactElement {
  const training = useTraining();
  const cramped = useCramped();
  const { edit } = useSessionActions();
  const toggle = useToggleSet();
  const saveError = useSessionState((state) => state.saveError);
  const { table, current, due } = logger;
  const dueName = due && rowName(due).toLowerCase();
  const nextName = next && training.catalogue.get(next.exerciseId).name;
  const timeHold = due?.status === 'open' && table.exercise.countedIn === 'seconds' && (
    <TimeHold entry={due} rest={open.resume.rest} />
  );
  const goOn = (): unknown => (next ? edit((held) => goToSlot(held, next.order)) : onFinish());
  const main = due
    ? ({ label: `${due.status === 'edited' ? 'Save' : 'Tick'} ${dueName}`, icon: 'check' } as const)
    : next
      ? ({ label: cramped ? 'Next' : 'Next exercise', icon: 'arrow-right' } as const)
      : ({ label: cramped ? 'Rate it' : 'Finish and rate', icon: 'flag' } as const);
  return (
    <>
      <SaveFailure error={saveError} />
      <RestArea rest={open.resume.rest} upNext={`Up next: ${dueName ?? nextName ?? 'your rating'}`} />
      {!cramped && <LastSetPrompt open={open} slot={slot} due={due} />}
      {cramped ? timeHold : current && <EntrySteppers entry={current} table={table} />}
      <View style={styles.actions}>
        <RoundButton icon="list" name="All exercises" onPress={() => onOverlay('list')} />
        {!cramped && timeHold}
        <View style={styles.main}>
          <Button {...main} saves onPress={due ? () => toggle(due) : goOn} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1 },
});
