import type { AxiosRequestConfig } from 'axios';

import type { Credentials } from '@/core/account/credentials';
import {
  ACCOUNT_ROUTES,
  type LinkRequestReply,
  type LinkUse,
  type PasswordChange,
  type SignInReply,
} from '@/core/account/protocol';

export interface AccountCalls {
  register(credentials: Credentials): Promise<SignInReply>;
  login(credentials: Credentials): Promise<SignInReply>;
  requestLink(email: string): Promise<LinkRequestReply>;
  redeemLink(use: LinkUse): Promise<SignInReply>;
  setPassword(change: PasswordChange): Promise<void>;
  wasDeleted(accountId: string): Promise<boolean>;
  logout(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function accountCalls(call: <Reply>(request: AxiosRequestConfig) => Promise<Reply>): AccountCalls {
  const post = <Reply>(url: string, data: object): Promise<Reply> => call({ method: 'POST', url, data });
  return {
    register: (credentials) => post(ACCOUNT_ROUTES.register, credentials),
    login: (credentials) => post(ACCOUNT_ROUTES.login, credentials),
    requestLink: (email) => post(ACCOUNT_ROUTES.requestLink, { email }),
    redeemLink: (use) => post(ACCOUNT_ROUTES.redeemLink, use),
    setPassword: (change) => post(ACCOUNT_ROUTES.setPassword, change),
    wasDeleted: async (accountId) =>
      (await post<{ deleted: boolean }>(ACCOUNT_ROUTES.wasDeleted, { accountId })).deleted,
    logout: () => post(ACCOUNT_ROUTES.logout, {}),
    deleteAccount: () => call({ method: 'DELETE', url: ACCOUNT_ROUTES.account }),
  };
}
