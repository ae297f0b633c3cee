import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import { AT_PLACE } from '@/constants/planWording';
import { space } from '@/constants/theme';
import { newDraft, type OwnDraft } from '@/core/library/ownDraft';
import type { Exercise } from '@/core/model/exercise';
import { asExercise } from '@/core/model/ownExercise';
import type { Place } from '@/core/model/vocabulary';
import { isUsable } from '@/core/plan/usable';
import { useTraining } from '@/hooks/training';

import { LibrarySearch } from './LibrarySearch';
import { OwnExerciseSheet } from './OwnExerciseSheet';

interface LibrarySheetProps {
  readonly title?: string;
  /** Lists only what fits the kit there and is neither barred nor sore. Without it, everything is listed. */
  readonly place?: Place;
  /** The user may go on to see everything, whatever the place. */
  readonly allowsAny?: boolean;
  readonly exclude?: readonly string[];
  /** A failure to save what was picked. */
  readonly error?: Error | null;
  readonly onPick: (exercise: Exercise) => void;
  readonly onClose: () => void;
}

/** Picks one exercise from the library, or one that the user makes on the spot. */
export function LibrarySheet(props: LibrarySheetProps): ReactElement {
  const { title = 'Add an exercise', allowsAny, exclude = [], error, onPick, onClose } = props;
  const state = useTraining();
  const { show, sheet } = useExerciseSheet();
  const [place, setPlace] = useState(props.place);
  const [making, setMaking] = useState<OwnDraft>();
  const [unfitName, setUnfitName] = useState<string>();
  // The sheet keeps its height as the list shrinks, so that the search box stays under the thumb.
  const minHeight = useWindowDimensions().height * 0.8;
  const fits = (exercise: Exercise): boolean => !place || isUsable(state, place, exercise);

  function made(exercise: Exercise): void {
    setMaking(undefined);
    if (allowsAny || fits(exercise)) onPick(exercise);
    else setUnfitName(exercise.name);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={[styles.body, { minHeight }]}>
        <SaveFailure error={error} />
        {place && unfitName && (
          <Notice
            announced
            title={`${unfitName} is in your library`}
            text={`It needs kit that you don’t have ${AT_PLACE[place]}, or loads a sore area. Change either in Settings to plan it.`}
          />
        )}
        <LibrarySearch
          exercises={state.catalogue.exercises.filter(
            (exercise) => !exclude.includes(exercise.id) && fits(exercise),
          )}
          onPress={onPick}
          onShow={show}
          onMake={(name) => setMaking(newDraft(name))}
        >
          {place && (
            <AppText as="caption" tone="muted">
              Only what fits your kit {AT_PLACE[place]}
              {state.records.soreArea.length + state.records.barredExercise.length > 0 &&
                ', without what you avoid'}
              .
            </AppText>
          )}
          {place && allowsAny && (
            <Button kind="link" label="Show every exercise" onPress={() => setPlace(undefined)} />
          )}
        </LibrarySearch>
      </View>
      {sheet}
      {making && (
        <OwnExerciseSheet
          start={making}
          onSaved={(own) => made(asExercise(own))}
          onClose={() => setMaking(undefined)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md } });
