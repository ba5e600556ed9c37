import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const onOrOff = z.enum(['on', 'off'], 'on or off').default('on');

const environmentSchema = z.object({
  PORT: z.coerce.number('a port number from 0 to 65535').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'an address such as https://quotes.example.com', abort: true })
    .refine(
      (url) => new URL(url).pathname === '/',
      'an address with no path, such as https://quotes.example.com',
    )
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'a postgres:// address, or unset for SQLite')
    .optional(),
  TRUST_PROXY: z.string().default('false'),
  RATE_LIMIT: onOrOff,
  SIGNUPS: onOrOff,
});

/** "true" trusts the one proxy in front. Trusting every hop would let a visitor name any address as their own. */
function trustedProxies(setting: string) {
  const hops = Number({ true: 1, on: 1, false: 0, off: 0 }[setting] ?? setting);
  return Number.isInteger(hops) ? hops > 0 && ((_address: string, hop: number) => hop < hops) : setting;
}

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (!data) throw new OperatorError(`Set ${error.issues[0]?.path.join()} to ${error.issues[0]?.message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: trustedProxies(data.TRUST_PROXY),
    rateLimit: data.RATE_LIMIT === 'on',
    signups: data.SIGNUPS === 'on',
  };
}

export type Settings = ReturnType<typeof readSettings>;
