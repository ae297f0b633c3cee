import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#0A1628',
  surface: '#0F1D32',
  raised: '#162337',
  deepest: '#050D1A',
  card: 'rgba(255, 255, 255, 0.08)',
  row: 'rgba(255, 255, 255, 0.12)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.45)',
  inset: 'rgba(0, 0, 0, 0.28)',
  scrim: 'rgba(2, 6, 23, 0.72)',
  bar: 'rgba(10, 22, 40, 0.88)',
  accent: '#14B8A6',
  accentLight: '#2DD4BF',
  notice: '#FB923C',
  danger: '#EF4444',
  white: '#FFFFFF',
  onAccent: '#0A1628',
  fade: ['#0F172A', '#060C1C', '#02040A'],
  hero: ['#1B2C63', '#0C1430'],
} as const;

/** Text, fill and border for each meaning. Every text colour keeps 4.5:1 on a card and on its own fill. */
export const tones = {
  plain: { text: colors.white, fill: colors.card, border: colors.hairline },
  muted: { text: '#A8B5C8', fill: colors.card, border: colors.hairline },
  accent: { text: colors.accentLight, fill: 'rgba(20, 184, 166, 0.15)', border: 'rgba(20, 184, 166, 0.3)' },
  notice: { text: '#FDA860', fill: 'rgba(251, 146, 60, 0.15)', border: 'rgba(251, 146, 60, 0.3)' },
  danger: { text: '#FCA5A5', fill: 'rgba(239, 68, 68, 0.15)', border: 'rgba(239, 68, 68, 0.35)' },
  inverse: { text: colors.onAccent, fill: colors.accent, border: colors.accent },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { sm: 12, md: 16, lg: 20, xl: 24, hero: 28, pill: 999 } as const;
/** The least size of anything that can be tapped. */
export const TOUCH = 48;
/** Wider windows centre the app at this width. */
export const MAX_WIDTH = 560;
export const GLOW = '0 6px 22px rgba(20, 184, 166, 0.35)';

export const fonts = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

function face(weight: keyof typeof fonts, size: number, lineHeight: number, letterSpacing = 0): TextStyle {
  // A phone scales text by itself. A browser scales only rem, and needs a face for while ours loads.
  const sized =
    Platform.OS === 'web'
      ? {
          fontFamily: `${fonts[weight]}, sans-serif`,
          fontSize: `${size / 16}rem`,
          lineHeight: `${lineHeight / 16}rem`,
        }
      : { fontFamily: fonts[weight], fontSize: size, lineHeight };
  return { ...(sized as TextStyle), letterSpacing, fontVariant: ['tabular-nums'] };
}

export const type = {
  hero: face('bold', 32, 38, -0.6),
  title: face('bold', 28, 34, -0.5),
  section: face('bold', 20, 26, -0.2),
  button: face('bold', 17, 22),
  row: face('semibold', 16, 22),
  body: face('regular', 16, 22),
  caption: face('regular', 14, 19),
  tag: face('semibold', 13, 18),
  label: { ...face('bold', 12, 16, 1), textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
export type TypeRole = keyof typeof type;
