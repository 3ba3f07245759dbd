import type { Coordinates } from '@family-safety/contract/geometry';
import type { PlaceKind } from '@family-safety/contract/places';
import { AppError } from '../../app-error';
import { assembleRings } from './assemble-rings';
import type { MapFeature } from './map-feature';
import { scanOsmFile, type OsmEntity, type OsmTags } from './osm-entities';

/** Every vertex is held in memory, at about 150 bytes each. */
const MAX_VERTEX_COUNT = 10_000_000;

const STREET_TYPE_PATTERN =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|service)$/;

/** Other named objects, such as shops and buildings, too often have names that mean nothing to a parent. */
const PLACE_TAGS: { key: string; values: string[]; kind: PlaceKind }[] = [
  { key: 'amenity', values: ['school', 'kindergarten', 'childcare', 'college', 'university'], kind: 'school' },
  { key: 'amenity', values: ['hospital'], kind: 'hospital' },
  { key: 'amenity', values: ['marketplace'], kind: 'market' },
  { key: 'amenity', values: ['library'], kind: 'library' },
  { key: 'leisure', values: ['park', 'playground'], kind: 'park' },
  { key: 'leisure', values: ['sports_centre', 'stadium', 'swimming_pool'], kind: 'sport' },
  { key: 'railway', values: ['station'], kind: 'station' },
  { key: 'shop', values: ['mall'], kind: 'market' },
  { key: 'tourism', values: ['zoo'], kind: 'park' },
];

type FeatureLabel = Pick<MapFeature, 'name' | 'kind'>;

function findLabel(tags: OsmTags | undefined): FeatureLabel | undefined {
  if (!tags?.name) return undefined;
  if (STREET_TYPE_PATTERN.test(tags.highway ?? '')) return { name: tags.name, kind: 'street' };
  const kind = PLACE_TAGS.find(({ key, values }) => values.includes(tags[key] ?? ''))?.kind;
  return kind && { name: tags.name, kind };
}

/** Reads the file once each for relations, ways and nodes, because a pass selects the members that the next one keeps. */
export async function readOsmExtract(filePath: string, onProgress: (fraction: number) => void): Promise<MapFeature[]> {
  const namedObjects: (FeatureLabel & { nodeIds: number[] })[] = [];
  const positionsByNodeId = new Map<number, Coordinates | null>();
  const multipolygons: (FeatureLabel & { outerWayIds: number[] })[] = [];
  const nodeIdsByOuterWayId = new Map<number, number[]>();

  function collectMultipolygons(entities: OsmEntity[]): void {
    for (const { tags, members } of entities.filter((entity) => entity.type === 'relation')) {
      const label = findLabel(tags);
      if (!label || tags?.type !== 'multipolygon') continue;
      const outerWayIds = members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref);
      multipolygons.push({ ...label, outerWayIds });
      for (const wayId of outerWayIds) nodeIdsByOuterWayId.set(wayId, []);
    }
  }

  function collectWays(entities: OsmEntity[]): void {
    for (const way of entities.filter((entity) => entity.type === 'way')) {
      const label = findLabel(way.tags);
      const isOuterWay = nodeIdsByOuterWayId.has(way.id);
      if (!label && !isOuterWay) continue;
      if (label) namedObjects.push({ ...label, nodeIds: way.refs });
      if (isOuterWay) nodeIdsByOuterWayId.set(way.id, way.refs);
      for (const nodeId of way.refs) positionsByNodeId.set(nodeId, null);
    }
    if (positionsByNodeId.size > MAX_VERTEX_COUNT) {
      throw new AppError(
        'payload_too_large',
        `Extract too large: its named ways have more than ${MAX_VERTEX_COUNT} nodes`,
      );
    }
  }

  function collectNodes(entities: OsmEntity[]): void {
    for (const { id, lat, lon, tags } of entities.filter((entity) => entity.type === 'node')) {
      const label = findLabel(tags);
      if (label) namedObjects.push({ ...label, nodeIds: [id] });
      if (label || positionsByNodeId.has(id)) positionsByNodeId.set(id, { lat, lng: lon });
    }
  }

  const passes = [collectMultipolygons, collectWays, collectNodes];
  for (const [passIndex, collectEntities] of passes.entries()) {
    await scanOsmFile(filePath, collectEntities, (fraction) => onProgress((passIndex + fraction) / passes.length));
  }
  for (const { outerWayIds, ...label } of multipolygons) {
    const outerWays = outerWayIds.map((wayId) => nodeIdsByOuterWayId.get(wayId) ?? []);
    for (const nodeIds of assembleRings(outerWays)) namedObjects.push({ ...label, nodeIds });
  }

  // An extract omits the nodes of a way that lie beyond its border.
  const features = namedObjects
    .map(({ nodeIds, ...label }) => ({
      ...label,
      vertices: nodeIds.flatMap((nodeId) => positionsByNodeId.get(nodeId) ?? []),
    }))
    .filter(({ vertices }) => vertices.length > 0);
  if (features.length === 0)
    throw new AppError('invalid_input', `The file has no named street or place: filePath=${filePath}`);
  return features;
}
