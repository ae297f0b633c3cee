import { isIP, isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod/mini';

function address(protocol: RegExp, example: string): z.ZodMiniOptional<z.ZodMiniURL> {
  return z.optional(z.url({ protocol, error: `must be an address like ${example}` }));
}

function isAddressList(text: string): boolean {
  return text.split(',').every((range) => isIP(range.trim().replace(/\/\d+$/, '')));
}

const PORT_RULE = 'must be a whole number from 0 to 65535';
const environmentSchema = z.object({
  PORT: z._default(
    z.string().check(z.refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, PORT_RULE)),
    '8080',
  ),
  HOST: z._default(z.string(), '127.0.0.1'),
  DATA_DIR: z._default(z.string(), 'data'),
  WEB_DIR: z._default(z.string(), 'dist/web'),
  DATABASE_URL: z.optional(
    z
      .string()
      .check(z.regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/name')),
  ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.optional(z.string().check(z.regex(/^.+@.+$/, 'must be an e-mail address'))),
  PUBLIC_URL: address(/^https?$/, 'https://train.example.com'),
  ACCOUNT_LIMIT_MB: z.optional(
    z.string().check(z.regex(/^[1-9]\d{0,6}$/, 'must be a whole number of megabytes')),
  ),
  SIGN_UP: z._default(z.enum(['open', 'closed'], 'must be open or closed'), 'open'),
  TRUST_PROXY: z.optional(
    z.string().check(z.refine(isAddressList, "must list your proxies' IP addresses, like 127.0.0.1")),
  ),
});

export interface Settings {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly webDir: string;
  readonly databaseUrl?: string;
  readonly smtp?: { readonly url: string; readonly from: string };
  readonly publicUrl?: string;
  readonly trustProxy?: string;
  readonly accountLimitBytes?: number;
  readonly signUpClosed: boolean;
  /** Only this machine's users can reach the server. */
  readonly isLocal: boolean;
}

function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}

/** Throws an error that names the setting at fault, never its value. An empty setting counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${path.join('')} ${message}.`).join('\n'),
    );
  }
  const env = parsed.data;
  const site = env.PUBLIC_URL ? new URL(env.PUBLIC_URL) : undefined;
  if (site && site.pathname !== '/')
    throw new Error('PUBLIC_URL must not have a path: the app is served at /.');
  const isLocal = isLoopback(env.HOST) && !env.TRUST_PROXY && (!site || isLoopback(site.hostname));
  if (env.SMTP_URL && !site && !isLocal) {
    throw new Error('Set PUBLIC_URL to the address that users open, so that e-mailed links lead there.');
  }
  const from = env.MAIL_FROM ?? `no-reply@${site?.hostname ?? 'localhost'}`;
  return {
    port: Number(env.PORT),
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    webDir: resolve(env.WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    smtp: env.SMTP_URL ? { url: env.SMTP_URL, from } : undefined,
    publicUrl: site?.origin,
    trustProxy: env.TRUST_PROXY,
    accountLimitBytes: env.ACCOUNT_LIMIT_MB ? Number(env.ACCOUNT_LIMIT_MB) * 1e6 : undefined,
    signUpClosed: env.SIGN_UP === 'closed',
    isLocal,
  };
}
