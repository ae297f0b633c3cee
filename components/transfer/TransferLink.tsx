import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

/** The way in from onboarding. */
export function TransferLink(): ReactElement {
  return (
    <Button kind="link" label="Import a history or backup" onPress={() => router.navigate('/transfer')} />
  );
}
