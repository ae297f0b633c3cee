import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { PremiumStatus } from '@/core/premium/status';

interface StoreAnswerProps {
  /** The last purchase or restore. */
  readonly call: {
    readonly isError: boolean;
    readonly data?: PremiumStatus;
    readonly variables?: string | null;
  };
}

export const STORE_RETRY = 'The store did not answer. Check your connection and try again.';

function answerText({ isError, data, variables: productId }: StoreAnswerProps['call']): string | null {
  if (isError) return STORE_RETRY;
  if (!data) return null;
  if (productId) return data.unlocked ? null : 'This account has already had its free trial.';
  return data.unlocked ? 'Premium is restored.' : 'This account has no active subscription to restore.';
}

export function StoreAnswer({ call }: StoreAnswerProps): ReactElement | null {
  const text = answerText(call);
  if (!text) return null;
  return <Notice announced tone={call.isError ? 'notice' : 'accent'} text={text} />;
}
