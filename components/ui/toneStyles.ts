import { StyleSheet, type TextStyle } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

// Registered styles cost a browser far less than inline ones.
function byTone(style: (tone: (typeof tones)[Tone]) => TextStyle): Record<Tone, TextStyle> {
  const entries = Object.entries(tones).map(([name, tone]) => [name, style(tone)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export const inks = byTone(({ text }) => ({ color: text }));
export const grounds = byTone(({ fill, border }) => ({ backgroundColor: fill, borderColor: border }));
