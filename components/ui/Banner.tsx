import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

import { AppText } from './AppText';
import { Disc } from './Disc';
import type { IconName } from './Icon';

interface BannerProps {
  readonly icon: IconName;
  readonly title: string;
  readonly text?: string;
  readonly tone?: Tone;
  /** 1 heads a screen. 2 heads a dialog or an empty list. */
  readonly level?: 1 | 2;
}

/** A centred disc, title and line. With large text the disc makes way for what follows. */
export function Banner({ icon, title, text, tone, level = 1 }: BannerProps): ReactElement {
  const cramped = useCramped();
  return (
    <View style={styles.banner}>
      {!cramped && <Disc icon={icon} tone={tone} size={level === 1 ? 72 : 56} />}
      <AppText as={level === 1 && !cramped ? 'title' : 'section'} heading={level} center style={styles.title}>
        {title}
      </AppText>
      {text !== undefined && (
        <AppText tone="muted" center>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: 6, paddingVertical: space.sm },
  title: { marginTop: space.sm },
});
