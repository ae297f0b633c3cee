import { setImmediate as settle } from 'node:timers/promises';
import axios, { AxiosError } from 'axios';

import type { StandIn } from '../standIn';
import type { Chance } from './chance';

/** Holds each request of the real HTTP client until the run decides its fate. */
export function unreliableNetwork(server: StandIn, chance: Chance, count: (event: string) => void) {
  const requests: { config; resolve; reject }[] = [];
  /** Answers on their way back. */
  const replies: (() => void)[] = [];
  /** Requests that reach the server again, or long after their sender gave up. */
  const stragglers: object[] = [];

  const take = <T>(list: T[]) => list.splice(chance.below(list.length), 1)[0];
  const serve = (config) =>
    server.app.inject({
      method: config.method,
      url: axios.getUri(config),
      headers: config.headers.toJSON(),
      payload: config.data,
    });

  async function carry({ config, resolve, reject }, faulty: boolean) {
    const timeOut = () => reject(new AxiosError('timeout', 'ETIMEDOUT', config));
    const fault =
      faulty && chance.percent(30) && chance.pick(['lost request', 'lost reply', 'late request', 'repeat']);
    if (fault) count(fault);
    if (fault === 'late request' || fault === 'repeat') stragglers.push(config);
    if (fault === 'lost request' || fault === 'late request') return timeOut();

    const { statusCode: status, body } = await serve(config);
    if (fault === 'lost reply') return timeOut();
    if (status === 410) count('reset');
    if (body.includes('"stale"')) count('conflict');
    const response = { status, data: body, headers: {}, config };
    replies.push(() =>
      status < 300 ? resolve(response) : reject(new AxiosError('refused', '', config, {}, response)),
    );
  }

  async function step(faulty: boolean) {
    if (stragglers.length && chance.percent(faulty ? 6 : 50)) await serve(take(stragglers));
    else if (replies.length && (!requests.length || chance.percent(50))) take(replies)();
    else if (requests.length) await carry(take(requests), faulty);
    await settle();
  }

  return {
    adapter: (config) => new Promise<any>((resolve, reject) => requests.push({ config, resolve, reject })),
    step: () => step(true),
    /** Delivers all that is under way, with no more faults. */
    async drain() {
      await settle();
      while (requests.length + replies.length + stragglers.length > 0) await step(false);
    },
  };
}
