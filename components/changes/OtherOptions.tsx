import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { space } from '@/constants/theme';
import { offersFor, type Change } from '@/core/adapt/changes';
import { describeOffer } from '@/core/adapt/wording';
import type { Option, Outing } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';

/** These answer a question that the row asks, so they are in view. */
const ASKED_FOR: readonly Option[] = ['lifted', 'deload', 'leap'];

interface OtherOptionsProps {
  readonly training: TrainingState;
  readonly change: Change;
  readonly session: readonly Outing[];
  readonly onTake: (option: Option) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** The other ways in which a lift could change, out of the way until they are wanted. */
export function OtherOptions({
  training,
  change,
  session,
  onTake,
  style,
}: OtherOptionsProps): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  const offers = offersFor(training, change, session);
  if (offers.length === 0) return null;
  const { name } = training.catalogue.get(change.outing.exerciseId);
  const shown = offers.filter(({ option }) => isOpen || ASKED_FOR.includes(option));
  return (
    <View style={[styles.options, style]}>
      {shown.map((offer) => {
        const label = describeOffer(offer, change, training);
        return (
          <Button
            key={offer.option}
            small
            kind="quiet"
            label={label}
            name={`${name}: ${label}`}
            onPress={() => {
              setOpen(false);
              onTake(offer.option);
            }}
          />
        );
      })}
      {shown.length < offers.length && (
        <Tap aria-label={`${name}: Other options`} onPress={() => setOpen(true)} style={styles.more}>
          <AppText as="tag" tone="accent">
            Other options
          </AppText>
          <Icon name="chevron-down" size={16} tone="accent" />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    marginVertical: -space.md,
  },
});
