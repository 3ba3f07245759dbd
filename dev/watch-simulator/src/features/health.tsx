import type { FaceFeature } from '../face/face-feature';

export const healthFeature: FaceFeature = { name: 'health' };
