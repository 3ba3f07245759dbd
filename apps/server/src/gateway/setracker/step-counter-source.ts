import type { Heartbeat, ReportMessage } from './decode-message';

/**
 * Selects the step counter that each heartbeat of one connection records. Some firmware sends a bare `LK`, and has the
 * counter only in its reports. The two sources are never mixed, because a lower value would count as a restart.
 */
export class StepCounterSource {
  private hasHeartbeatCounter = false;
  private reportCounter?: number;

  /** Ignores the outdated value of a backlog, and 0, which a model without a pedometer sends in every report. */
  addReport({ kind, stepCounter }: ReportMessage): void {
    if (kind !== 'backlog' && stepCounter) this.reportCounter = stepCounter;
  }

  selectCounter({ stepCounter }: Heartbeat): number | undefined {
    this.hasHeartbeatCounter ||= stepCounter !== undefined;
    return this.hasHeartbeatCounter ? stepCounter : this.reportCounter;
  }
}
