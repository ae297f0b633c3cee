import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_WIDTH, radius, space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

import { AppText } from './AppText';
import { DragToClose } from './DragToClose';
import { KeyboardScroll } from './KeyboardScroll';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';

interface SheetProps {
  readonly title: string;
  /** A new value starts the content from the top. */
  readonly scrollKey?: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A bottom sheet. It is open while it is rendered. */
export function Sheet({ title, scrollKey, onClose, children }: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const cramped = useCramped();
  const head = (
    <View style={styles.head}>
      <AppText as={cramped ? 'row' : 'section'} heading={2} style={styles.title}>
        {title}
      </AppText>
      <RoundButton icon="x" name="Close" onPress={onClose} />
    </View>
  );
  return (
    <Overlay name={title} place="flex-end" onClose={onClose}>
      <DragToClose handle={head} onClose={onClose} style={styles.sheet}>
        <KeyboardScroll
          key={scrollKey}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
        >
          {children}
        </KeyboardScroll>
      </DragToClose>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, gap: space.md },
});
