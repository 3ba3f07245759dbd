import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { places, streetPoints } from './addresses.tables';
import { buildOutline, calculateCenter, sampleLine } from './feature-geometry';
import type { MapFeature } from './map-feature';
import { extractSearchWords } from './search-words';
import { formatMercatorPoint } from './web-mercator';

/** Unlike TRUNCATE, DELETE lets the running server read the previous rows until the transaction commits. */
export async function deleteMapData(transaction: Transaction): Promise<void> {
  await transaction.delete(places);
  await transaction.delete(streetPoints);
}

export async function insertPlaces(transaction: Transaction, features: MapFeature[]): Promise<void> {
  const rows = features.map(({ name, kind, vertices }) => {
    const { lat, lng } = calculateCenter(vertices);
    const outline = kind === 'street' ? null : `(${buildOutline(vertices).map(formatMercatorPoint).join()})`;
    const position = sql`${formatMercatorPoint({ lat, lng })}`;
    return { name, kind, lat, lng, position, outline, searchWords: extractSearchWords(name).join(' ') };
  });
  await transaction.insert(places).values(rows);
}

export async function insertStreetPoints(transaction: Transaction, streets: MapFeature[]): Promise<void> {
  const rows = streets.flatMap(({ name, vertices }) =>
    sampleLine(vertices).map((sample) => ({ name, position: formatMercatorPoint(sample) })),
  );
  await transaction.execute(sql`
    INSERT INTO street_points (name, position)
    SELECT name, position FROM json_to_recordset(${JSON.stringify(rows)}) AS sample(name text, position point)`);
}

export async function analyzeMapData(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`ANALYZE ${places}, ${streetPoints}`);
}
