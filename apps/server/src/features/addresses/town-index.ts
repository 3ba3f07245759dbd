import type { Coordinates } from '@family-safety/contract/geometry';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Address } from './address';

const MAX_TOWN_DISTANCE_KM = 25;

export interface Town extends Coordinates {
  name: string;
  regionName: string | null;
}

export interface TownIndex {
  findAddress(coordinates: Coordinates): Address;
}

// The nearest town centre is not always the town that contains the point, hence "Near".
function formatAddress(townName: string, regionName: string | null): string {
  return regionName === null || regionName.includes(townName) ? `Near ${townName}` : `Near ${townName}, ${regionName}`;
}

/** Keeps `texts` in one string, so that the garbage collector marks one object instead of one per text. */
function createTextTable(texts: string[]): (index: number) => string {
  const joinedText = texts.join('');
  const endOffsets = new Uint32Array(texts.length);
  for (const [index, text] of texts.entries()) endOffsets[index] = (endOffsets[index - 1] ?? 0) + text.length;
  return (index) => joinedText.slice(endOffsets[index - 1] ?? 0, endOffsets[index]);
}

/** It retains no `Town` object, because Node keeps the memory of its largest heap. */
export async function createTownIndex(towns: Iterable<Town> | AsyncIterable<Town>): Promise<TownIndex> {
  const longitudes: number[] = [];
  const latitudes: number[] = [];
  const townNames: string[] = [];
  const regionNames: (string | null)[] = [];
  for await (const { lng, lat, name, regionName } of towns) {
    longitudes.push(lng);
    latitudes.push(lat);
    townNames.push(name);
    regionNames.push(regionName);
  }
  const spatialIndex = new KDBush(longitudes.length);
  for (const [index, lng] of longitudes.entries()) spatialIndex.add(lng, Number(latitudes[index]));
  spatialIndex.finish();
  const getTownName = createTextTable(townNames);

  return {
    findAddress({ lat, lng }) {
      const [nearestIndex] = around(spatialIndex, lng, lat, 1, MAX_TOWN_DISTANCE_KM);
      if (nearestIndex === undefined) return { address: null, placeName: null };
      const townName = getTownName(nearestIndex);
      return { address: formatAddress(townName, regionNames[nearestIndex] ?? null), placeName: townName };
    },
  };
}
