import { useWindowDimensions } from 'react-native';

import { useTextScale } from './textScale';

/** Whether large text leaves too little width for things to sit side by side. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < 280;
}
