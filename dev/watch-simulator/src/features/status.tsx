import type { FaceFeature } from '../face/face-feature';

export const statusFeature: FaceFeature = { name: 'status' };
