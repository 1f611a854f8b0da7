import { z } from 'zod';

const appConfigSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https?$/, error: 'EXPO_PUBLIC_API_URL must be the URL of the server' })
    .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)(:|\/|$))/, {
      error: 'EXPO_PUBLIC_API_URL must use https, except on localhost',
    })
    .transform((url) => url.replace(/\/$/, '')),
  fallbackNumber: z
    .string({ error: "EXPO_PUBLIC_FALLBACK_NUMBER must be the centre's number" })
    .regex(/^\+27\d{9}$/, { error: 'EXPO_PUBLIC_FALLBACK_NUMBER must have the form +27XXXXXXXXX' }),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Throws an error that names the environment variable of each invalid value. */
export function parseAppConfig(values: unknown): AppConfig {
  const result = appConfigSchema.safeParse(values);
  if (!result.success) {
    throw new Error(result.error.issues.map(({ message }) => message).join('\n'));
  }
  return result.data;
}
