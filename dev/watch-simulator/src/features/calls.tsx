import type { FaceFeature } from '../face/face-feature';

export const callsFeature: FaceFeature = { name: 'calls' };
