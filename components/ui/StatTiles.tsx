import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatTilesProps {
  readonly tiles: readonly { readonly value: string; readonly label: string; readonly icon?: IconName }[];
  /** Darker tiles, for inside a card. */
  readonly inset?: boolean;
}

export function StatTiles({ tiles, inset }: StatTilesProps): ReactElement {
  const cramped = useCramped();
  const long = tiles.some(({ value }) => value.length > 6);
  return (
    <View style={[styles.tiles, !cramped && styles.across]}>
      {tiles.map(({ value, label, icon }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, inset ? styles.inset : styles.card, cramped ? styles.line : styles.column]}
        >
          {icon && !cramped && <Icon name={icon} size={18} tone="accent" />}
          <AppText as={long || cramped ? 'row' : 'section'} center>
            {value}
          </AppText>
          <AppText as="tag" tone="muted" center>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  across: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  column: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingVertical: space.xs },
  card: {
    paddingVertical: space.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  inset: { paddingVertical: 10, backgroundColor: colors.inset },
});
