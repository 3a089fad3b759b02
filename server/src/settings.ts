import { emailSchema, newPasswordSchema } from '@plot/domain';
import { resolve } from 'node:path';
import { z } from 'zod';

const PORT_RULE = 'Give a whole number from 0 to 65535';
const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

/** The addresses of the proxies whose word on a client's address is taken. */
function proxies(text: string): string[] {
  if (/^(true|1)$/.test(text)) return PRIVATE_NETWORKS;
  return /^(false|0)$/.test(text) ? [] : text.split(',').map((address) => address.trim());
}

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT_RULE))
    .default(8080),
  BIND_ADDRESS: z
    .union([z.ipv4(), z.ipv6(), z.literal('localhost')], 'Give an IP address, such as 127.0.0.1 or 0.0.0.0')
    .default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Give an address such as postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: z
    .string()
    .refine(
      (text) => /^https?:\/\/[^/?#@]+\/?$/.test(text) && URL.canParse(text),
      'Give an address with no path, such as https://plots.example.com',
    )
    .transform((text) => new URL(text).origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(proxies)
    .refine(
      (value) => value === PRIVATE_NETWORKS || value.every((one) => addressSchema.safeParse(one).success),
      'Give true, or the IP addresses of the proxies with commas between',
    )
    .default([]),
  ADMIN_EMAIL: emailSchema.default('admin@example.com'),
  ADMIN_PASSWORD: newPasswordSchema.optional(),
});

export interface Settings {
  port: number;
  bindAddress: string;
  dataDir: string;
  demoDir: string;
  database?: { url: string };
  publicUrl?: string;
  trustProxy: string[];
  admin: { email: string; password?: string };
}

/** Reads the settings. An empty one counts as not set. A message never repeats a value, which may be secret. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error)
    throw new Error(`${String(error.issues[0]?.path[0])} is not valid. ${error.issues[0]?.message}.`);
  return {
    port: env.PORT,
    bindAddress: env.BIND_ADDRESS,
    dataDir: resolve(env.DATA_DIR ?? 'data'),
    demoDir: resolve(env.DATA_DIR ?? '.', 'demo-data'),
    database: env.DATABASE_URL ? { url: env.DATABASE_URL } : undefined,
    publicUrl: env.PUBLIC_URL,
    trustProxy: env.TRUST_PROXY,
    admin: { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD },
  };
}
