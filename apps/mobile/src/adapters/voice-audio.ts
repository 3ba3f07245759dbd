import type { VoiceAudio } from '../platform/voice-audio';

export const voiceAudio: VoiceAudio = {};
