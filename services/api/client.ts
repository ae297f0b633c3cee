import { create, type AxiosRequestConfig, type AxiosResponse, type CreateAxiosDefaults } from 'axios';

import {
  ROUTES,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@/core/sync/protocol';

import { accountCalls, type AccountCalls } from './account';
import { CallFailure, readFailure } from './failure';

const TIMEOUT_MS = 20_000;

/** Every call rejects with a `CallFailure`. */
export interface Api extends AccountCalls {
  push(request: PushRequest): Promise<PushReply>;
  pull(query: PullQuery): Promise<PullReply>;
  /** Undefined unless the server's is newer. */
  catalogue(version: number): Promise<unknown>;
  /** The server's clock, to the second. */
  serverTime(): Promise<number>;
}

export function createApi(config: CreateAxiosDefaults, token?: string): Api {
  const http = create({
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...config,
  });

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    if (!config.baseURL) {
      throw new CallFailure(
        'unreachable',
        'This build has no server address. Set EXPO_PUBLIC_API_URL and build again.',
      );
    }
    const response = await http.request(request).catch((error) => Promise.reject(readFailure(error)));
    // A Wi-Fi sign-in page answers 200 to anything, which must not pass for "saved" or "deleted".
    if (response.status !== 204 && typeof response.data !== 'object') throw new CallFailure();
    return response;
  }
  const call = async <Reply>(request: AxiosRequestConfig): Promise<Reply> =>
    (await send(request)).data || undefined;

  return {
    ...accountCalls(call),
    push: (data) => call({ method: 'POST', url: ROUTES.push, data }),
    pull: (params) => call({ url: ROUTES.pull, params }),
    catalogue: (version) => call({ url: ROUTES.catalogue, params: { version } }),
    serverTime: async () => Date.parse((await send({ url: ROUTES.health })).headers.date),
  };
}
