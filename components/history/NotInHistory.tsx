import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

export function NotInHistory(): ReactElement {
  return (
    <>
      <Banner
        icon="list"
        title="This session is not in History"
        text="It was deleted or reopened."
        level={2}
      />
      <Button kind="quiet" label="Go to History" onPress={() => router.dismissTo('/history')} />
    </>
  );
}
