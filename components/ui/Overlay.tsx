import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

import { useReducedMotion } from './reducedMotion';

interface OverlayProps {
  readonly name: string;
  readonly place: 'center' | 'flex-end';
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A scrim over the screen. A tap on it, Android's back button and Escape all close it. */
export function Overlay({ name, place, onClose, children }: OverlayProps): ReactElement {
  const reduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      animationType={reduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: place }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
});
