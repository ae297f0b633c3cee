import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Picture } from '@/core/figure/picture';

import { INKS } from './inks';

/** Fills its parent. Whatever holds it carries the accessible name. */
export const Drawing = memo(function Drawing({ picture }: { readonly picture: Picture }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={picture.viewBox} aria-hidden>
      {picture.layers.map(({ ink, path }, index) => (
        <Path key={index} d={path} fill={INKS[ink]} />
      ))}
    </Svg>
  );
});
