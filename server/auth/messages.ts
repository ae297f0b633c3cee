import type { ACCOUNT_ERROR_STATUS } from '@/core/account/protocol';

export const ACCOUNT_MESSAGES: Record<keyof typeof ACCOUNT_ERROR_STATUS, string> = {
  link_expired: 'This link has expired or was already used. Ask for a new one.',
  wrong_credentials: 'That e-mail and password do not match. Try again, or sign in with a link.',
  link_required: 'To set a new password, first sign in with an e-mail link.',
  email_taken: 'That address already has an account. Sign in instead.',
  mail_unavailable: 'This server cannot send e-mail. Sign in with a password instead.',
};
