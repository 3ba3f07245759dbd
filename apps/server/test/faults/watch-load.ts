import { randomUUID } from 'node:crypto';
import type { Uplink } from '@family-safety/contract/watch-protocol';
import { expect } from 'vitest';
import { TOWN_CENTER } from '../factories';
import type { FamilyWithWatch } from '../scenarios';
import type { TestServer } from '../test-server';

export interface WatchLoad {
  /** One key for each acknowledged uplink, in the format of `listStoredKeys`. */
  acknowledgedKeys: string[];
  /** Waits until each watch has had at least one more report, message and SOS acknowledged. */
  waitForProgress(): Promise<void>;
  /** Sends no further uplink, and waits until those that were sent have been acknowledged. */
  finish(): Promise<void>;
}

/** In each iteration, every watch sends a report, a message and an SOS at once, and waits for their acknowledgements. */
export function startWatchLoad(families: FamilyWithWatch[], startTime: Date): WatchLoad {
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

  async function runLoad(): Promise<void> {
    for (; isRunning; iteration += 1) await Promise.all(families.map(sendUplinks));
  }

  const finished = runLoad();
  return {
    acknowledgedKeys,
    async waitForProgress() {
      // The iteration in progress may have been acknowledged in part.
      await expect.poll(() => iteration, { timeout: 40_000 }).toBeGreaterThan(iteration + 1);
    },
    async finish() {
      isRunning = false;
      await finished;
    },
  };
}

/** One key for each stored point, message from a watch and SOS press. */
export async function listStoredKeys({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.$client.query<{ key: string }>(`
    SELECT device_id || ' location ' || (extract(epoch FROM recorded_at) * 1000)::bigint AS key FROM location_points
    UNION ALL
    SELECT device_id || ' chat ' || body FROM messages WHERE kind = 'text'
    UNION ALL
    SELECT device_id || ' sos ' || generate_series(1, (payload ->> 'pressCount')::int) FROM alerts WHERE type = 'sos'`);
  return rows.map(({ key }) => key);
}
