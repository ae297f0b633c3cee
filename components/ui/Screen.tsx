import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_WIDTH, space } from '@/constants/theme';

import { KeyboardAvoidingView } from './keyboard';
import { KeyboardScroll } from './KeyboardScroll';

/** The height of the tab bar that floats over a tab's screen, and 0 on any other screen. */
export const TabBarHeight = createContext(0);

/** Padding for a screen's scrolling content: the gutter, and room to clear the tab bar or the home bar. */
export function useContentPadding(): ViewStyle {
  const bottom = Math.max(use(TabBarHeight), useSafeAreaInsets().bottom);
  return { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: bottom + space.xl };
}

interface ScreenProps {
  readonly backdrop?: 'page' | 'surface' | 'fade';
  /** Stays at the top. */
  readonly header?: ReactNode;
  /** Stays at the foot, on a solid backing and above the keyboard. */
  readonly footer?: ReactNode;
  /** False when the child is a list that scrolls itself. Give that list `useContentPadding()`. */
  readonly scroll?: boolean;
  /** A new value starts the content from the top. */
  readonly scrollKey?: string | number;
  readonly children: ReactNode;
}

export function Screen({
  backdrop = 'page',
  header,
  footer,
  scroll = true,
  scrollKey,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  return (
    <View
      role="main"
      style={[styles.fill, { backgroundColor: colors[backdrop === 'fade' ? 'deepest' : backdrop] }]}
    >
      {backdrop === 'fade' && <LinearGradient colors={colors.fade} style={StyleSheet.absoluteFill} />}
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { paddingTop: insets.top }]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {scroll ? (
          <KeyboardScroll key={scrollKey} contentContainerStyle={[styles.content, padding]}>
            {children}
          </KeyboardScroll>
        ) : (
          children
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs, gap: space.md },
  content: { flexGrow: 1, gap: space.lg },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    gap: space.md,
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
