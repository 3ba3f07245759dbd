import type { FaceFeature } from '../face/face-feature';

export const sosFeature: FaceFeature = { name: 'sos' };
