import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { RATING_LOOK } from '@/constants/ratings';
import { colors, radius, space, tones } from '@/constants/theme';
import { RATINGS, type Rating } from '@/core/model/vocabulary';
import { useCramped } from '@/utils/cramped';
import { feelChoice } from '@/utils/haptics';

interface RatingTilesProps {
  readonly chosen: Rating | undefined;
  readonly onChoose: (rating: Rating) => Promise<void>;
}

export function RatingTiles({ chosen, onChoose }: RatingTilesProps): ReactElement {
  const cramped = useCramped();
  return (
    <ButtonRow>
      {RATINGS.map((rating) => {
        const { label, icon, tone } = RATING_LOOK[rating];
        const on = rating === chosen;
        return (
          <Tap
            key={rating}
            saves
            onPress={() => {
              feelChoice();
              return onChoose(rating);
            }}
            style={[
              styles.tile,
              cramped && styles.low,
              on && { backgroundColor: tones[tone].fill, borderColor: tones[tone].text },
            ]}
          >
            <Icon name={on ? 'check' : icon} size={26} tone={tone} />
            <AppText as="row" tone={on ? tone : 'plain'} center>
              {label}
            </AppText>
          </Tap>
        );
      })}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.gutter,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  low: { flexDirection: 'row', justifyContent: 'center', paddingVertical: space.sm },
});
