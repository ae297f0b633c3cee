/** Requests and replies are JSON. The routes marked "Token" need the bearer token. */
export const ACCOUNT_ROUTES = {
  /** POST `Credentials` → 201 `SignInReply`. */
  register: '/auth/register',
  /** POST `Credentials` → `SignInReply`. */
  login: '/auth/login',
  /** POST `{email}` → `LinkRequestReply`. */
  requestLink: '/auth/magic-link',
  /** POST `{token}` from the link → `SignInReply`. A new address gets an account. */
  redeemLink: '/auth/magic-link/redeem',
  /** POST `{password}` → 204, soon after a link sign-in. Signs out the other devices. Token. */
  setPassword: '/auth/password',
  /** POST → 204. Token. */
  logout: '/auth/logout',
  /** DELETE → 204. Token. */
  account: '/account',
} as const;

export const LINK_LIFETIME_MINUTES = 15;

/** The refusals of these routes, with their HTTP status. */
export const ACCOUNT_ERROR_STATUS = {
  link_expired: 400,
  wrong_credentials: 401,
  link_required: 403,
  email_taken: 409,
  mail_unavailable: 503,
} as const;

export interface SignInReply {
  readonly token: string;
  /** Follows from the address, so a device finds its records again if a restore lost the whole account. */
  readonly userId: string;
  readonly email: string;
  /** False after the first link sign-in, which ends any password that was set before it. */
  readonly hasPassword: boolean;
}

export interface LinkRequestReply {
  /** `terminal`: the server has no mail service and printed the link. */
  readonly delivery: 'email' | 'terminal';
}
