import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';

import { Covering } from '@/components/figure/Covering';
import { colors } from '@/constants/theme';

import { KeyboardAvoidingView } from './keyboard';
import { useReducedMotion } from './reducedMotion';
import { shieldSpot, TapShield } from './TapShield';

const IOS_DISMISS_MS = 500;
let mounted = 0;

/** iOS never shows a modal that is presented while another is leaving, so one that takes over waits for it. */
function useTurnToShow(): boolean {
  const [ready, setReady] = useState(() => Platform.OS !== 'ios' || mounted === 0);
  useEffect(() => {
    mounted++;
    const timer = setTimeout(() => setReady(true), IOS_DISMISS_MS);
    return () => {
      mounted--;
      clearTimeout(timer);
    };
  }, []);
  return ready;
}

interface OverlayProps {
  readonly name: string;
  readonly place: 'center' | 'flex-end';
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A scrim over the screen. A tap on it, Android's back button and Escape all close it. */
export function Overlay({ name, place, onClose, children }: OverlayProps): ReactElement {
  // A fade that is called off halfway never reports its end, and the modal never takes the focus.
  const [reduced] = useState(useReducedMotion());
  const visible = useTurnToShow();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      animationType={reduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: place }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(press) => {
            shieldSpot(press.nativeEvent);
            onClose();
          }}
          style={StyleSheet.absoluteFill}
        />
        <Covering>{children}</Covering>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
});
