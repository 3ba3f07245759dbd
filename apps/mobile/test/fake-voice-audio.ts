export function createFakeVoiceAudio() {
  return {};
}
