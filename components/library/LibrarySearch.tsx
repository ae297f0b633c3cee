import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { MUSCLE_LABELS } from '@/constants/muscles';
import { EQUIPMENT_LABELS } from '@/constants/planWording';
import { findExercises, preparingSteps } from '@/core/library/search';
import type { Exercise } from '@/core/model/exercise';
import { MAX_NAME_LENGTH } from '@/core/model/ownExercise';
import { counted } from '@/utils/format';

import { ExerciseRow } from './ExerciseRow';
import { PillGroup } from './PillGroup';

const PAGE = 15;
const FRAME_MS = 16;
const FILTERS = { ...EQUIPMENT_LABELS, none: 'No kit', own: 'Made by me' };
type Filter = keyof typeof FILTERS;

function passes({ equipment, own }: Exercise, filter: Filter | undefined): boolean {
  if (filter === 'own') return own === true;
  return filter === 'none' ? equipment.length === 0 : !filter || equipment.includes(filter);
}

function factsOf({ muscles: [muscle], equipment, own }: Exercise): string {
  const kit = equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ') || FILTERS.none;
  return [own && FILTERS.own, muscle && MUSCLE_LABELS[muscle], kit].filter(Boolean).join(' · ');
}

interface LibrarySearchProps {
  readonly exercises: readonly Exercise[];
  readonly onPress: (exercise: Exercise) => void;
  readonly onShow: (exerciseId: string) => void;
  /** Given what was typed, as the new exercise's name. */
  readonly onMake: (name: string) => void;
  /** Says what the list leaves out. */
  readonly children?: ReactNode;
}

export function LibrarySearch({
  exercises,
  onPress,
  onShow,
  onMake,
  children,
}: LibrarySearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>();
  const [isFiltering, setFiltering] = useState(false);
  const [shown, setShown] = useState(PAGE);
  const found = findExercises(exercises, query).filter((exercise) => passes(exercise, filter));

  useEffect(() => {
    const timers = preparingSteps(exercises).map((step, index) => setTimeout(step, index * FRAME_MS));
    return () => timers.forEach(clearTimeout);
  }, [exercises]);

  // Once something is typed these follow the matches, which would otherwise be under the keyboard.
  const otherWays = (
    <>
      {children}
      <Button small kind="tinted" icon="plus" label="Make your own" onPress={() => onMake(query)} />
    </>
  );

  return (
    <>
      <Field
        label="Search"
        icon="search"
        placeholder="Name or muscle"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          setShown(PAGE);
        }}
        trailing={
          <RoundButton icon="filter" name="Filter by kit" onPress={() => setFiltering(!isFiltering)} />
        }
      />
      {isFiltering && (
        <PillGroup
          name="Kit"
          labels={FILTERS}
          ticked={[filter]}
          onPress={(pressed) => setFilter(pressed === filter ? undefined : pressed)}
        />
      )}
      <AppText as="caption" tone="muted" aria-live="polite">
        {counted(found.length, 'exercise')}
        {filter && ` · ${FILTERS[filter]}`}
      </AppText>
      {found.length === 0 && (
        <Notice title="Nothing found" text="Try another word or filter, or make your own." />
      )}
      {query === '' && otherWays}
      {found.length > 0 && (
        <RowGroup testID="library-results">
          {found.slice(0, shown).map((exercise) => (
            <ExerciseRow
              key={exercise.id}
              exercise={exercise}
              helper={factsOf(exercise)}
              onPress={() => onPress(exercise)}
              onShow={onShow}
            />
          ))}
        </RowGroup>
      )}
      {found.length > shown && (
        <Button kind="link" label="Show more" onPress={() => setShown(shown + 2 * PAGE)} />
      )}
      {query !== '' && otherWays}
    </>
  );
}
