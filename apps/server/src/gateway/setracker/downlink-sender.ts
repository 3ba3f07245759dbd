import type { ChatEvent } from '@family-safety/contract/chat';
import type { CommandType } from '@family-safety/contract/commands';
import type { Downlink, WatchCommand, WatchEvent } from '@family-safety/contract/watch-protocol';
import pLimit from 'p-limit';
import { deriveShortId } from '../../features/devices/watch-identity';
import type { WatchConnection } from '../watch-connection';
import type { CommandOutcome, CommandQueue } from './command-queue';
import { encodeErasureCommands, encodePoints } from './encode-settings';
import { encodeTextCommands } from './encode-text';
import { encodeVoiceCommands } from './encode-voice';
import type { MediaTransfer } from './media-transfer';
import type { SetrackerDependencies } from './setracker-dependencies';
import type { SettingsSender } from './settings-sender';

const KEYWORDS_BY_COMMAND_TYPE: Record<CommandType, string> = {
  locate: 'CR',
  ring: 'FIND',
  photo: 'rcapture',
  power_off: 'POWEROFF',
};

interface DownlinkChannel {
  connection: WatchConnection;
  commands: CommandQueue;
  settingsSender: SettingsSender;
  media: MediaTransfer;
  /** Bypasses `commands`. */
  writeCommand: (content: string) => void;
}

/** Sends the downlinks of one connection as commands, and turns their echoes into `ack` and `chat_receipt` uplinks. */
export class DownlinkSender {
  /** Keeps a text from overtaking a voice clip that is being transcoded. */
  private readonly encodeSequentially = pLimit(1);

  constructor(
    private readonly dependencies: SetrackerDependencies,
    private readonly channel: DownlinkChannel,
  ) {}

  /** Never rejects. What the watch has not acknowledged is sent again on its next connection. */
  async send(downlink: Downlink): Promise<void> {
    try {
      if ('cmd' in downlink) await this.sendCommand(downlink);
      else if ('type' in downlink) await this.sendEvent(downlink);
    } catch (error) {
      this.dependencies.logger.error({ err: error }, 'SeTracker downlink failed');
    }
  }

  private async sendCommand(command: WatchCommand): Promise<void> {
    const { commands, settingsSender, media, writeCommand } = this.channel;
    switch (command.cmd) {
      case 'bind':
        // Nothing depends on this echo. If it were awaited and missing, it would consume that of the first chat message.
        if (command.code) encodeTextCommands(command.code).forEach(writeCommand);
        return this.erasePreviousFamilyData();
      case 'sync_settings':
        return this.acknowledgeCommand(command.id, await settingsSender.sendSettings(command.settings));
      case 'photo':
        // A watch can echo this command and never send a photo, so only the photo completes it.
        media.expectPhoto(command.id);
        await commands.send([KEYWORDS_BY_COMMAND_TYPE.photo]);
        return;
      default:
        return this.acknowledgeCommand(command.id, await commands.send([KEYWORDS_BY_COMMAND_TYPE[command.cmd]]));
    }
  }

  /** Ignores the events for which the protocol has no command. */
  private async sendEvent(event: WatchEvent): Promise<void> {
    if (event.type === 'authenticated') await this.sendTimeZone();
    else if (event.type === 'chat') await this.sendChatMessage(event);
    else if (event.type === 'points') await this.channel.commands.send([encodePoints(event.balance)]);
    else if (event.type === 'bind_result' && !event.isBound) this.eraseFamilyData();
  }

  private async acknowledgeCommand(commandId: string, outcome: CommandOutcome): Promise<void> {
    if (outcome === 'unanswered') return;
    await this.channel.connection.receive({ type: 'ack', ack: commandId, ok: outcome === 'accepted' });
  }

  private async sendTimeZone(): Promise<void> {
    const { connection, settingsSender } = this.channel;
    const timeZone = connection.watch && (await this.dependencies.findTimeZone(connection.watch.deviceId));
    if (timeZone) settingsSender.sendInitialOffset(timeZone);
  }

  private async encodeChatMessage({ senderName, body, mediaUrl }: ChatEvent): Promise<string[]> {
    return mediaUrl
      ? encodeVoiceCommands(await this.channel.media.loadVoiceAsAmr(mediaUrl))
      : encodeTextCommands([senderName, body].filter(Boolean).join(': '));
  }

  private async sendChatMessage(message: ChatEvent): Promise<void> {
    const { connection, commands } = this.channel;
    const contents = await this.encodeSequentially(() =>
      connection.isClosed ? null : this.encodeChatMessage(message),
    );
    if (contents && (await commands.send(contents)) === 'accepted') {
      await connection.receive({ type: 'chat_receipt', messageId: message.messageId, status: 'delivered' });
    }
  }

  /** A new bind request can precede the connection at which the watch would have been erased. */
  private async erasePreviousFamilyData(): Promise<void> {
    const { connection, writeCommand } = this.channel;
    const needsErasure = await this.dependencies.hasPendingErasure(deriveShortId(connection.identity.imei));
    if (needsErasure && !connection.watch) encodeErasureCommands().forEach(writeCommand);
  }

  /** The connection closes next, so no command can wait for an echo. */
  private eraseFamilyData(): void {
    const { connection, writeCommand } = this.channel;
    if (!connection.watch) return;
    for (const content of encodeErasureCommands()) writeCommand(content);
  }
}
