import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { AlertPermission } from '@/types/notifications';

const ANDROID_12 = 31;

function openExactAlarmSetting(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());
}

interface AlertHintProps {
  readonly permission: AlertPermission | undefined;
}

/** What stands between the rest timer and an alert in the background, if anything may. */
export function AlertHint({ permission }: AlertHintProps): ReactElement | null {
  if (permission === 'denied') {
    const where = Platform.OS === 'web' ? "this site's settings in your browser" : "your phone's settings";
    return (
      <Notice
        tone="notice"
        icon="bell-off"
        title="Notifications are off"
        text={`The rest timer only vibrates while the app is open. For an alert in the background, allow notifications in ${where}.`}
      >
        {Platform.OS !== 'web' && (
          <Button small kind="quiet" label="Open settings" onPress={() => void Linking.openSettings()} />
        )}
      </Notice>
    );
  }
  if (permission !== 'granted' || Platform.OS !== 'android' || Platform.Version < ANDROID_12) return null;
  return (
    <Notice
      tone="muted"
      icon="bell"
      title="Rest alerts on time"
      text='Android may delay the alert unless "Alarms & reminders" is allowed for this app.'
    >
      <Button small kind="quiet" label="Open alarm setting" onPress={openExactAlarmSetting} />
    </Notice>
  );
}
