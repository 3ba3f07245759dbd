import sharp from 'sharp';

/** A square JPEG with a GPS position in its metadata. */
export async function createTestPhoto(sidePx = 64): Promise<Blob> {
  const bytes = await sharp({ create: { width: sidePx, height: sidePx, channels: 3, background: '#3450dc' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 12/1' } })
    .jpeg()
    .toBuffer();
  return new Blob([bytes], { type: 'image/jpeg' });
}
