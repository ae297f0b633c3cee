import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** A loopback relay to a test's own server, which can be slowed or frozen. It counts the bytes that come back. */
export async function slowLine(target: string) {
  const url = new URL(target);
  const { hostname, port } = url;
  const line = { bytesPerSecond: Infinity, frozen: false, bytesDown: 0 };
  const sockets = new Set<Socket>();

  async function carry(from: Socket, to: Socket, onBytes = (_count: number) => {}) {
    sockets.add(from.on('error', () => undefined).setNoDelay());
    try {
      for await (const chunk of from) {
        const step = Math.min(line.bytesPerSecond / 50, chunk.length);
        for (let at = 0; at < chunk.length && !to.destroyed; at += step) {
          while (line.frozen && !to.destroyed) await sleep(10);
          const part = chunk.subarray(at, at + step);
          if (line.bytesPerSecond < Infinity) await sleep((1000 * part.length) / line.bytesPerSecond);
          onBytes(part.length);
          to.write(part);
        }
      }
      to.end();
    } catch {
      to.destroy();
    }
  }

  const relay = createServer((near) => {
    const far = connect(Number(port), hostname);
    void carry(near, far);
    void carry(far, near, (count) => (line.bytesDown += count));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return Object.assign(line, {
    url: url.href.replace(/\/$/, ''),
    close() {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  });
}
