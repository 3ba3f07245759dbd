import { addMilliseconds, DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { SosUplinkSchema } from '@family-safety/contract/sos';
import { WatchPositionSchema } from '@family-safety/contract/watch-frame';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { DEFAULT_START_TIME as NOW } from '../../../test/fake-clock';
import { parseLocationReport } from '../locations/parse-location-report';
import { parseSosPress } from './parse-sos-press';

function parseFields(fields: object) {
  return parseSosPress(v.parse(SosUplinkSchema, { type: 'sos', ...fields }), NOW);
}

test('a late SOS keeps the time of its press', () => {
  const pressedAt = addMilliseconds(NOW, -10 * MINUTE_MS);

  expect(parseFields({ t: pressedAt.toISOString() }).pressedAt).toEqual(pressedAt);
});

test.for([
  ['malformed', 'yesterday'],
  ['in the future', addMilliseconds(NOW, DAY_MS).toISOString()],
  ['from a clock that was never set', '1970-01-01T00:00:00Z'],
])("a time that is %s is replaced by the server's", ([, t]) => {
  expect(parseFields({ t }).pressedAt).toEqual(NOW);
});

test('any field values give either no position or a valid location report', () => {
  const coordinate = fc.oneof(fc.jsonValue(), fc.constant(0), fc.double({ min: -200, max: 200 }));
  const time = fc.oneof(
    fc.jsonValue(),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );
  const fields = {
    id: fc.jsonValue(),
    t: time,
    lat: coordinate,
    lng: coordinate,
    acc: coordinate,
    src: fc.jsonValue(),
  };

  fc.assert(
    fc.property(fc.record(fields, { requiredKeys: [] }), (values) => {
      const { position } = parseFields(values);
      if (!position) return;

      const report = { type: 'location', ...v.parse(WatchPositionSchema, position) } as const;
      expect(() => parseLocationReport('device', report, NOW)).not.toThrow();
    }),
  );
});
