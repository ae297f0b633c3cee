import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { ExactAlarmNotice } from '@/components/alerts/ExactAlarmNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { AlertPermission } from '@/types/notifications';

const ANDROID_12 = 31;

interface AlertHintProps {
  readonly permission: AlertPermission | undefined;
}

/** What stands between the rest timer and an alert in the background, if anything may. */
export function AlertHint({ permission }: AlertHintProps): ReactElement | null {
  if (permission === 'unavailable') {
    return (
      <Notice
        tone="muted"
        icon="bell-off"
        title="Keep the app on screen during a rest"
        text="This browser has no notifications and may not vibrate. Leave the timer sound on to hear when a rest ends."
      />
    );
  }
  if (permission === 'denied') {
    const where = Platform.OS === 'web' ? "this site's settings in your browser" : "your phone's settings";
    return (
      <Notice
        tone="notice"
        icon="bell-off"
        title="Notifications are off"
        text={`The rest timer alerts you only while the app is open. For an alert in the background, allow notifications in ${where}.`}
      >
        {Platform.OS !== 'web' && (
          <Button small kind="quiet" label="Open settings" onPress={() => void Linking.openSettings()} />
        )}
      </Notice>
    );
  }
  const mayBeLate = permission === 'granted' && Platform.OS === 'android' && Platform.Version >= ANDROID_12;
  return mayBeLate ? <ExactAlarmNotice /> : null;
}
