import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

export function NoSessions(): ReactElement {
  return (
    <Card>
      <Banner icon="list" title="No sessions yet – start your first one" level={2} />
      <Button label="Go to your next session" onPress={() => router.navigate('/')} />
    </Card>
  );
}
