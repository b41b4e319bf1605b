// The operator's settings, from the environment.
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

export type Environment = Record<string, string | undefined>;

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();
const webAddress = address(/^https?$/, 'https://signage.example.com');
const PORT_HINT = 'must be a number from 0 to 65535';
const port = z.coerce.number(PORT_HINT).int(PORT_HINT).min(0, PORT_HINT).max(65_535, PORT_HINT);

const environment = z.object({
  PORT: port.default(8080),
  HOST: z.string().optional(),
  PUBLIC_URL: webAddress,
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_ENDPOINT: webAddress,
  S3_BUCKET: z.string().optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  SUPPORT_EMAIL: z.string().regex(z.regexes.html5Email, 'must be an email address').optional(),
  AI_URL: webAddress,
  AI_MODEL: z.string().optional(),
  WEATHER_URL: webAddress,
  FETCH_ALLOW_HOSTS: z.string().default(''),
  TRUST_PROXY: z.string().default('false'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const settings = environment.transform((env) => ({
  port: env.PORT,
  host: env.HOST,
  /** An origin, with no slash at its end. */
  publicUrl: new URL(env.PUBLIC_URL ?? `http://${reachableHost(env.HOST)}:${env.PORT}`).origin,
  dataDir: resolve(env.DATA_DIR),
  databaseUrl: env.DATABASE_URL,
  s3Endpoint: env.S3_ENDPOINT,
  s3Bucket: env.S3_BUCKET,
  smtpUrl: env.SMTP_URL,
  mailFrom: env.MAIL_FROM ?? env.SUPPORT_EMAIL,
  supportEmail: env.SUPPORT_EMAIL,
  aiUrl: env.AI_URL,
  aiModel: env.AI_MODEL,
  weatherUrl: env.WEATHER_URL,
  fetchAllowHosts: env.FETCH_ALLOW_HOSTS.split(/[\s,]+/).filter(Boolean),
  trustProxy: trustedProxies(env.TRUST_PROXY),
  metricsPort: env.METRICS_PORT,
  metricsHost: env.METRICS_HOST,
  logLevel: env.LOG_LEVEL,
}));

export type Settings = z.output<typeof settings>;

export function readSettings(given: Environment): Settings {
  const env = Object.fromEntries(
    Object.entries(given).map(([key, value]) => [key, value?.trim() || undefined]),
  );
  const result = settings.safeParse(env);
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(faults.join('\n'));
}

function reachableHost(host: string | undefined): string {
  if (host && host !== '0.0.0.0' && host !== '::') return host.includes(':') ? `[${host}]` : host;
  const cards = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|virbr|vmnet|vEthernet)/.test(name))
    .flatMap(([, addresses]) => addresses ?? []);
  return cards.find((card) => card.family === 'IPv4' && !card.internal)?.address ?? 'localhost';
}

/** A number of hops, or addresses. `true` is one hop: a client can forge whatever lies beyond. */
function trustedProxies(value: string): number | string {
  if (/^(true|false)$/i.test(value)) return Number(value.toLowerCase() === 'true');
  return /^\d+$/.test(value) ? Number(value) : value;
}
