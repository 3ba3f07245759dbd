export function buildMediaUrl(mediaId: string): string {
  return `/v1/media/${mediaId}`;
}

export function buildWatchMediaUrl(mediaId: string): string {
  return `/v1/watch/media/${mediaId}`;
}
