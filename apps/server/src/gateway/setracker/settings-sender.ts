import type { SettingsDocument } from '@family-safety/contract/watch-settings';
import type { Clock } from '../../clock';
import type { CommandOutcome, CommandQueue } from './command-queue';
import {
  encodeOptionalCommands,
  encodeSettingsParts,
  encodeUtcOffset,
  getUtcOffsetHours,
  type SettingsPart,
} from './encode-settings';

/** Sends the settings of one connection. A watch knows no daylight-saving rules, so it also gets each new UTC offset. */
export class SettingsSender {
  private newestSettings?: SettingsDocument;
  private sentZone?: { timeZone: string; offsetHours: number };

  constructor(
    private readonly clock: Clock,
    private readonly commands: CommandQueue,
  ) {}

  /** The outcome is `accepted` if the watch has echoed every part. */
  async sendSettings(settings: SettingsDocument): Promise<CommandOutcome> {
    const now = this.clock.now();
    this.newestSettings = settings;
    this.sentZone = { timeZone: settings.timeZone, offsetHours: getUtcOffsetHours(settings.timeZone, now) };
    const pendingOutcomes = encodeSettingsParts(settings, now).map((part) => this.sendPart(part));
    void this.commands.send(encodeOptionalCommands(settings));

    const outcomes = await Promise.all(pendingOutcomes);
    if (outcomes.includes('refused')) return 'refused';
    return outcomes.includes('unanswered') ? 'unanswered' : 'accepted';
  }

  /** The offset can have changed while the watch was offline, so each connection starts with it. */
  sendInitialOffset(timeZone: string): void {
    if (!this.sentZone) this.sendOffsetIfChanged(timeZone);
  }

  refreshOffset(): void {
    if (this.sentZone) this.sendOffsetIfChanged(this.sentZone.timeZone);
  }

  private sendOffsetIfChanged(timeZone: string): void {
    const offsetHours = getUtcOffsetHours(timeZone, this.clock.now());
    if (offsetHours === this.sentZone?.offsetHours) return;
    this.sentZone = { timeZone, offsetHours };
    void this.sendPart(encodeUtcOffset(offsetHours));
  }

  private async sendPart({ commands, fallbackCommands }: SettingsPart): Promise<CommandOutcome> {
    const settings = this.newestSettings;
    const outcome = await this.commands.send(commands);
    // The echo of an outdated fallback could be mistaken for that of the newer document's command.
    const isOutdated = settings !== this.newestSettings;
    return outcome === 'unanswered' && fallbackCommands && !isOutdated ? this.commands.send(fallbackCommands) : outcome;
  }
}
