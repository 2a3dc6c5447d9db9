import {z} from 'zod';

const requiredTextSchema = z.string('is required').min(1, 'is required');

const httpConfigSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** The number of reverse proxies in front of the API, or their comma-separated addresses. */
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  AUTH_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(120),
});

const configSchema = httpConfigSchema.extend({
  DATABASE_URL: requiredTextSchema,
  SMTP_URL: requiredTextSchema,
  MAIL_FROM: requiredTextSchema,
});

export type HttpConfig = z.infer<typeof httpConfigSchema>;
export type Config = z.infer<typeof configSchema>;

export const DEFAULT_HTTP_CONFIG: HttpConfig = httpConfigSchema.parse({});

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const messages = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid environment. ${messages.join('; ')}`);
  }
  return result.data;
}
