import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import {
  FORMAT,
  FORMAT_HEADER,
  ROUTES,
  type EarlierQuery,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@/core/sync/protocol';

import { accountCalls, type AccountCalls } from './account';
import { CallFailure, readFailure, TimedOut } from './failure';

const DEADLINE_MS = 20_000;

/** Every call rejects with a `CallFailure`. */
export interface Api extends AccountCalls {
  /** How long a call may take, from its start to the last byte of its reply. */
  readonly deadlineMs: number;
  push(request: PushRequest): Promise<PushReply>;
  pull(query: PullQuery): Promise<PullReply>;
  earlier(query: EarlierQuery): Promise<PullReply>;
  /** Undefined unless the server's is newer. */
  catalogue(version: number): Promise<unknown>;
  /** The server's clock, to the second. */
  serverTime(): Promise<number>;
}

export function createApi(
  { timeout: deadlineMs = DEADLINE_MS, signal, ...config }: AxiosRequestConfig,
  token?: string,
): Api {
  const headers = token ? { Authorization: `Bearer ${token}`, [FORMAT_HEADER]: FORMAT } : {};

  // On some platforms axios's own timeout counts only silence, so a reply that trickles would never end.
  async function sendInTime(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const cut = new AbortController();
    const abort = (): void => cut.abort();
    const timer = setTimeout(abort, deadlineMs);
    if (signal?.aborted) abort();
    signal?.addEventListener?.('abort', abort);
    try {
      // Making the client here keeps axios from being evaluated before the first call.
      return await create({ headers, ...config }).request({ ...request, signal: cut.signal });
    } catch (error) {
      throw cut.signal.aborted ? new TimedOut() : readFailure(error as Parameters<typeof readFailure>[0]);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener?.('abort', abort);
    }
  }

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    if (!config.baseURL) {
      throw new CallFailure(
        'unreachable',
        'This build has no server address. Set EXPO_PUBLIC_API_URL and build again.',
      );
    }
    const response = await sendInTime(request);
    // A Wi-Fi sign-in page answers 200 to anything, which must not pass for "saved" or "deleted".
    if (response.status !== 204 && typeof response.data !== 'object') throw new CallFailure();
    return response;
  }
  const call = async <Reply>(request: AxiosRequestConfig): Promise<Reply> =>
    (await send(request)).data || undefined;

  return {
    deadlineMs,
    ...accountCalls(call),
    push: (data) => call({ method: 'POST', url: ROUTES.push, data }),
    pull: (params) => call({ url: ROUTES.pull, params }),
    earlier: (params) => call({ url: ROUTES.earlier, params }),
    catalogue: (version) => call({ url: ROUTES.catalogue, params: { version } }),
    serverTime: async () => Date.parse((await send({ url: ROUTES.health })).headers.date),
  };
}
