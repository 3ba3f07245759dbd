import type { FaceFeature } from '../face/face-feature';

export const chatFeature: FaceFeature = { name: 'chat' };
