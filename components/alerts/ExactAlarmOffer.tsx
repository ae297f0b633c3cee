import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useAlertPermission } from '@/hooks/alertPermission';
import { useAlertSettings } from '@/hooks/alertSettings';

import { ExactAlarmNotice } from './ExactAlarmNotice';

/** From this version on, a new app has no exact alarms until the user allows them. */
const ANDROID_14 = 34;

function Offer(): ReactElement | null {
  const permission = useAlertPermission();
  const { settings, change } = useAlertSettings();
  const { mutate } = change;
  const [stage, setStage] = useState<'waiting' | 'shown' | 'answered'>('waiting');
  if (stage === 'waiting' && permission === 'granted' && settings?.exactAlarmOffered === false)
    setStage('shown');

  // Showing it is the one offer, whether or not it is answered. Settings keeps the same notice.
  useEffect(() => {
    if (stage === 'shown') mutate({ exactAlarmOffered: true });
  }, [stage, mutate]);

  return stage === 'shown' ? <ExactAlarmNotice onAnswer={() => setStage('answered')} /> : null;
}

/** Render it during a rest. It shows once on each phone that needs it, and nothing anywhere else. */
export function ExactAlarmOffer(): ReactElement | null {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14 ? <Offer /> : null;
}
