import { availableParallelism } from 'node:os';

import { z } from 'zod';

/** One comparison gains little from more workers than this, and each holds its own copy of the models. */
const MOST_WORKERS_BY_DEFAULT = 8;

function wholeNumber(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

/** How many proxies stand in front of the server, or their addresses. */
const proxies = z.union(
  [z.stringbool().transform(Number), wholeNumber(0, 9), commaList.pipe(z.array(proxyAddress))],
  'must be off, the number of proxies in front of the server, or their addresses, such as 10.0.0.0/8',
);

const origin = z
  .url({ protocol: /^https?$/, error: 'must list origins, such as https://example.com' })
  .transform((url) => new URL(url).origin);

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(8787),
    HOST: z.union([z.hostname(), z.ipv6()], 'must be an IP address or a host name').default('127.0.0.1'),
    WORKERS: wholeNumber(1, 256).default(Math.min(availableParallelism(), MOST_WORKERS_BY_DEFAULT)),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(30),
    TRUST_PROXY: proxies.default(0),
    CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('info'),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    workers: env.WORKERS,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    trustedProxies: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** The settings, or else a line for each bad one. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): {
  settings?: Settings;
  problems: string[];
} {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(trimmed));
  const problems = error?.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  return { settings: data, problems: [...new Set(problems)] };
}
