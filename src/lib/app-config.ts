import { z } from 'zod';

export const appConfigSchema = z.object({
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

/** Reads the build's environment, or throws an error that names each invalid variable. */
export function readAppConfig(): AppConfig {
  // Expo inlines a variable only where the source spells out process.env.EXPO_PUBLIC_*.
  const result = appConfigSchema.safeParse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    fallbackNumber: process.env.EXPO_PUBLIC_FALLBACK_NUMBER,
  });
  if (!result.success) {
    throw new Error(result.error.issues.map(({ message }) => message).join('\n'));
  }
  return result.data;
}
