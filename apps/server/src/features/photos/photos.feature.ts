export function registerPhotos(): void {
  return;
}
