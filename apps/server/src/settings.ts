import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const PROXY_COUNTS: Record<string, number> = { true: 1, on: 1, false: 0, off: 0 };
const proxyCount = (setting: string) => (/^\d+$/.test(setting) ? Number(setting) : PROXY_COUNTS[setting]);
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxyList = (setting: string) =>
  setting.split(',').every((entry) => proxyAddress.safeParse(entry.trim()).success && !/\/0\s*$/.test(entry));

const onOrOff = z.enum(['on', 'off']).default('on');

/** Each description completes "Set NAME to …", in the help and when the setting is wrong. */
const environmentSchema = z.object({
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(3000)
    .describe('a port from 0 to 65535 (default 3000)'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on (default 127.0.0.1)'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/')
    .optional()
    .describe('the base of links, with no path, such as https://quotes.example.com'),
  DATA_DIR: z.string().default('data').describe("the SQLite database's folder (default ./data)"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe('a postgres:// address, or nothing for SQLite'),
  TRUST_PROXY: z
    .string()
    .refine((setting) => Number.isInteger(proxyCount(setting)) || isProxyList(setting))
    .optional()
    .describe('the number of proxies in front, or their addresses, or 0 for none'),
  RATE_LIMIT: onOrOff.describe('on, or off for load tests'),
  SIGNUPS: onOrOff.describe('on, or off to take no new accounts'),
});
type Name = keyof typeof environmentSchema.shape;

/** "true" trusts the one proxy in front. Trusting every hop would let a visitor name any address as their own. */
function trustedProxies(setting: string) {
  const count = proxyCount(setting);
  return count === undefined ? setting : count > 0 && ((_address: string, hop: number) => hop < count);
}

export const describeSettings = () =>
  Object.entries(environmentSchema.shape)
    .map(([name, { description }]) => `  ${name.padEnd(14)}${description}`)
    .join('\n');

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data, error } = environmentSchema.safeParse(given);
  if (!data) {
    const name = error.issues[0]?.path[0] as Name;
    throw new OperatorError(`Set ${name} to ${environmentSchema.shape[name].description}.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: trustedProxies(data.TRUST_PROXY ?? '0'),
    isProxyKnown: data.TRUST_PROXY !== undefined,
    rateLimit: data.RATE_LIMIT === 'on',
    signups: data.SIGNUPS === 'on',
  };
}

export type Settings = ReturnType<typeof readSettings>;
