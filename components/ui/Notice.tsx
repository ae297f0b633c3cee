import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  readonly text: string;
  readonly title?: string;
  readonly icon?: IconName;
  /** `danger` is announced at once by screen readers. */
  readonly tone?: Tone;
  /** The next step, usually a small button. */
  readonly children?: ReactNode;
}

export function Notice({ text, title, tone = 'accent', icon, children }: NoticeProps): ReactElement {
  const failed = tone === 'danger';
  return (
    <Card tone={tone} role={failed ? 'alert' : undefined} style={styles.card}>
      <View style={styles.line}>
        <Icon name={icon ?? (failed ? 'alert-circle' : 'info')} tone={tone} />
        <View style={styles.words}>
          {title !== undefined && (
            <AppText as="row" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText as="caption">{text}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.md },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
