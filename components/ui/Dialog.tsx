import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tone } from '@/constants/theme';

import { Banner } from './Banner';
import type { IconName } from './Icon';
import { KeyboardScroll } from './KeyboardScroll';
import { Overlay } from './Overlay';

interface DialogProps {
  readonly icon: IconName;
  readonly title: string;
  readonly text: string;
  readonly tone?: Tone;
  readonly onClose: () => void;
  /** The answers: usually two buttons in a `ButtonRow`. */
  readonly children: ReactNode;
}

/** A question in a card. It is open while it is rendered. */
export function Dialog({ icon, title, text, tone, onClose, children }: DialogProps): ReactElement {
  return (
    <Overlay name={title} place="center" onClose={onClose}>
      <View style={styles.card}>
        <KeyboardScroll contentContainerStyle={styles.content}>
          <Banner icon={icon} title={title} text={text} tone={tone} level={2} />
          {children}
        </KeyboardScroll>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '86%',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  content: { padding: space.gutter, gap: space.md },
});
