import type { Ink } from '@/core/figure/solids';

/** The body is pale, worked muscles are the app's teal, weights are blue and bands are its orange. */
export const INKS: Readonly<Record<Ink, string>> = {
  limb: '#F1F5FA',
  leg: '#CCD7E6',
  edge: 'rgba(10, 22, 40, 0.6)',
  trunk: '#B2C0D4',
  farLimb: '#74859F',
  hair: '#66778F',
  muscle: '#14B8A6',
  farMuscle: '#0F857A',
  weight: '#3B6FD8',
  weightFace: '#6B9BF7',
  steel: '#9FB6DC',
  frame: '#364866',
  pad: '#46619B',
  band: '#FB923C',
  wood: '#80695A',
  cushion: '#A08877',
  wall: '#2C3B54',
  cloth: '#D9B56C',
  floor: 'rgba(255, 255, 255, 0.07)',
};
