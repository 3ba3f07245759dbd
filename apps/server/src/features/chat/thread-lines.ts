import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/database';
import { lockDeviceRow } from '../devices/devices.queries';
import { appendMessage, type MessageContent, type MessageEnvelope } from './append-message';

type ThreadLine =
  | { type: 'points'; points: number; note: string | null }
  /** `durationS` is null for a call that was not answered. */
  | { type: 'call'; kind: 'voice' | 'video'; durationS: number | null };

function buildLineContent(line: ThreadLine): MessageContent {
  if (line.type === 'points') return { kind: 'points', points: line.points, body: line.note };
  return { kind: `${line.kind}_call`, durationS: line.durationS };
}

/** Records points or an ended call in a thread. A line causes no push, and is not sent to the watch. */
export async function appendThreadLine(
  transaction: Transaction,
  envelope: Omit<MessageEnvelope, 'id'>,
  line: ThreadLine,
): Promise<void> {
  const device = await lockDeviceRow(transaction, envelope.deviceId);
  await appendMessage(transaction, device, { ...envelope, id: randomUUID() }, buildLineContent(line));
}
