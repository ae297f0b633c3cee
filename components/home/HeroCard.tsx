import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radius, space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

interface HeroCardProps {
  readonly label: string;
  readonly name: string;
  readonly focus: string;
  readonly children: ReactNode;
}

export function HeroCard({ label, name, focus, children }: HeroCardProps): ReactElement {
  const cramped = useCramped();
  return (
    <LinearGradient colors={colors.hero} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.words}>
        <AppText as="label" tone="accent">
          {label}
        </AppText>
        <AppText as={cramped ? 'section' : 'hero'} heading={2}>
          {name}
        </AppText>
        <AppText tone="muted">{focus}</AppText>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.gutter,
    gap: space.md,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  words: { gap: 2, marginBottom: space.xs },
});
