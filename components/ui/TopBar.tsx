import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface TopBarProps {
  readonly title: string;
  /** Left out on a tab. */
  readonly onBack?: () => void;
  readonly trailing?: ReactNode;
}

export function TopBar({ title, onBack, trailing }: TopBarProps): ReactElement {
  const cramped = useCramped();
  return (
    <View style={styles.bar}>
      {onBack && <RoundButton icon="chevron-left" name="Back" onPress={onBack} />}
      <AppText as={!onBack ? 'title' : cramped ? 'row' : 'section'} heading={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
  title: { flex: 1 },
});
