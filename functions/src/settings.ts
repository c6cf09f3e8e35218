import { z } from 'zod';
import { readBillingSettings } from './billing/billingSettings';
import { readModelSettings } from './curation/model/ModelSettings';

/** The settings that come from Secret Manager. A deploy fails unless each one exists there. */
export const SECRET_NAMES = [
  'HASH_KEY',
  'SMTP_URL',
  'S3_SECRET_ACCESS_KEY',
  'MODEL_API_KEY',
  'PLAY_SERVICE_ACCOUNT_KEY',
];

const MIN_HASH_KEY_LENGTH = 32;

const environmentSchema = z.object({
  HASH_KEY: z.string().min(MIN_HASH_KEY_LENGTH),
  MEDIA_URL: z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().min(1),
  S3_BUCKET: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

/** Throws an error that names each missing or malformed variable, and quotes no value. */
export function readSettings(environment: Record<string, string | undefined>) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid server settings:\n${z.prettifyError(error)}`);
  return {
    hashKey: data.HASH_KEY,
    mediaUrl: data.MEDIA_URL,
    smtp: { url: data.SMTP_URL, from: data.MAIL_FROM },
    s3: {
      endpoint: data.S3_ENDPOINT,
      region: data.S3_REGION,
      bucket: data.S3_BUCKET,
      accessKeyId: data.S3_ACCESS_KEY_ID,
      secretAccessKey: data.S3_SECRET_ACCESS_KEY,
    },
    billing: readBillingSettings(environment),
    model: readModelSettings(environment),
  };
}
