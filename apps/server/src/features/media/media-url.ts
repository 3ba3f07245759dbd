export function buildMediaUrl(mediaId: string): string {
  return `/v1/media/${mediaId}`;
}
