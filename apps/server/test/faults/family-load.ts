import { randomUUID } from 'node:crypto';
import type { Uplink } from '@family-safety/contract/watch-protocol';
import { expect, vi } from 'vitest';
import { buildTextInput } from '../chat';
import { TOWN_CENTER } from '../factories';
import type { FamilyWithWatch } from '../scenarios';
import type { TestServer } from '../test-server';

const RECOVERY_TIMEOUT_MS = 40_000;
const MESSAGE_RETRY_INTERVAL_MS = 250;

export interface FamilyLoad {
  /** One key for each acknowledged uplink and message from a phone, in the format of `listStoredKeys`. */
  acknowledgedKeys: string[];
  /** Waits until at least one more whole iteration has been acknowledged. */
  waitForProgress(): Promise<void>;
  /** Starts no further iteration, and waits until the current one has been acknowledged. */
  finish(): Promise<void>;
}

/**
 * In each iteration, every watch sends a report, a message and an SOS, and every admin a message, all at once.
 * The next iteration starts when all have been acknowledged.
 */
export function startFamilyLoad(families: FamilyWithWatch[], startTime: Date): FamilyLoad {
  const acknowledgedKeys: string[] = [];
  let iteration = 1;
  let isRunning = true;

  async function sendUplinks({ watch, deviceId }: FamilyWithWatch): Promise<void> {
    async function sendUplink(key: string, uplink: Uplink): Promise<void> {
      const { ok } = await watch.client.send(uplink);
      if (!ok) throw new Error(`Uplink refused: key=${key}`);
      acknowledgedKeys.push(`${deviceId} ${key}`);
    }

    const timeMs = startTime.getTime() + iteration;
    const t = new Date(timeMs).toISOString();
    const body = randomUUID();
    await Promise.all([
      sendUplink(`location ${timeMs}`, { type: 'location', t, ...TOWN_CENTER, acc: 20, src: 'gps', bat: 62 }),
      sendUplink(`chat ${body}`, { type: 'chat', body }),
      sendUplink(`sos ${iteration}`, { type: 'sos' }),
    ]);
  }

  /** Repeats a failed request with the same message id, as the app's outbox does. */
  async function sendAdminMessage({ admin, deviceId, devicePath }: FamilyWithWatch): Promise<void> {
    const input = buildTextInput(randomUUID());
    await vi.waitFor(() => admin.post(`${devicePath}/messages`, input), {
      timeout: RECOVERY_TIMEOUT_MS,
      interval: MESSAGE_RETRY_INTERVAL_MS,
    });
    acknowledgedKeys.push(`${deviceId} chat ${input.body}`);
  }

  async function runLoad(): Promise<void> {
    for (; isRunning; iteration += 1)
      await Promise.all([...families.map(sendUplinks), ...families.map(sendAdminMessage)]);
  }

  const finished = runLoad();
  return {
    acknowledgedKeys,
    async waitForProgress() {
      // The iteration in progress may have been acknowledged in part.
      await expect.poll(() => iteration, { timeout: RECOVERY_TIMEOUT_MS }).toBeGreaterThan(iteration + 1);
    },
    async finish() {
      isRunning = false;
      await finished;
    },
  };
}

/** One key for each stored point, text message and SOS press. */
export async function listStoredKeys({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.$client.query<{ key: string }>(`
    SELECT device_id || ' location ' || (extract(epoch FROM recorded_at) * 1000)::bigint AS key FROM location_points
    UNION ALL
    SELECT device_id || ' chat ' || body FROM messages WHERE kind = 'text'
    UNION ALL
    SELECT device_id || ' sos ' || generate_series(1, (payload ->> 'pressCount')::int) FROM alerts WHERE type = 'sos'`);
  return rows.map(({ key }) => key);
}
