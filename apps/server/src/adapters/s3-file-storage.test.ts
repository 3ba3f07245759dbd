import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { defineFileStorageTests } from '../../test/file-storage-contract';
import { startSeaweedFs } from '../../test/seaweedfs';
import type { FileStorage } from '../features/media/file-storage';
import { createS3FileStorage, type S3Settings } from './s3-file-storage';

let settings: S3Settings;
let storage: FileStorage;

beforeAll(async () => {
  const seaweedFs = await startSeaweedFs();
  settings = seaweedFs.settings;
  storage = await createS3FileStorage(settings);
  return seaweedFs.stop;
});

defineFileStorageTests(() => storage);

test('a write with a wrong secret rejects', async () => {
  const credentials = { ...settings.credentials, secretAccessKey: 'wrong' };
  const unauthorizedStorage = await createS3FileStorage({ ...settings, credentials });

  const result = unauthorizedStorage.write(randomUUID(), Buffer.from('text'));

  await expect(result).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
});
