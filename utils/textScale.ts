import { useWindowDimensions } from 'react-native';

/** 1 at the system's default text size, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
