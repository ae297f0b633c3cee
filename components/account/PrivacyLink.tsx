import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { privacyAddress } from '@/hooks/account';

/** A build with no server has no page to open. */
export function PrivacyLink(): ReactElement | null {
  const address = privacyAddress();
  if (!address) return null;
  return <Button kind="link" label="Privacy and terms" onPress={() => void Linking.openURL(address)} />;
}
