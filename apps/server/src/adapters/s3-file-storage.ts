import { Readable } from 'node:stream';
import { SECOND_MS } from '@family-safety/contract/time';
import type { FileStorage } from '../features/media/file-storage';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

/** Sends no request, so that a storage outage cannot keep the server, and with it every SOS, from starting. */
export async function createS3FileStorage({ endpoint, region, bucket, credentials }: S3Settings): Promise<FileStorage> {
  // Imported on demand, which saves the SDK's memory on a server that stores its files on disk.
  const { S3 } = await import('@aws-sdk/client-s3');
  const client = new S3({
    // With all four of these set, the SDK never queries an instance metadata service.
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    // Several S3-compatible services support neither bucket subdomains nor the SDK's optional checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5 * SECOND_MS, socketTimeout: 30 * SECOND_MS },
  });

  return {
    async write(key, bytes) {
      await client.putObject({ Bucket: bucket, Key: key, Body: bytes });
    },
    async read(key, range) {
      const rangeHeader = range && `bytes=${range.start}-${range.end}`;
      const { Body: body } = await client.getObject({ Bucket: bucket, Key: key, Range: rangeHeader });
      if (!(body instanceof Readable)) throw new Error(`S3 response has no body stream: key=${key}`);
      return body;
    },
    async delete(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
