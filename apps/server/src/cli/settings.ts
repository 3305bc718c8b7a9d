import type { DestinationAddress } from '@phone-retail/core';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { parseAddress } from '../backups';
import { OperatorError } from '../host';
import { DEFAULT_DATA_DIR } from './checkout';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must start with http:// or https://',
  abort: true,
});

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const destination = z
  .string()
  .transform(parseAddress)
  .pipe(
    z.custom<DestinationAddress>(
      Boolean,
      'must list folders, or buckets as https://KEY:SECRET@endpoint/bucket',
    ),
  );

const environment = z.object({
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be a number up to 65535')
    .transform(Number)
    .default(3000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an address such as 0.0.0.0')
    .default('127.0.0.1'),
  PUBLIC_URL: webAddress
    .refine((url) => new URL(url).pathname === '/', 'must have no path after the host name')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgresql://user:password@host/name',
    })
    .optional(),
  OPEN_SIGNUP: z.stringbool({ error: 'must be 1 or 0' }).default(false),
  BACKUPS: z.stringbool({ error: 'must be 1 or 0' }).default(true),
  BACKUP_DESTINATIONS: z
    .string()
    .transform((list) => list.split(',').flatMap((entry) => entry.trim() || []))
    .pipe(z.array(destination))
    .default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
  // Addresses rather than a switch: trusting everyone would let a caller choose its own address.
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxyAddress.safeParse(entry.trim()).success),
      "must list the proxy's addresses, such as loopback or 10.0.0.0/8",
    )
    .optional(),
  ALIPAY_GATEWAY: webAddress.optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
});

export type Settings = ReturnType<typeof readSettings>;

/** An empty variable counts as unset. Errors never repeat a value, which may hold a password. */
export function readSettings(variables: NodeJS.ProcessEnv = process.env) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data: env, error } = environment.safeParse(given);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new OperatorError(problems.join(' '));
  }
  return {
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    openSignup: env.OPEN_SIGNUP,
    automaticBackups: env.BACKUPS,
    destinations: env.BACKUP_DESTINATIONS,
    logLevel: env.LOG_LEVEL,
    trustProxy: env.TRUST_PROXY,
    alipayGateway: env.ALIPAY_GATEWAY,
    tls: readTls(env.TLS_CERT_FILE, env.TLS_KEY_FILE),
  };
}

function readTls(certFile?: string, keyFile?: string) {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new OperatorError('Set both TLS_CERT_FILE and TLS_KEY_FILE.');
  try {
    const tls = { cert: readFileSync(certFile, 'utf8'), key: readFileSync(keyFile, 'utf8') };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    const reason = (error as Error).message;
    throw new OperatorError(`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM pair: ${reason}.`);
  }
}
