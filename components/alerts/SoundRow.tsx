import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { useAlertSettings } from '@/hooks/alertSettings';

/** The switch for the chime at the end of a rest or a hold. */
export function SoundRow(): ReactElement {
  const { settings, change } = useAlertSettings();
  const sound = settings?.sound ?? true;
  return (
    <>
      <Row
        icon="volume-2"
        label="Timer sound"
        helper="A chime when time is up"
        checked={sound}
        onPress={() => change.mutate({ sound: !sound })}
      />
      <SaveFailure error={change.error} />
    </>
  );
}
