import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

let shown = false;

function subscribe(notify: () => void): () => void {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, () => {
      shown = event === 'keyboardDidShow';
      notify();
    }),
  );
  return () => {
    shown = false;
    for (const listener of listeners) listener.remove();
  };
}

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => shown);
}
