import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/constants/theme';
import type { Exercise } from '@/core/model/exercise';
import type { DoneSet } from '@/core/model/outing';
import type { Units } from '@/core/model/vocabulary';
import { withOneMoreSet, type DraftLift } from '@/core/past/draft';
import { changesIn, readSet, type DraftSet } from '@/core/past/draftSet';
import { slipHint } from '@/core/session/slips';
import { setNames } from '@/core/stats/lifts';
import { weightHeading } from '@/utils/liftText';

import { draftColumns, DraftSetRow } from './DraftSetRow';

interface DraftLiftCardProps {
  readonly lift: DraftLift;
  readonly exercise: Exercise;
  readonly units: Units;
  readonly lastTime: readonly DoneSet[];
  readonly newId: () => string;
  readonly onSets: (sets: readonly DraftSet[]) => void;
}

export function DraftLiftCard({
  lift,
  exercise,
  units,
  lastTime,
  newId,
  onSets,
}: DraftLiftCardProps): ReactElement {
  const { sets } = lift;
  const names = setNames(sets);
  const headings = [
    weightHeading(exercise, units),
    exercise.countedIn === 'seconds' ? 'sec' : 'reps',
  ] as const;
  return (
    <Card style={styles.card}>
      <AppText as="button" heading={2}>
        {exercise.name}
      </AppText>
      <View aria-hidden style={draftColumns.line}>
        <View style={draftColumns.mark} />
        {headings.map((heading, index) => (
          <AppText
            key={heading}
            as="tag"
            tone="muted"
            center
            style={draftColumns[index === 0 ? 'weight' : 'count']}
          >
            {heading}
          </AppText>
        ))}
        <View style={draftColumns.remove} />
      </View>
      {sets.map((set, index) => {
        const reading = readSet(set, exercise, units);
        const typed = { weightKg: 0, reps: 0, ...changesIn(reading) };
        return (
          <DraftSetRow
            key={set.id}
            mark={set.warmUp ? 'W' : names[index]!.replace('Set ', '')}
            name={`${exercise.name}, ${names[index]!.toLowerCase()}`}
            headings={headings}
            reading={reading}
            hint={slipHint(typed, { repMax: set.began.reps }, exercise, lastTime)}
            onType={(text) => onSets(sets.map((other) => (other === set ? { ...set, ...text } : other)))}
            onRemove={() => onSets(sets.filter((other) => other !== set))}
          />
        );
      })}
      <Wrap style={styles.actions}>
        <Button
          kind="link"
          icon="plus"
          label="Add a set"
          name={`Add a set to ${exercise.name}`}
          onPress={() => onSets(withOneMoreSet(lift, newId))}
        />
        <Button
          kind="link"
          label="Remove all"
          name={`Remove all sets of ${exercise.name}`}
          onPress={() => onSets([])}
        />
      </Wrap>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: space.xs, gap: space.sm },
  actions: { justifyContent: 'space-between', rowGap: 0 },
});
