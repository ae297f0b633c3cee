import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

// A phone without a haptic engine refuses, and the tap still counts.
const ignore = (): void => undefined;

export function feelChoice(): void {
  selectionAsync().catch(ignore);
}

export function feelTick(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
}
