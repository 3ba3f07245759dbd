import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SignalChannel } from './signal-channel';

test('after one heartbeat every signal has arrived once and in order, whatever was lost or duplicated', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 2 }), { minLength: 1 }), (deliveryCounts) => {
      const signals = deliveryCounts.map((_, index) => ({ type: 'offer', sdp: String(index) }) as const);
      const remainingCounts = [...deliveryCounts];
      const receivedSignals = [];
      const receiver = new SignalChannel('call-id', (frame) => sender.receiveFrame(frame));
      const sender = new SignalChannel('call-id', (frame) => {
        const deliveryCount = remainingCounts.shift() ?? 1;
        for (let count = 0; count < deliveryCount; count += 1) receivedSignals.push(receiver.receiveFrame(frame));
      });

      for (const signal of signals) sender.sendSignal(signal);
      receiver.sendHeartbeat(false);

      expect(receivedSignals.filter((signal) => signal !== null)).toEqual(signals);
    }),
  );
});
