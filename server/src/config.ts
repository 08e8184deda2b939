import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

// Browsers send the serialized origin, so a value with a path or a trailing slash never matches.
const originSchema = z
  .string()
  .refine(
    value => URL.canParse(value) && new URL(value).origin === value,
    'must be an origin without a path, such as https://example.com',
  );

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  CORS_ALLOWED_ORIGINS: z
    .string()
    .transform(list => list.split(',').map(origin => origin.trim()))
    .pipe(z.array(originSchema))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_MAX_REQUESTS: z.coerce.number().int().min(1).default(20),
  RATE_LIMIT_WINDOW_SECONDS: z.coerce.number().int().min(1).max(86_400).default(600),
});

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. Errors omit values, as DATABASE_URL may hold a password. */
export function parseConfig(environment: Environment): Config {
  const definedVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configSchema.safeParse(Object.fromEntries(definedVariables));
  if (!result.success) {
    const causes = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${causes.join('; ')}`);
  }
  return result.data;
}
