import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

import { fonts } from '@/constants/theme';

/** True once text can be drawn. If a face fails to load, the system's is used. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: Figtree_400Regular,
    [fonts.semibold]: Figtree_600SemiBold,
    [fonts.bold]: Figtree_700Bold,
    ...Feather.font,
  });
  return loaded || error !== null;
}
