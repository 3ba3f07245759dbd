import { MAX_UNACKNOWLEDGED_REPORTS, type Uplink, type UplinkResult } from '@family-safety/contract/watch-protocol';

interface QueuedUplink {
  uplink: Uplink & { id: string };
  resultListeners: ((result: UplinkResult) => void)[];
}

/** Keeps each uplink until the server has answered it, and limits the number of unacknowledged location reports. */
export class UplinkQueue {
  /** By `id`, in order of submission. */
  private readonly reports = new Map<string, QueuedUplink>();
  private readonly sosUplinks = new Map<string, QueuedUplink>();
  private readonly otherUplinks = new Map<string, QueuedUplink>();
  private readonly sentIds = new Set<string>();

  /** An uplink whose `id` is already queued shares the result of the queued one. */
  add(uplink: Uplink): Promise<UplinkResult> {
    const id = uplink.id ?? crypto.randomUUID();
    const queue = this.selectQueue(uplink.type);
    const queuedUplink = queue.get(id) ?? { uplink: { ...uplink, id }, resultListeners: [] };
    queue.set(id, queuedUplink);
    return new Promise((resolve) => queuedUplink.resultListeners.push(resolve));
  }

  /** Returns the uplinks to transmit now, and marks them as sent. An SOS is first, and location reports are last. */
  takeSendable(): Uplink[] {
    const uplinks = [...this.sosUplinks.values(), ...this.otherUplinks.values(), ...this.listOldestReports()]
      .map(({ uplink }) => uplink)
      .filter(({ id }) => !this.sentIds.has(id));
    for (const { id } of uplinks) this.sentIds.add(id);
    return uplinks;
  }

  settle(id: string, result: UplinkResult): void {
    for (const queue of [this.reports, this.sosUplinks, this.otherUplinks]) {
      for (const listener of queue.get(id)?.resultListeners ?? []) listener(result);
      queue.delete(id);
    }
    this.sentIds.delete(id);
  }

  /** Makes every unanswered uplink sendable again. */
  markAllUnsent(): void {
    this.sentIds.clear();
  }

  hasSos(): boolean {
    return this.sosUplinks.size > 0;
  }

  markSosUnsent(): void {
    for (const id of this.sosUplinks.keys()) this.sentIds.delete(id);
  }

  private selectQueue(type: Uplink['type']): Map<string, QueuedUplink> {
    if (type === 'location') return this.reports;
    return type === 'sos' ? this.sosUplinks : this.otherUplinks;
  }

  private listOldestReports(): QueuedUplink[] {
    const oldestReports: QueuedUplink[] = [];
    for (const report of this.reports.values()) {
      if (oldestReports.length === MAX_UNACKNOWLEDGED_REPORTS) break;
      oldestReports.push(report);
    }
    return oldestReports;
  }
}
