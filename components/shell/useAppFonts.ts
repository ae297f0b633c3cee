import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { fonts } from '@/constants/theme';

/** True once text can be drawn. */
export const useAppFonts = create<boolean>(() => false);

// Loading starts with this module, ahead of the first render. If a face fails to load, the system's is used.
void loadAsync({
  [fonts.regular]: Figtree_400Regular,
  [fonts.semibold]: Figtree_600SemiBold,
  [fonts.bold]: Figtree_700Bold,
  ...Feather.font,
})
  .catch(() => undefined)
  .then(() => useAppFonts.setState(true));
