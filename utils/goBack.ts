import { router } from 'expo-router';

/** Goes to Home when the screen was opened directly, as after a reload or a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
