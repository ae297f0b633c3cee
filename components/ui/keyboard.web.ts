import type { ReactNode } from 'react';

// A browser makes room for its keyboard by itself.
export { KeyboardAvoidingView, Keyboard as KeyboardEvents } from 'react-native';

export function KeyboardProvider({ children }: { readonly children: ReactNode }): ReactNode {
  return children;
}
