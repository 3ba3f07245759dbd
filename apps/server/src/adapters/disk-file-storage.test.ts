import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll } from 'vitest';
import { defineFileStorageTests } from '../../test/file-storage-contract';
import type { FileStorage } from '../features/media/file-storage';
import { createDiskFileStorage } from './disk-file-storage';

let storage: FileStorage;

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'family-safety-storage-'));
  storage = await createDiskFileStorage(directory);
  return () => rm(directory, { recursive: true });
});

defineFileStorageTests(() => storage);
