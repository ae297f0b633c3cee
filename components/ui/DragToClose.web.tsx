import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DragToCloseProps } from './DragToClose';

/** In a browser a downward drag refreshes the page, so the panel stays put. */
export function DragToClose({ handle, style, children }: DragToCloseProps): ReactElement {
  return (
    <View style={style}>
      {handle}
      {children}
    </View>
  );
}
