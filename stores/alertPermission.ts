import { useEffect, useState } from 'react';

import { notifications } from '@/services/device/notifications';
import type { AlertPermission } from '@/types/notifications';

import { watchClock } from './today';

/** Follows a change made in the system's settings while the app was away. */
export function useAlertPermission(): AlertPermission | undefined {
  const [permission, setPermission] = useState<AlertPermission>();
  useEffect(() => {
    const check = (): void => void notifications.permission().then(setPermission);
    check();
    return watchClock(check);
  }, []);
  return permission;
}
