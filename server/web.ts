import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ROUTES } from '@/core/sync/protocol';

import { Refusal } from './refusal';

const HASHED_NAME = /[.-][\da-f]{32}(@\d+x)?\.[\w.]+$/;
const NOT_SCREENS = new Set([
  ...Object.values(ROUTES).map((route) => route.split('/')[1]),
  '_expo',
  'assets',
]);

function isScreen(url: string): boolean {
  const [path = ''] = url.split('?');
  return !NOT_SCREENS.has(path.split('/')[1]) && !/\.\w+$/.test(path);
}

/** Serves the exported web build, with its one page for every screen's address. */
export async function webRoutes(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // Upgrading would break plain http on a local network.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (response, file) => {
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!['GET', 'HEAD'].includes(request.method) || !isScreen(request.url)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
