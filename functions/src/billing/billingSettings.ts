import { attempt } from 'es-toolkit';
import { z } from 'zod';

export interface AppStoreSettings {
  bundleId: string;
  appId: number;
  /** Apple's root certificates, DER-encoded. */
  rootCertificates: Buffer[];
  /** Whether to ask Apple's OCSP responder if a certificate is revoked. */
  checksRevocation: boolean;
}

export interface PlayStoreSettings {
  packageName: string;
  serviceAccount: { client_email: string; private_key: string };
}

/** A store is null when the app is not sold there. */
export interface BillingSettings {
  appStore: AppStoreSettings | null;
  playStore: PlayStoreSettings | null;
}

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ROOT_CERTIFICATES: z.string().min(1),
  })
  .transform((env) => ({
    bundleId: env.APP_STORE_BUNDLE_ID,
    appId: env.APP_STORE_APP_ID,
    rootCertificates: env.APP_STORE_ROOT_CERTIFICATES.split(',').map((certificate) =>
      Buffer.from(certificate, 'base64')
    ),
    checksRevocation: true,
  }));

const playStoreSchema = z
  .object({
    PLAY_PACKAGE_NAME: z.string(),
    PLAY_SERVICE_ACCOUNT_KEY: z
      .string()
      .transform((text) => attempt(() => JSON.parse(text))[1])
      .pipe(z.object({ client_email: z.string(), private_key: z.string() })),
  })
  .transform((env) => ({
    packageName: env.PLAY_PACKAGE_NAME,
    serviceAccount: env.PLAY_SERVICE_ACCOUNT_KEY,
  }));

/** Throws, naming the variable, if a store's settings are incomplete. */
export function readBillingSettings(env: Record<string, string | undefined>): BillingSettings {
  return {
    appStore: env.APP_STORE_BUNDLE_ID ? appStoreSchema.parse(env) : null,
    playStore: env.PLAY_PACKAGE_NAME ? playStoreSchema.parse(env) : null,
  };
}
