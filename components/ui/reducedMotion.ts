import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => useReducedMotion.setState(reduced));
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => useReducedMotion.setState(reduced));
