import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { VoiceQuerySchema } from './chat';
import { buildWaveform, WAVEFORM_LENGTH } from './waveform';

test('levels are scaled so that the loudest is 100', () => {
  const waveform = buildWaveform([0.1, 0.4]);

  expect([waveform.at(0), waveform.at(-1)]).toEqual([25, 100]);
});

test('no levels give a flat waveform', () => {
  expect(buildWaveform([])).toEqual(Array(WAVEFORM_LENGTH).fill(0));
});

test('the server accepts the waveform of any recording', () => {
  const levelsArbitrary = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 600, size: 'max' });

  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      const waveform = buildWaveform(levels);

      expect(v.parse(VoiceQuerySchema, { waveform: waveform.join() })).toEqual({ waveform });
    }),
  );
});
