import sharp from 'sharp';

/** A square JPEG with a GPS position in its metadata. */
export async function createTestPhoto(sidePx = 64): Promise<Blob> {
  const bytes = await sharp({ create: { width: sidePx, height: sidePx, channels: 3, background: '#3450dc' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 12/1' } })
    .jpeg()
    .toBuffer();
  return new Blob([bytes], { type: 'image/jpeg' });
}

/** Enlarged noise, which takes about 2 bits per pixel as a JPEG, like a real photo. */
export async function createNoisePhoto(width: number, height: number): Promise<Blob> {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const smallImage = sharp({
    create: { width: width / 4, height: height / 4, channels: 3, background: 'gray', noise },
  });
  const bytes = await smallImage.resize(width, height).jpeg().toBuffer();
  return new Blob([bytes], { type: 'image/jpeg' });
}
