import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, space, tones } from '@/constants/theme';
import { SPARE_ANSWERS } from '@/core/adapt/rows';
import { useCramped } from '@/utils/cramped';
import { feelChoice } from '@/utils/haptics';

const QUESTION = 'How many more could you have done?';

interface SpareAnswersProps {
  readonly given: number | undefined;
  readonly onAnswer: (spare: number) => void;
}

/** Asks how many reps the last set had to spare. */
export function SpareAnswers({ given, onAnswer }: SpareAnswersProps): ReactElement {
  const cramped = useCramped();
  return (
    <>
      <AppText as="tag" center>
        {QUESTION}
      </AppText>
      <View role="radiogroup" aria-label={QUESTION} style={styles.answers}>
        {SPARE_ANSWERS.map(({ label, spare }) => {
          const checked = spare === given;
          return (
            <Tap
              key={label}
              role="radio"
              aria-checked={checked}
              onPress={() => {
                feelChoice();
                if (!checked) onAnswer(spare);
              }}
              style={[styles.answer, cramped && styles.third, checked && styles.on]}
            >
              <AppText as="row" tone={checked ? 'inverse' : 'accent'} center>
                {label}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  answer: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: tones.accent.border,
    backgroundColor: tones.accent.fill,
  },
  third: { flexBasis: '30%' },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
});
