import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import type { S3Settings } from '../src/adapters/s3-file-storage';
import { findFreePort } from './find-free-port';

const STARTUP_TIMEOUT_MS = 90_000;
const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const IDENTITY = {
  name: 'test',
  credentials: [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }],
  actions: ['Admin', 'Read', 'Write'],
};

async function buildArguments(s3Port: number): Promise<string[]> {
  const options = {
    dir: '.',
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.peers': 'none',
    'master.port': await findFreePort(),
    'master.port.grpc': await findFreePort(),
    'master.volumeSizeLimitMB': 64,
    'volume.port': await findFreePort(),
    'volume.port.grpc': await findFreePort(),
    'filer.port': await findFreePort(),
    'filer.port.grpc': await findFreePort(),
    'filer.localSocket': 'filer.sock',
    s3: true,
    's3.config': 's3.json',
    's3.port': s3Port,
    's3.port.grpc': await findFreePort(),
    's3.port.iceberg': 0,
    's3.localSocket': 's3.sock',
  };
  return ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${String(value)}`)];
}

/** Starts SeaweedFS (`weed` on PATH) on loopback, with one empty bucket. */
export async function startSeaweedFs(): Promise<{ settings: S3Settings; stop: () => Promise<void> }> {
  const directory = await mkdtemp(path.join(tmpdir(), 'family-safety-seaweedfs-'));
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [IDENTITY] }));
  const s3Port = await findFreePort();
  const weedProcess = spawn('weed', await buildArguments(s3Port), { cwd: directory, stdio: 'ignore' });
  await once(weedProcess, 'spawn');
  const exited = once(weedProcess, 'exit');

  async function stopProcess(): Promise<void> {
    weedProcess.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true });
  }

  const connection = { endpoint: `http://127.0.0.1:${s3Port}`, region: 'us-east-1', credentials: CREDENTIALS };
  const client = new S3({ ...connection, defaultsMode: 'standard', forcePathStyle: true });
  try {
    await vi.waitFor(() => client.createBucket({ Bucket: 'media' }), { timeout: STARTUP_TIMEOUT_MS, interval: 250 });
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return { settings: { ...connection, bucket: 'media' }, stop: stopProcess };
}
