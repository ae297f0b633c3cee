import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { FIRST_SCREEN, useStage } from '@/hooks/stage';

export default function UnknownAddress(): ReactElement {
  const stage = useStage();
  return (
    <Screen footer={<Button label="Open the app" onPress={() => router.replace(FIRST_SCREEN[stage])} />}>
      <Banner icon="compass" title="There is no page here" text="The address may be old or mistyped." />
    </Screen>
  );
}
