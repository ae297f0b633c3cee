import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

import type { Question } from './questions';

interface QuestionHeadingProps {
  readonly question: Question;
}

export function QuestionHeading({ question }: QuestionHeadingProps): ReactElement {
  const cramped = useCramped();
  return (
    <View style={styles.heading}>
      <Chip label={question.topic} icon={question.icon} tone="accent" />
      <AppText as={cramped ? 'section' : 'title'} heading={1}>
        {question.title}
      </AppText>
      <AppText tone="muted">{question.note}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, marginTop: space.md, marginBottom: space.sm },
});
