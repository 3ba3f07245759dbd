import { readFileSync } from 'node:fs';
import { UplinkSchema } from '@family-safety/contract/watch-protocol';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { formatReport, REPORT_STATUSES } from '../../../test/setracker-watch';
import { sanitizePhoto } from '../../features/media/sanitize-photo';
import { decodeMessage, type Message, type ReportMessage, type VoiceChunk } from './decode-message';
import { encodeReply } from './encode-reply';
import { encodeFrame, readKeyword, WIRE_ENCODING } from './frame';
import { FrameSplitter } from './frame-splitter';
import { UplinkBuilder } from './uplink-builder';
import { VoiceAssembler } from './voice-assembler';

const NOW = new Date('2027-01-12T03:24:00Z');
const IMEI = '861247000000175';
const SOS_FIELDS = formatReport({ recordedAt: NOW, status: REPORT_STATUSES.sos }).split(',');

const SAMPLES = readFileSync(new URL('../../../test/setracker-frames.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => {
    const { name, frame: frameText, frameHex, expected } = JSON.parse(line);
    const stream: string = frameText ?? Buffer.from(frameHex, 'hex').toString(WIRE_ENCODING);
    const frame = new FrameSplitter().push(stream).frames[0]!;
    return { name, expected, stream, frame, message: decodeMessage(frame) };
  });
const REPORT_SAMPLES = SAMPLES.filter(({ expected }) => 'gpsValid' in expected);

function getSampleMessage<Kind extends Message>(sampleName: string) {
  return SAMPLES.find(({ name }) => name === sampleName)!.message as Kind;
}

function buildUplinks(content: string, builder = new UplinkBuilder(IMEI)) {
  return builder.buildUplinks(decodeMessage({ vendor: '3G', content }) as ReportMessage, NOW);
}

describe('sample frames', () => {
  test.each(SAMPLES)('$name has its keyword', ({ frame, expected }) => {
    expect(readKeyword(frame.content)).toBe(expected.type);
  });

  test.each(SAMPLES)('$name is the same frame when split at any byte', ({ stream, frame }) => {
    const distinctResults = new Set<string>();

    for (let splitIndex = 0; splitIndex < stream.length; splitIndex += 1) {
      const splitter = new FrameSplitter();
      const chunks = [stream.slice(0, splitIndex), stream.slice(splitIndex)];
      distinctResults.add(JSON.stringify(chunks.flatMap((chunk) => splitter.push(chunk).frames)));
    }

    expect([...distinctResults]).toEqual([JSON.stringify([frame])]);
  });

  test('the concatenated samples give every frame', () => {
    const { frames } = new FrameSplitter().push(SAMPLES.map(({ stream }) => stream).join(''));

    expect(frames).toEqual(SAMPLES.map(({ frame }) => frame));
  });

  test.each(SAMPLES)('$name gets its reply', ({ frame, message, expected }) => {
    const reply = encodeReply(message, { isHandled: true, isBound: true });

    expect(reply && encodeFrame(frame, reply)).toBe(expected.reply ?? null);
  });

  test.each(SAMPLES.filter(({ expected }) => expected.type === 'LK'))(
    '$name is a heartbeat',
    ({ message, expected }) => {
      expect(message).toEqual({ kind: 'heartbeat', batteryPct: expected.batteryPct, stepCounter: expected.steps });
    },
  );

  test.each(REPORT_SAMPLES)('$name is a report', ({ message, expected }) => {
    const { recordedAt, gpsValid, lat, lng, batteryPct, steps: stepCounter, isSos } = expected;

    expect(message).toMatchObject({
      recordedAt,
      batteryPct,
      stepCounter,
      isSos,
      fix: gpsValid ? { lat, lng } : undefined,
    });
  });

  test.each(REPORT_SAMPLES)('$name gives coordinates to a feature only with a GPS fix', ({ frame, expected }) => {
    expect(buildUplinks(frame.content).some((uplink) => 'lat' in uplink)).toBe(expected.gpsValid);
  });

  test.each([
    ['tk_voice_10_seconds', 10_506],
    ['tk_voice_12_2_kbps', 2406],
  ])('%s is a voice clip of %i bytes', (sampleName, byteCount) => {
    expect(getSampleMessage(sampleName)).toHaveProperty('bytes.length', byteCount);
  });

  test('the voice chunks join into one clip', () => {
    const assembler = new VoiceAssembler();
    assembler.addChunk(getSampleMessage<VoiceChunk>('jxtk_chunk_1_of_2'));

    expect(assembler.addChunk(getSampleMessage<VoiceChunk>('jxtk_chunk_2_of_2'))).toHaveLength(1406);
  });

  test('the photo with trailing NUL bytes is a valid JPEG', async () => {
    const { bytes } = getSampleMessage<Extract<Message, { kind: 'photo' }>>('img_with_trailing_nul_bytes');

    const photo = await sanitizePhoto({ contentType: 'image/jpeg', bytes }, 240);

    expect(photo.contentType).toBe('image/jpeg');
  });
});

describe('reports', () => {
  const corruptFieldsArbitrary = fc
    .tuple(fc.nat(14), fc.oneof(fc.stringMatching(/^[^,]*$/), fc.stringMatching(/^\d{6}$/), fc.double().map(String)))
    .map(([fieldIndex, value]) => SOS_FIELDS.with(fieldIndex, value).join(','));

  test('an SOS survives the corruption of any field before its status', () => {
    fc.assert(
      fc.property(corruptFieldsArbitrary, (fields) => void expect(buildUplinks(`AL,${fields}`)[0]?.type).toBe('sos')),
    );
  });

  test('a corrupt position gives only uplinks that the contract accepts', () => {
    fc.assert(
      fc.property(corruptFieldsArbitrary, (fields) => {
        expect(buildUplinks(`UD,${fields}`).filter((uplink) => !v.is(UplinkSchema, uplink))).toEqual([]);
      }),
    );
  });

  test('keywords are case-insensitive', () => {
    expect(buildUplinks(`al_lte,${SOS_FIELDS}`)[0]?.type).toBe('sos');
  });

  test('the SOS bit of a position raises no SOS', () => {
    expect(buildUplinks(`UD,${SOS_FIELDS}`).map(({ type }) => type)).not.toContain('sos');
  });

  test.each([
    ['12.6', 13, false],
    ['0.0', 30, true],
    ['-66', 30, true],
  ])('the last field %s gives acc=%i and isAccuracyAssumed=%s', (lastField, acc, isAccuracyAssumed) => {
    expect(buildUplinks(`UD,${SOS_FIELDS.with(-1, lastField)}`)[0]).toMatchObject({ acc, isAccuracyAssumed });
  });

  test('the wrist bit alone reports no removal', () => {
    expect(buildUplinks(`UD,${formatReport({ status: '00000008' })}`)).toMatchObject([{ type: 'location' }]);
  });

  test('an unchanged status gives no second uplink', () => {
    const builder = new UplinkBuilder(IMEI);
    const content = `UD,${formatReport({ hasFix: false })}`;
    buildUplinks(content, builder);

    expect(buildUplinks(content, builder)).toEqual([]);
  });
});

describe('voice chunks', () => {
  function buildChunk(chunkNumber: number, text: string, fileName = 'clip'): VoiceChunk {
    return { kind: 'voice_chunk', fileName, chunkNumber, chunkCount: 3, bytes: Buffer.from(text) };
  }

  function assembleClip(chunks: VoiceChunk[]) {
    const assembler = new VoiceAssembler();
    return String(chunks.map((chunk) => assembler.addChunk(chunk)).at(-1));
  }

  test('a repeated chunk is used once', () => {
    expect(assembleClip([buildChunk(1, 'a'), buildChunk(2, 'b'), buildChunk(2, 'b'), buildChunk(3, 'c')])).toBe('abc');
  });

  test('a chunk after a missing one is refused', () => {
    expect(() => assembleClip([buildChunk(1, 'a'), buildChunk(3, 'c')])).toThrow('expected 2, received 3');
  });

  test('the chunks of two files are not joined', () => {
    expect(() => assembleClip([buildChunk(1, 'a'), buildChunk(2, 'b', 'other')])).toThrow('expected 1, received 2');
  });

  test('a clip beyond 128 KiB is refused', () => {
    const text = 'x'.repeat(50_000);

    expect(() => assembleClip([1, 2, 3].map((chunkNumber) => buildChunk(chunkNumber, text)))).toThrow('too large');
  });
});
