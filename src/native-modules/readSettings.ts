import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com');

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_MEDIA_URL: httpsUrlSchema.transform((url) => url.replace(/\/$/, '')),
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
});

export type Settings = ReturnType<typeof readSettings>;

/** Throws an error that names each missing or malformed variable. */
export function readSettings(
  environment: Record<keyof z.input<typeof environmentSchema>, string | undefined>
) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid app settings:\n${z.prettifyError(error)}`);
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    mediaUrl: data.EXPO_PUBLIC_MEDIA_URL,
    googleClientIds: {
      webClientId: data.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: data.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    links: { termsUrl: data.EXPO_PUBLIC_TERMS_URL, privacyUrl: data.EXPO_PUBLIC_PRIVACY_URL },
  };
}
