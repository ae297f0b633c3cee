import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { asksAbout, nextRow } from '@/core/adapt/rows';
import type { SessionLog } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { shownSets } from '@/core/session/outings';
import type { Slot } from '@/core/session/slots';
import { loadText } from '@/core/weights/text';

import { SpareAnswers } from './SpareAnswers';

interface FindingPromptProps {
  readonly training: TrainingState;
  readonly open: SessionLog;
  readonly slot: Slot;
  readonly onSpare: (setId: string, spare: number) => void;
  readonly onWeight: (weightKg: number) => void;
  readonly onSwap: (exerciseId: string) => void;
}

/** What the last set of a lift has to ask or offer. It can always be ignored. */
export function FindingPrompt({
  training,
  open,
  slot,
  onSpare,
  onWeight,
  onSwap,
}: FindingPromptProps): ReactElement | null {
  const { catalogue, preferences } = training;
  const lift = slot.exercise;
  const last = slot.rows.findLast(({ log }) => log?.done && !log.warmUp)?.log;
  if (!last || open.session.reopened) return null;
  const sets = shownSets(slot.rows);
  const asks = asksAbout(training, lift, sets);
  const { lighterKg, variationId } =
    slot.left > 0 ? nextRow(training, lift, sets) : { lighterKg: undefined, variationId: undefined };
  const toId = open.exercises.some(({ exerciseId }) => exerciseId === variationId) ? undefined : variationId;
  if (!asks && lighterKg === undefined && toId === undefined) return null;
  return (
    <View style={styles.prompt}>
      {asks && <SpareAnswers given={last.spare} onAnswer={(spare) => onSpare(last.id, spare)} />}
      {lighterKg !== undefined && (
        <Button
          small
          kind="quiet"
          label={`Drop to ${loadText(lighterKg, catalogue.get(lift.exerciseId), preferences.units)}`}
          onPress={() => onWeight(lighterKg)}
        />
      )}
      {toId !== undefined && (
        <Button
          small
          kind="quiet"
          label={`Switch to ${catalogue.get(toId).name}`}
          onPress={() => onSwap(toId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.xs },
});
