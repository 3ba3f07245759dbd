import { batteryFeature } from '../features/battery';
import { bindingFeature } from '../features/binding';
import { movementFeature } from '../features/movement';
import { signalFeature } from '../features/signal';
import type { FaceFeature } from './face-feature';

/** In display order. A later feature's overlay covers an earlier one's. */
export const FACE_FEATURES: FaceFeature[] = [movementFeature, signalFeature, batteryFeature, bindingFeature];
