import { SECOND_MS } from '@family-safety/contract/time';
import { expect, test, vi } from 'vitest';
import { startTestWatch } from '../test/test-watch';
import { SOS_DIAL_DELAY_MS, SOS_DIAL_DURATION_MS } from './sos';

function buildContact(name: string, isSos: boolean) {
  return { id: crypto.randomUUID(), name, phone: '+84901234567', relation: 'Family', isSos };
}

function startWatch() {
  const { watch, ...connection } = startTestWatch();
  const contacts = [buildContact('Coach', false), buildContact('Mum', true), buildContact('Grandma', true)];
  watch.settings.store.setState({ contacts });
  return { sos: watch.sos, ...connection };
}

test.for([
  { elapsedMs: 30 * SECOND_MS - 1, expectedName: undefined },
  { elapsedMs: 30 * SECOND_MS, expectedName: 'Mum' },
  { elapsedMs: SOS_DIAL_DELAY_MS + SOS_DIAL_DURATION_MS, expectedName: 'Grandma' },
])('$elapsedMs ms after an unacknowledged SOS, the dialed contact is $expectedName', ({ elapsedMs, expectedName }) => {
  const { sos } = startWatch();

  sos.pressButton();
  vi.advanceTimersByTime(elapsedMs);

  expect(sos.store.getState().dialedContact?.name).toBe(expectedName);
});

test('an acknowledged SOS dials nobody', async () => {
  const { sos, acceptConnection, emitFrame } = startWatch();
  acceptConnection();
  sos.pressButton();

  emitFrame({ ack: sos.store.getState().pendingPress?.id, ok: true });
  await vi.advanceTimersByTimeAsync(SOS_DIAL_DELAY_MS);

  expect(sos.store.getState()).toMatchObject({ isDelivered: true, dialedContact: null });
});
