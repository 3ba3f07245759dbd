import type { FaceFeature } from '../face/face-feature';

export const remoteControlFeature: FaceFeature = { name: 'remote-control' };
