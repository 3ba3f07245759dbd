import type { VoiceAudio } from '@family-safety/mobile/src/platform/voice-audio';

export const voiceAudio: VoiceAudio = {};
