import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useGoOn } from '@/hooks/stage';

export default function UnknownAddress(): ReactElement {
  const goOn = useGoOn();
  return (
    <Screen footer={<Button label="Open the app" onPress={goOn} />}>
      <Banner icon="compass" title="There is no page here" text="The address may be old or mistyped." />
    </Screen>
  );
}
