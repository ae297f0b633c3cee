import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { colors, radius } from '@/constants/theme';
import { rowKey, type RowAddress } from '@/core/session/openSession';
import { useSessionState } from '@/hooks/session';

interface TickBoxProps {
  readonly at: RowAddress;
  readonly name: string;
  readonly done: boolean;
  readonly onToggle: () => Promise<void>;
}

/** It shows a set as soon as that is on disk, a frame ahead of the rest of the screen. */
export function TickBox({ at, name, done, onToggle }: TickBoxProps): ReactElement {
  const checked =
    useSessionState(({ ticked }) => ticked !== undefined && rowKey(ticked) === rowKey(at)) || done;
  return (
    <Tap
      saves
      role="checkbox"
      aria-label={`${name} done`}
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.box, checked && styles.checked]}
    >
      {checked && <Icon name="check" size={24} tone="inverse" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
