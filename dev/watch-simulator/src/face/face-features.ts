import { alarmsFeature } from '../features/alarms';
import { batteryFeature } from '../features/battery';
import { bindingFeature } from '../features/binding';
import { callsFeature } from '../features/calls';
import { chatFeature } from '../features/chat';
import { contactsFeature } from '../features/contacts';
import { healthFeature } from '../features/health';
import { movementFeature } from '../features/movement';
import { pointsFeature } from '../features/points';
import { quietHoursFeature } from '../features/quiet-hours';
import { remoteControlFeature } from '../features/remote-control';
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
  contactsFeature,
  alarmsFeature,
  quietHoursFeature,
  sosFeature,
  callsFeature,
  remoteControlFeature,
  bindingFeature,
];
