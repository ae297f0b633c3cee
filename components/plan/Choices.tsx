import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { space } from '@/constants/theme';

import type { Answers, Question } from './questions';

interface ChoicesProps {
  readonly question: Question;
  readonly answers: Answers;
  readonly onAnswer: (answer: Answers) => void;
}

export function Choices({ question, answers, onAnswer }: ChoicesProps): ReactElement {
  const { field, title, options } = question;
  return (
    <View role="radiogroup" aria-label={title} style={styles.list}>
      {options.map(({ value, label, helper }) => (
        <ChoiceCard
          key={value}
          role="radio"
          label={label}
          helper={helper}
          checked={answers[field] === value}
          onPress={() => onAnswer({ [field]: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
});
