import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';

interface ExactAlarmNoticeProps {
  /** Given where the notice can be put away. Either button calls it. */
  readonly onAnswer?: () => void;
}

/** Leads to Android's "Alarms & reminders". The app cannot read that setting, so it cannot say whether it is on. */
export function ExactAlarmNotice({ onAnswer }: ExactAlarmNoticeProps): ReactElement {
  function openSetting(): void {
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());
    onAnswer?.();
  }

  return (
    <Notice
      tone="muted"
      icon="bell"
      title="Rest alerts on time"
      text='With the screen off, the alert can be a minute late unless "Alarms & reminders" is allowed for this app.'
    >
      <ButtonRow>
        {onAnswer && <Button small kind="link" label="No thanks" onPress={onAnswer} />}
        <Button small kind="quiet" label="Open alarm setting" onPress={openSetting} />
      </ButtonRow>
    </Notice>
  );
}
