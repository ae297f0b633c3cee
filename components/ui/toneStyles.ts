import { StyleSheet } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

// Registered styles cost a browser far less than inline ones.
function byTone<Style>(style: (tone: (typeof tones)[Tone]) => Style): Record<Tone, Style> {
  const entries = Object.entries(tones).map(([name, tone]) => [name, style(tone)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export const inks = byTone(({ text }) => ({ color: text }));
export const grounds = byTone(({ fill, border }) => ({ backgroundColor: fill, borderColor: border }));
