import { normalizeLine } from '@family-safety/contract/text';
import { lockKey, runTransaction, type Database } from '../../database/database';
import type { MapFeature } from './map-feature';
import { analyzeMapData, deleteMapData, insertPlaces, insertStreetPoints } from './map-import.queries';

const FEATURES_PER_INSERT = 500;

/** Replaces all imported map data in one transaction. `onProgress` receives the stored fraction, from 0 to 1. */
export function replaceMapData(
  database: Database,
  features: MapFeature[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    lockKey(transaction, 'map-import');
    await deleteMapData(transaction);
    for (let offset = 0; offset < features.length; offset += FEATURES_PER_INSERT) {
      const batch = features
        .slice(offset, offset + FEATURES_PER_INSERT)
        .map((feature) => ({ ...feature, name: normalizeLine(feature.name) }));
      await insertPlaces(transaction, batch);
      await insertStreetPoints(
        transaction,
        batch.filter((feature) => feature.kind === 'street'),
      );
      onProgress?.((offset + batch.length) / features.length);
    }
    await analyzeMapData(transaction);
  });
}
