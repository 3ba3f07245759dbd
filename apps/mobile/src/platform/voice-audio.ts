export type VoiceAudio = object;
