import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { notifications } from '@/services/device/notifications';
import type { AlertPermission } from '@/types/notifications';

import { watchClock } from './today';

/** Read each time the screen comes into view, and after a visit to the system's settings. */
export function useAlertPermission(): AlertPermission | undefined {
  const [permission, setPermission] = useState<AlertPermission>();
  useFocusEffect(
    useCallback(() => {
      const check = (): void => void notifications.permission().then(setPermission);
      check();
      return watchClock(check);
    }, []),
  );
  return permission;
}
