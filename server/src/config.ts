import { z } from 'zod';

/** The database, uploads and backups hold medical data, so only their owner may read them. */
export const PRIVATE_FILE_UMASK = 0o077;

const secretSchema = z.string().min(32);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  DATABASE_PATH: z.string().min(1),
  UPLOAD_DIRECTORY: z.string().min(1),
  CONSOLE_ORIGIN: httpUrlSchema.transform((url) => new URL(url).origin),
  CODE_HASH_KEY: secretSchema,
  SMS_WEBHOOK_SECRET: secretSchema,
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_TOKEN: z.string().min(1).optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_GATEWAY_TOKEN: z.string().min(1).optional(),
});

/** Parses process.env, or names each missing or invalid variable and exits with status 1. */
export function readEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    console.error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
