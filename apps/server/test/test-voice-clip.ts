import { BufferTarget, EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output } from 'mediabunny';

const SAMPLE_RATE_HZ = 16_000;
const FRAME_DURATION_S = 1024 / SAMPLE_RATE_HZ;
const SILENT_FRAME = Uint8Array.of(0x00, 0xc8, 0x00, 0x80, 0x23, 0x80);

/** `description` is the AudioSpecificConfig of mono AAC-LC at 16 kHz. */
const DECODER_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: SAMPLE_RATE_HZ,
  numberOfChannels: 1,
  description: Uint8Array.of(0x14, 0x08),
};

/** Silence as AAC in MP4, the encoding that phones record. */
export async function createTestVoiceClip(durationS = 3): Promise<Blob> {
  const source = new EncodedAudioPacketSource('aac');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  for (let timestampS = 0; timestampS < durationS; timestampS += FRAME_DURATION_S) {
    const packet = new EncodedPacket(SILENT_FRAME, 'key', timestampS, FRAME_DURATION_S);
    await source.add(packet, { decoderConfig: DECODER_CONFIG });
  }
  await output.finalize();
  return new Blob([output.target.buffer!], { type: 'audio/mp4' });
}
