import type { Coordinates } from '@family-safety/contract/geometry';
import type { LocationPoint } from '@family-safety/contract/locations';
import Supercluster from 'supercluster';
import type { MapBounds } from '../../platform/map-view';
import { addOverscan, calculateBoundsAtZoom, calculateZoom, type MapViewport } from './map-viewport';

const CLUSTER_RADIUS = 52;

/** A cluster at this zoom spans about 30 m, which is position noise, so zooming further does not separate it. */
const MAX_CLUSTER_ZOOM = 17;

/** A map frames bounds inexactly. This margin keeps it above the zoom at which a cluster separates. */
const ZOOM_MARGIN = 0.5;

export type ClusterIndex = Supercluster<{ point: LocationPoint }, object>;

export interface PointCluster {
  kind: 'cluster';
  key: string;
  coordinates: Coordinates;
  clusterId: number;
  pointCount: number;
}

export interface SinglePoint {
  kind: 'point';
  key: string;
  coordinates: Coordinates;
  point: LocationPoint;
}

export function createClusterIndex(points: LocationPoint[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: MAX_CLUSTER_ZOOM });
  return index.load(
    points.map((point) => ({
      type: 'Feature',
      properties: { point },
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
}

export function listClusters(index: ClusterIndex, viewport: MapViewport): (PointCluster | SinglePoint)[] {
  const { west, south, east, north } = addOverscan(viewport.bounds);
  const zoom = Math.min(calculateZoom(viewport), MAX_CLUSTER_ZOOM);
  return index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
    if ('point' in properties) {
      const { point } = properties;
      return { kind: 'point', key: `point-${point.recordedAt}`, coordinates: point, point };
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const { cluster_id: clusterId, point_count: pointCount } = properties;
    // `clusterId` changes with every new point of the day, so as a key it would remount each marker.
    return { kind: 'cluster', key: `cluster-${lat},${lng}`, coordinates: { lat, lng }, clusterId, pointCount };
  });
}

/** The bounds in which `cluster` separates. Null if no zoom separates it. */
export function findExpansionBounds(index: ClusterIndex, cluster: PointCluster, mapWidth: number): MapBounds | null {
  const zoom = index.getClusterExpansionZoom(cluster.clusterId);
  return zoom > MAX_CLUSTER_ZOOM ? null : calculateBoundsAtZoom(cluster.coordinates, zoom + ZOOM_MARGIN, mapWidth);
}

/** Oldest first. */
export function listClusterPoints(index: ClusterIndex, { clusterId, pointCount }: PointCluster): LocationPoint[] {
  return index
    .getLeaves(clusterId, pointCount)
    .map(({ properties }) => properties.point)
    .sort((first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt));
}
