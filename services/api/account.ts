import type { AxiosRequestConfig } from 'axios';

import type { Credentials } from '@/core/account/credentials';
import { ACCOUNT_ROUTES, type LinkRequestReply, type SignInReply } from '@/core/account/protocol';

export interface AccountCalls {
  register(credentials: Credentials): Promise<SignInReply>;
  login(credentials: Credentials): Promise<SignInReply>;
  requestLink(email: string): Promise<LinkRequestReply>;
  redeemLink(token: string): Promise<SignInReply>;
  setPassword(password: string): Promise<void>;
  logout(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function accountCalls(call: <Reply>(request: AxiosRequestConfig) => Promise<Reply>): AccountCalls {
  const post = <Reply>(url: string, data: object): Promise<Reply> => call({ method: 'POST', url, data });
  return {
    register: (credentials) => post(ACCOUNT_ROUTES.register, credentials),
    login: (credentials) => post(ACCOUNT_ROUTES.login, credentials),
    requestLink: (email) => post(ACCOUNT_ROUTES.requestLink, { email }),
    redeemLink: (linkToken) => post(ACCOUNT_ROUTES.redeemLink, { token: linkToken }),
    setPassword: (password) => post(ACCOUNT_ROUTES.setPassword, { password }),
    logout: () => post(ACCOUNT_ROUTES.logout, {}),
    deleteAccount: () => call({ method: 'DELETE', url: ACCOUNT_ROUTES.account }),
  };
}
