import { chunk, once } from 'es-toolkit';
import type { ObjectStore } from './ObjectStore';

interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The limit of one DeleteObjects request. */
const MAX_KEYS_PER_DELETE = 1000;
const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 30_000;

/** Speaks the S3 protocol to any compatible server. The SDK loads on first use. */
export function createS3ObjectStore(settings: S3Settings): ObjectStore {
  const { endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey } = settings;
  const loadClient = once(async () => {
    const sdk = await import('@aws-sdk/client-s3');
    const client = new sdk.S3({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      // Several compatible servers reject the SDK's default checksum trailers.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      },
    });
    return { sdk, client };
  });

  return {
    async put(Key, Body) {
      const { client } = await loadClient();
      await client.putObject({ Bucket, Key, Body });
    },

    async get(Key) {
      const { sdk, client } = await loadClient();
      try {
        const { Body } = await client.getObject({ Bucket, Key });
        return Buffer.from((await Body?.transformToByteArray()) ?? []);
      } catch (error) {
        if (error instanceof sdk.NoSuchKey) return null;
        throw error;
      }
    },

    async list(Prefix) {
      const { sdk, client } = await loadClient();
      const objects = [];
      for await (const page of sdk.paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        for (const { Key, Size = 0, LastModified } of page.Contents ?? []) {
          if (Key) objects.push({ key: Key, size: Size, modifiedAt: LastModified?.getTime() ?? 0 });
        }
      }
      return objects;
    },

    async remove(keys) {
      for (const batch of chunk(keys, MAX_KEYS_PER_DELETE)) {
        const { client } = await loadClient();
        const { Errors = [] } = await client.deleteObjects({
          Bucket,
          Delete: { Objects: batch.map((Key) => ({ Key })), Quiet: true },
        });
        // DeleteObjects answers 200 even when it fails for some keys.
        if (Errors.length > 0) {
          throw new Error(`DeleteObjects failed for ${Errors.length} keys: ${Errors[0]?.Code}.`);
        }
      }
    },
  };
}
