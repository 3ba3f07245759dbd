import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FramePacer, MAX_TASKS_PER_ITERATION } from './frame-pacer';

const BACKLOG_LENGTH = 2 * MAX_TASKS_PER_ITERATION + 1;

/** Gives each text a decoder of its own. The result fills with `[decoderIndex, text]` as the frames are decoded. */
function scheduleUplinks(pacer: FramePacer, texts: string[]) {
  const decodedFrames: [number, string][] = [];
  for (const [decoderIndex, text] of texts.entries()) {
    pacer.scheduleUplink({ decodeFrame: (decodedText) => decodedFrames.push([decoderIndex, decodedText]) }, text);
  }
  return decodedFrames;
}

/** The pacer requests its iteration in a microtask, so this request has to follow the pending microtasks. */
async function runIteration() {
  await Promise.resolve();
  await setImmediate();
}

test('an iteration decodes at most MAX_TASKS_PER_ITERATION frames', async () => {
  const decodedFrames = scheduleUplinks(new FramePacer(), Array(BACKLOG_LENGTH).fill('{}'));

  await runIteration();

  expect(decodedFrames).toHaveLength(MAX_TASKS_PER_ITERATION);
});

test('an iteration decodes one frame while an SOS is pending', async () => {
  const pacer = new FramePacer();
  pacer.pendingSosCount = 1;
  const decodedFrames = scheduleUplinks(pacer, ['{}', '{}']);

  await runIteration();

  expect(decodedFrames).toHaveLength(1);
});

test('a backlog reaches its decoders unchanged and in order', async () => {
  const backlog = fc.array(fc.string({ unit: 'binary' }), { minLength: BACKLOG_LENGTH, maxLength: BACKLOG_LENGTH });

  await fc.assert(
    fc.asyncProperty(backlog, async (texts) => {
      const pacer = new FramePacer();
      const decodedFrames = scheduleUplinks(pacer, texts);

      await new Promise((resolve) => pacer.scheduleUplink({ decodeFrame: resolve }, 'last'));

      expect(decodedFrames).toEqual([...texts.entries()]);
    }),
    { numRuns: 10 },
  );
});
