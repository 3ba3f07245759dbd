import type { FaceFeature } from '../face/face-feature';

export const pointsFeature: FaceFeature = { name: 'points' };
