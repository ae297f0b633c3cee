import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { colors } from '@/constants/theme';

export function OtherTabNotice(): ReactElement {
  return (
    <Dialog
      icon="copy"
      title="The app is open in another tab"
      text="Close that tab and this one carries on by itself."
      onClose={() => undefined}
    >
      <ActivityIndicator aria-label="Waiting" color={colors.accent} />
    </Dialog>
  );
}
