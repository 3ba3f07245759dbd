import { batteryFeature } from '../features/battery';
import { bindingFeature } from '../features/binding';
import { callsFeature } from '../features/calls';
import { chatFeature } from '../features/chat';
import { healthFeature } from '../features/health';
import { movementFeature } from '../features/movement';
import { pointsFeature } from '../features/points';
import { remoteControlFeature } from '../features/remote-control';
import { settingsFeatures } from '../features/settings';
import { signalFeature } from '../features/signal';
import { sosFeature } from '../features/sos';
import { statusFeature } from '../features/status';
import type { FaceFeature } from './face-feature';

/** In display order. A later feature's overlay covers an earlier one's. */
export const FACE_FEATURES: FaceFeature[] = [
  movementFeature,
  signalFeature,
  batteryFeature,
  statusFeature,
  chatFeature,
  healthFeature,
  pointsFeature,
  ...settingsFeatures,
  sosFeature,
  callsFeature,
  remoteControlFeature,
  bindingFeature,
];
