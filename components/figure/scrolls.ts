import { createContext, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** The scroll view that a figure is in. */
export const ScrollFrame = createContext<RefObject<ScrollView | null> | null>(null);

const listeners = new Set<() => void>();

/** A scroll view calls this as it moves, so that a figure inside it can tell whether it is still in view. */
export function announceScroll(): void {
  for (const listener of listeners) listener();
}

export function watchScrolls(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
