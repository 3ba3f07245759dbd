import { drawScene } from '@family-safety/simulated-watch/draw-scene';
import type { PlaceId } from '@family-safety/simulated-watch/town';
import sharp from 'sharp';

/** The camera of a headless watch. */
export async function renderScene(placeId: PlaceId | undefined): Promise<Blob> {
  const bytes = await sharp(Buffer.from(drawScene(placeId)))
    .png()
    .toBuffer();
  return new Blob([bytes], { type: 'image/png' });
}
