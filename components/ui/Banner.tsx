import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/constants/theme';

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

/** A centred disc, title and line. */
export function Banner({ icon, title, text, tone, level = 1 }: BannerProps): ReactElement {
  return (
    <View style={styles.banner}>
      <Disc icon={icon} tone={tone} size={level === 1 ? 72 : 56} />
      <AppText as={level === 1 ? 'title' : 'section'} heading={level} center style={styles.title}>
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
