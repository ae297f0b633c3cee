import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TRIAL_DAYS, type PremiumStatus } from '@/core/premium/status';

import { FEATURES } from './wording';

interface LockCardProps {
  readonly feature: keyof typeof FEATURES;
  readonly status: PremiumStatus;
  readonly onOpen: () => void;
}

export function LockCard({ feature, status, onOpen }: LockCardProps): ReactElement {
  const { title, text } = FEATURES[feature];
  const offer = status.phase === 'new' ? `Try free for ${TRIAL_DAYS} days` : 'See Premium';
  return (
    <Notice tone="plain" icon="lock" title={title} text={`${text} Part of Premium.`}>
      <Button small kind="tinted" label={offer} name={`${offer}: ${title}`} onPress={onOpen} />
    </Notice>
  );
}
