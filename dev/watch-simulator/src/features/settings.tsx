import type { FaceFeature } from '../face/face-feature';

export const settingsFeatures: FaceFeature[] = [];
