import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { LINK_LIFETIME_MINUTES, type LinkRequestReply } from '@/core/account/protocol';

interface LinkSentProps extends LinkRequestReply {
  readonly email: string;
}

export function LinkSent({ email, delivery }: LinkSentProps): ReactElement {
  const lifetime = `It works once, for ${LINK_LIFETIME_MINUTES} minutes.`;
  return delivery === 'email' ? (
    <Notice
      icon="mail"
      title="Check your e-mail"
      text={`A sign-in link is on its way to ${email}. ${lifetime}`}
    />
  ) : (
    <Notice
      icon="terminal"
      title="Look in the server’s terminal"
      text={`This server sends no e-mail, so it printed the link for ${email} there. ${lifetime}`}
    />
  );
}
