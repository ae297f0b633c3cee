/** Requests and replies are JSON. The routes marked "Token" need the bearer token. */
export const ACCOUNT_ROUTES = {
  /** POST `Credentials` → 201 `SignInReply`. */
  register: '/auth/register',
  /** POST `Credentials` → `SignInReply`. */
  login: '/auth/login',
  /** POST `{email}` → `LinkRequestReply`. */
  requestLink: '/auth/magic-link',
  /** POST `LinkUse` → `SignInReply`. Only a success uses the link up. */
  redeemLink: '/auth/magic-link/redeem',
  /** POST `PasswordChange` → 204. Signs out the other devices. Token. */
  setPassword: '/auth/password',
  /** POST → 204. Token. */
  logout: '/auth/logout',
  /** POST `{accountId}` → `{deleted}`. It needs no token, since a deleted account has none. */
  wasDeleted: '/auth/was-deleted',
  /** DELETE → 204. Token. */
  account: '/account',
} as const;

export const PRIVACY_PAGE = '/privacy.html';
export const LINK_LIFETIME_MINUTES = 15;

/** The refusals of these routes, with their HTTP status. */
export const ACCOUNT_ERROR_STATUS = {
  link_expired: 400,
  wrong_credentials: 401,
  wrong_password: 403,
  link_required: 403,
  sign_up_closed: 403,
  email_taken: 409,
  /** The link's address has no account. Answer `create` to make one. */
  no_account: 409,
  /** The link's account was made with a password, possibly by someone else. Answer `keep`, `reset` or `clean`. */
  first_link: 409,
  mail_unavailable: 503,
} as const;

export interface SignInReply {
  readonly token: string;
  /** Follows from the address, so a device finds its records again if a restore lost the whole account. */
  readonly userId: string;
  /** Random, so it tells this account from a deleted one that had the same address. */
  readonly accountId: string;
  readonly email: string;
  readonly hasPassword: boolean;
}

export interface LinkRequestReply {
  /** `terminal`: the server has no mail service and printed the link. */
  readonly delivery: 'email' | 'terminal';
}

export const LINK_ANSWERS = ['create', 'keep', 'reset', 'clean'] as const;
export type LinkAnswer = (typeof LINK_ANSWERS)[number];

export interface LinkUse {
  /** The token from the link. */
  readonly token: string;
  readonly answer?: LinkAnswer;
  /** The account's password, which `keep` needs. */
  readonly password?: string;
  /** The bearer token of whoever is signed in on this device. If it is the account's own, nothing is asked. */
  readonly signedInWith?: string;
}

export interface PasswordChange {
  readonly password: string;
  /** May be left out for an hour after signing in with a link. */
  readonly currentPassword?: string;
}
