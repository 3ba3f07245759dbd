import type { Coordinates } from '@family-safety/contract/geometry';

export interface MapViewProps {
  center: Coordinates;
}
