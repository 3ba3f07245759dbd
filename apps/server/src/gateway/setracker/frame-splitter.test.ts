import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeBytes } from './escaping';
import { encodeFrame, MAX_CONTENT_LENGTH } from './frame';
import { FrameSplitter } from './frame-splitter';

const HEADER = { vendor: '3G', wireId: '4700000017' };
const HEARTBEAT = '[3G*4700000017*0002*LK]';

const contentArbitrary = fc.uint8Array({ maxLength: 200 }).map((bytes) => `TK,${escapeBytes(bytes)}`);
const frameArbitrary = fc.record({
  vendor: fc.constantFrom('3G', 'SG', 'ZJ'),
  wireId: fc.stringMatching(/^(\d{10}|\d{15})$/),
  index: fc.option(fc.stringMatching(/^[0-9a-fA-F]{4}$/), { nil: undefined }),
  content: contentArbitrary,
});

function splitChunks(chunks: string[]) {
  const splitter = new FrameSplitter();
  const results = chunks.map((chunk) => splitter.push(chunk));
  const frames = results.flatMap((result) => result.frames);
  return { frames, contents: frames.map(({ content }) => content), faults: results.flatMap(({ faults }) => faults) };
}

function segmentStream(stream: string, offsets: number[]) {
  const startIndexes = [0, ...offsets.map((offset) => offset % (stream.length + 1)).sort((a, b) => a - b)];
  return startIndexes.map((startIndex, index) => stream.slice(startIndex, startIndexes[index + 1]));
}

test('encoded frames are recovered under any segmentation', () => {
  fc.assert(
    fc.property(fc.array(frameArbitrary), fc.array(fc.nat()), (frames, offsets) => {
      const stream = frames.map((frame) => encodeFrame(frame, frame.content)).join('');

      expect(splitChunks(segmentStream(stream, offsets))).toMatchObject({ frames, faults: [] });
    }),
  );
});

test('a frame with any declared length is recovered, and so is the next frame', () => {
  fc.assert(
    fc.property(contentArbitrary, fc.nat(300), fc.array(fc.nat()), (content, length, offsets) => {
      const stream = `[SG*4700000017*${length.toString(16).padStart(4, '0')}*${content}]${HEARTBEAT}`;

      expect(splitChunks(segmentStream(stream, offsets)).contents).toEqual([content, 'LK']);
    }),
  );
});

test('a frame is recovered after any garbage', () => {
  const garbageArbitrary = fc.string({ unit: fc.constantFrom('[', ']', '*', '3G', '0004', '\xff', '[3G*1*0019*') });

  fc.assert(
    fc.property(garbageArbitrary, fc.array(fc.nat()), (garbage, offsets) => {
      expect(splitChunks(segmentStream(garbage + HEARTBEAT, offsets)).contents.at(-1)).toBe('LK');
    }),
  );
});

test.each(['Cafe [5G]', 'Cafe ]', '[Cafe', ']['])('the Wi-Fi name "%s" does not end its frame', (wifiName) => {
  const content = `UD,1,${wifiName},02:00:5e:a0:1b:c1,-52`;

  expect(splitChunks([encodeFrame(HEADER, content)]).contents).toEqual([content]);
});

test('a frame with a wrong length and an unclosed bracket ends before the next header', () => {
  expect(splitChunks([`[SG*4700000017*0001*UD,[Cafe]${HEARTBEAT}`]).contents).toEqual(['UD,[Cafe', 'LK']);
});

test('a truncated frame is dropped when the next header arrives', () => {
  const result = splitChunks(['[3G*4700000017*00FE*UD,0403', HEARTBEAT]);

  expect(result).toMatchObject({ contents: ['LK'], faults: ['truncated_frame'] });
});

test('line breaks between frames are not a fault', () => {
  expect(splitChunks([`${HEARTBEAT}\r\n${HEARTBEAT}`])).toMatchObject({ contents: ['LK', 'LK'], faults: [] });
});

test('a frame of the maximum length is accepted', () => {
  const frame = encodeFrame(HEADER, 'x'.repeat(MAX_CONTENT_LENGTH));

  expect(splitChunks([frame.slice(0, -1), ']']).frames).toHaveLength(1);
});

test('a frame beyond the maximum length is discarded', () => {
  const result = splitChunks(['[3G*4700000017*FFFF*TK,', 'x'.repeat(70_000), ']']);

  expect(result).toMatchObject({ frames: [], faults: ['frame_too_long'] });
});

test('encrypted firmware is recognized when its prefix arrives byte by byte', () => {
  expect(splitChunks([...'\xffAQSH\x00\x2b']).faults).toEqual(['encrypted_firmware']);
});
