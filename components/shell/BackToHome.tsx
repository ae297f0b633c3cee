import { router } from 'expo-router';
import { useEffect } from 'react';

/** Closes a screen that has nothing left to show. */
export function BackToHome(): null {
  useEffect(() => router.dismissTo('/'), []);
  return null;
}
