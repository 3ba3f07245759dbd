import { SingleBar } from 'cli-progress';
import type { Database } from '../database/database';
import { replaceMapData } from '../features/addresses/map-import.service';
import { readOsmExtract } from '../features/addresses/read-osm-extract';

async function runWithProgressBar<Result>(
  label: string,
  operation: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const progressBar = new SingleBar({ format: `${label} [{bar}] {percentage}%`, noTTYOutput: true });
  progressBar.start(1, 0);
  try {
    return await operation((fraction) => progressBar.update(fraction));
  } finally {
    progressBar.stop();
  }
}

export async function importMap(database: Database, filePath: string): Promise<void> {
  const features = await runWithProgressBar('Reading', (onProgress) => readOsmExtract(filePath, onProgress));
  await runWithProgressBar('Storing', (onProgress) => replaceMapData(database, features, onProgress));
  const streetCount = features.filter((feature) => feature.kind === 'street').length;
  console.log(`Imported ${streetCount} street sections and ${features.length - streetCount} places.`);
}
