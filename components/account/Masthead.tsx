import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, GLOW, radius, space, tones } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

interface MastheadProps {
  readonly title: string;
  readonly text: string;
}

/** The logo in its halo, over a centred title and line. */
export function Masthead({ title, text }: MastheadProps): ReactElement {
  const cramped = useCramped();
  return (
    <View style={styles.masthead}>
      <View aria-hidden style={styles.halo}>
        <View style={styles.tile}>
          <Image source={require('@/assets/splash.png')} style={styles.logo} />
        </View>
      </View>
      <AppText as={cramped ? 'section' : 'title'} heading={1} center>
        {title}
      </AppText>
      <AppText tone="muted" center>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.sm, paddingTop: space.xxl, paddingBottom: space.sm },
  halo: { padding: 10, marginBottom: space.md, borderRadius: 38, backgroundColor: tones.accent.fill },
  tile: {
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: tones.accent.border,
    backgroundColor: colors.page,
    boxShadow: GLOW,
  },
  logo: { width: 86, height: 86 },
});
