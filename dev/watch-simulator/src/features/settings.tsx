import type { FaceFeature } from '../face/face-feature';
import { alarmsFeature } from './alarms';
import { contactsFeature } from './contacts';
import { quietHoursFeature } from './quiet-hours';

export const settingsFeatures: FaceFeature[] = [contactsFeature, alarmsFeature, quietHoursFeature];
