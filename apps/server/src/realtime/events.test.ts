import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PAYLOAD_BYTES, serializeEvents, type ServerEvent } from './events';

const eventLists = fc.array(
  fc.nat(2000).map((length): ServerEvent => ({ type: 'downlink_pending', imei: 'ả'.repeat(length) })),
  { minLength: 1, maxLength: 20 },
);

test('no payload exceeds the byte limit of NOTIFY', () => {
  fc.assert(
    fc.property(eventLists, (events) => {
      const byteCounts = serializeEvents(events).map((payload) => Buffer.byteLength(payload));

      expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTES);
    }),
  );
});

test('the payloads contain every event in order', () => {
  fc.assert(
    fc.property(eventLists, (events) => {
      expect(serializeEvents(events).flatMap((payload) => JSON.parse(payload))).toEqual(events);
    }),
  );
});
