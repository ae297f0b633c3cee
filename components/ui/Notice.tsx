import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';

import { Announcement } from './Announcement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  readonly text: string;
  readonly title?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Screen readers say it as soon as it appears. This is the default for `danger`. */
  readonly announced?: boolean;
  /** The next step, usually a small button. */
  readonly children?: ReactNode;
}

export function Notice({
  text,
  title,
  tone = 'accent',
  icon,
  announced,
  children,
}: NoticeProps): ReactElement {
  const failed = tone === 'danger';
  const alerts = announced ?? failed;
  return (
    <Card tone={tone} role={alerts ? 'alert' : undefined} style={styles.card}>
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
      {alerts && <Announcement text={title === undefined ? text : `${title}. ${text}`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.md },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
