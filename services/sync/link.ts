import { FORMAT, MAX_PAGE_BYTES, type SyncReply } from '@/core/sync/protocol';

import type { Api } from '../api/client';
import { CallFailure, TimedOut } from '../api/failure';

const MIN_BYTES = 4 * 1024;

/** The way to the server, with what has been learnt of its speed and its clock. */
export interface Link {
  /** Makes a sync call and learns from it. */
  call<Reply extends SyncReply>(send: (api: Api) => Promise<Reply>): Promise<Reply>;
  /** How large a page or a batch can be and still arrive in time. */
  bytes(): number;
  /** The server's clock is at least this, whatever is done to the phone's. Undefined until it has answered. */
  serverNow(): number | undefined;
}

export function linkTo(api: Api): Link {
  let bytes = MAX_PAGE_BYTES;
  let serverOffset: number | undefined;
  return {
    bytes: () => bytes,
    serverNow: () => (serverOffset === undefined ? undefined : Math.floor(serverOffset + performance.now())),
    async call(send) {
      const startedAt = performance.now();
      const reply = await send(api).catch((error) => {
        if (error instanceof TimedOut) bytes = Math.max(bytes / 8, MIN_BYTES);
        throw error;
      });
      if (!(reply?.format >= FORMAT)) {
        throw new CallFailure(
          'update_required',
          'The server needs an update. Your training is safe on this phone.',
        );
      }
      serverOffset = reply.now - performance.now();
      // Only a call that carried something shows that more would fit.
      const quick = performance.now() - startedAt < api.deadlineMs / 4;
      if (quick && wasFull(reply)) bytes = Math.min(bytes * 2, MAX_PAGE_BYTES);
      return reply;
    },
  };
}

function wasFull(reply: SyncReply & { hasMore?: boolean; results?: readonly unknown[] }): boolean {
  return reply.hasMore ?? Boolean(reply.results?.length);
}
