import type { ACCOUNT_ERROR_STATUS } from '@/core/account/protocol';

export const ACCOUNT_MESSAGES: Record<keyof typeof ACCOUNT_ERROR_STATUS, string> = {
  link_expired: 'This link has expired or was already used. Ask for a new one.',
  wrong_credentials: 'That e-mail and password do not match. Try again, or sign in with a link.',
  wrong_password: 'That is not this account’s password.',
  link_required: 'Enter your current password, or first sign in with an e-mail link.',
  sign_up_closed: 'This server takes no new accounts. Check the address, or ask whoever runs the server.',
  no_account: 'This address has no account yet.',
  first_link: 'This address already has an account, made with a password.',
  email_taken: 'That address already has an account. Sign in instead.',
  mail_unavailable: 'This server cannot send e-mail. Sign in with a password instead.',
};
