import type { Upload } from '@family-safety/contract/media';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { FetchArgs } from '@reduxjs/toolkit/query';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function buildUploadRequest(url: string, { contentType, bytes }: Upload): FetchArgs {
  return { url, method: 'PUT', headers: { 'Content-Type': contentType }, body: bytes, timeout: UPLOAD_TIMEOUT_MS };
}
