export function createFakeSiren() {
  const siren = {
    isPlaying: false,
    start() {
      siren.isPlaying = true;
      return () => void (siren.isPlaying = false);
    },
  };
  return siren;
}
