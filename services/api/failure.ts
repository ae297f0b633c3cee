import type { AxiosError } from 'axios';

import type { ErrorCode, ErrorReply } from '@/core/sync/protocol';

/** A call that did not succeed. Its message is fit to show. */
export class CallFailure extends Error {
  readonly reason: ErrorCode | 'unreachable';

  constructor(
    reason: CallFailure['reason'] = 'unreachable',
    message = 'The server could not be reached. Check your connection and try again.',
  ) {
    super(message);
    this.reason = reason;
  }
}

/** The server could be there, but the whole reply did not arrive in time. */
export class TimedOut extends CallFailure {}

export function failedWith(error: unknown, reason: CallFailure['reason']): boolean {
  return error instanceof CallFailure && error.reason === reason;
}

/** An answer that is not in the server's words came from a proxy or a Wi-Fi sign-in page. */
export function readFailure({ response, config }: AxiosError<Partial<ErrorReply> | null>): CallFailure {
  if (response?.status === 401 && config?.headers.Authorization) {
    return new CallFailure('signed_out', 'You were signed out. Sign in again to go on.');
  }
  const { error, message } = response?.data ?? {};
  return error && typeof message === 'string' ? new CallFailure(error, message) : new CallFailure();
}
