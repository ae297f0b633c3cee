import '@/components/shell/useAppFonts';
import 'expo-router/entry';

export { launch } from '@/services/account/current';
