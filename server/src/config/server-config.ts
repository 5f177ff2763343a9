import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());

const listSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const networkAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  DATABASE_TIMEOUT_MS: positiveIntegerSchema.default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema.pipe(z.array(networkAddressSchema)),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(10),
  API_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  APP_STORE_ROOT_CERTIFICATE_FILES: listSchema,
  // App Review buys in the sandbox with the release build, against the production server.
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(true),
  PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
  PLAY_API_URL: z.url({ protocol: /^https?$/ }).default('https://androidpublisher.googleapis.com'),
});

export type ServerConfig = z.infer<typeof serverEnvironmentSchema>;

export const SERVER_CONFIG = Symbol('SERVER_CONFIG');

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverEnvironmentSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const result = schema.safeParse(environment, {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new Error(`Invalid environment. ${problems.join('; ')}`);
  }
  return result.data;
}
