import type { ComponentProps, ReactElement } from 'react';

import { StoreAnswer } from '@/components/premium/StoreAnswer';
import { statusWords } from '@/components/premium/wording';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { canSubscribe, TRIAL_DAYS, type PremiumStatus } from '@/core/premium/status';

interface PremiumSectionProps {
  readonly status: PremiumStatus;
  readonly restore: ComponentProps<typeof StoreAnswer>['call'] & { readonly isPending: boolean };
  readonly onSubscribe: () => void;
  readonly onRestore: () => void;
}

export function PremiumSection({
  status,
  restore,
  onSubscribe,
  onRestore,
}: PremiumSectionProps): ReactElement {
  const { title, text } = statusWords(status);
  return (
    <Section title="Premium">
      <RowGroup>
        <Row
          icon={status.unlocked ? 'unlock' : 'lock'}
          tone={status.unlocked ? 'accent' : 'muted'}
          label={title}
          helper={text}
        />
        {canSubscribe(status) && (
          <Row
            icon="star"
            label="Subscribe"
            helper={status.phase === 'new' ? `Starts with a ${TRIAL_DAYS}-day free trial` : undefined}
            onPress={onSubscribe}
          />
        )}
        <Row
          icon="refresh-cw"
          label="Restore purchases"
          helper={restore.isPending ? 'Asking the store…' : 'After a new phone'}
          onPress={() => !restore.isPending && onRestore()}
        />
      </RowGroup>
      <StoreAnswer call={restore} />
    </Section>
  );
}
