import Feather from '@expo/vector-icons/Feather';
import { memo, type ComponentProps, type ReactElement } from 'react';

import { tones, type Tone } from '@/constants/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

/** Decoration only: whatever holds it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'plain' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={tones[tone].text} aria-hidden />;
});
