import * as v from 'valibot';
import { StartupError } from './startup-error';

const MIN_SECRET_LENGTH = 32;

const TextSchema = v.string('expected a value');
const IntegerSchema = v.pipe(TextSchema, v.digits('expected a non-negative integer'), v.transform(Number));
const PortSchema = v.pipe(IntegerSchema, v.maxValue(65_535, 'expected a port from 0 to 65535'));
const BooleanSchema = v.pipe(
  v.picklist(['true', 'false'], 'expected true or false'),
  v.transform((value) => value === 'true'),
);
const SecretSchema = v.pipe(
  TextSchema,
  v.minLength(MIN_SECRET_LENGTH, `expected at least ${MIN_SECRET_LENGTH} characters`),
);
const TurnUrlsSchema = v.pipe(
  TextSchema,
  v.transform((text) => text.split(',').map((url) => url.trim())),
  v.everyItem(
    (url) => /^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/.test(url),
    'expected turn:host:port or turns:host:port, separated by commas',
  ),
);

function createUrlSchema(protocolPattern: RegExp, message: string): v.GenericSchema<string> {
  return v.pipe(TextSchema, v.url(message), v.regex(protocolPattern, message));
}

const HttpUrlSchema = createUrlSchema(/^https?:/, 'expected an http:// or https:// URL');

const ServerConfigSchema = v.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:/, 'expected postgres://user:password@host:port/database'),
  HOST: v.optional(TextSchema, '127.0.0.1'),
  PORT: v.optional(PortSchema, '3000'),
  SETRACKER_PORT: v.optional(PortSchema),
  SETRACKER_LISTEN_HOST: v.optional(TextSchema),
  METRICS_PORT: v.optional(PortSchema),
  METRICS_HOST: v.optional(TextSchema, '127.0.0.1'),
  PUBLIC_URL: HttpUrlSchema,
  SECRET_KEY: SecretSchema,
  TRUSTED_PROXIES: v.optional(TextSchema, 'loopback'),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
  OPERATOR_NAME: v.optional(TextSchema),
  OPERATOR_EMAIL: v.optional(v.pipe(TextSchema, v.email('expected an e-mail address'))),
  APP_DOWNLOAD_URL: v.optional(HttpUrlSchema),
  USER_REQUESTS_PER_MINUTE: v.optional(IntegerSchema, '600'),
  SIGN_IN_REQUESTS_PER_MINUTE: v.optional(IntegerSchema, '20'),
  IOS_CRITICAL_ALERTS: v.optional(BooleanSchema, 'false'),
  TURN_URLS: v.optional(TurnUrlsSchema),
  TURN_SECRET: v.optional(SecretSchema),
});

/** The settings of `startServer`. `.env.example` describes each one. */
export type ServerConfig = v.InferOutput<typeof ServerConfigSchema>;

const ProductionConfigSchema = v.object({
  ...ServerConfigSchema.entries,
  PUBLIC_URL: v.pipe(
    createUrlSchema(/^https:/, 'expected an https:// URL'),
    v.transform((url) => url.replace(/\/$/, '')),
  ),
  SECRET_KEY: v.pipe(
    ServerConfigSchema.entries.SECRET_KEY,
    v.excludes('example', 'expected a secret of your own, such as the output of `openssl rand -hex 32`'),
  ),
  MEDIA_DIRECTORY: v.optional(TextSchema, 'data/media'),
  S3_ENDPOINT: v.optional(HttpUrlSchema),
  S3_REGION: v.optional(TextSchema, 'us-east-1'),
  S3_BUCKET: v.optional(TextSchema),
  S3_ACCESS_KEY_ID: v.optional(TextSchema),
  S3_SECRET_ACCESS_KEY: v.optional(TextSchema),
  MAIL_FROM: TextSchema,
  SMTP_HOST: TextSchema,
  SMTP_PORT: v.optional(PortSchema, '587'),
  SMTP_USER: v.optional(TextSchema),
  SMTP_PASSWORD: v.optional(TextSchema),
  SMTP_CA_CERTIFICATE: v.optional(TextSchema),
  SENTRY_DSN: v.optional(createUrlSchema(/^https:\/\/\w+@.+\/\d+$/, 'expected https://key@host/projectId')),
  EXPO_ACCESS_TOKEN: v.optional(TextSchema),
});

/** `ServerConfig` and the settings of the production adapters. */
export type ProductionConfig = v.InferOutput<typeof ProductionConfigSchema>;

/** The settings of a group are only valid together. */
const SETTING_GROUPS = [
  ['TURN_URLS', 'TURN_SECRET'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

type Environment = Record<string, string | undefined>;

function parseEnvironment<Config>(schema: v.GenericSchema<unknown, Config>, environment: Environment): Config {
  const assignedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, assignedVariables, { abortPipeEarly: true });
  const problems = (result.issues ?? []).map(
    (issue) => `  ${String(v.getDotPath(issue))}: ${issue.input === undefined ? 'not set' : issue.message}`,
  );
  for (const names of SETTING_GROUPS) {
    const isIncomplete = names.some((name) => environment[name]) && !names.every((name) => environment[name]);
    if (isIncomplete) problems.push(`  ${names.join(', ')}: expected all or none`);
  }
  if (result.success && problems.length === 0) return result.output;
  throw new StartupError(['Invalid settings (see .env.example):', ...problems].join('\n'));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(ServerConfigSchema, environment);
}

export function parseProductionConfig(environment: Environment): ProductionConfig {
  return parseEnvironment(ProductionConfigSchema, environment);
}
