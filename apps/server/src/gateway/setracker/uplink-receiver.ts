import type { Uplink } from '@family-safety/contract/watch-protocol';
import pLimit from 'p-limit';
import { AppError } from '../../app-error';
import { recordStepCounter } from '../../features/health/step-counter.service';
import type { WatchConnection } from '../watch-connection';
import type { CommandQueue } from './command-queue';
import type { ConnectionLog } from './connection-log';
import { decodeMessage, type Heartbeat, type Message, type ReportMessage } from './decode-message';
import { encodeReply } from './encode-reply';
import type { Frame } from './frame';
import type { MediaTransfer } from './media-transfer';
import type { SetrackerDependencies } from './setracker-dependencies';
import { StepCounterSource } from './step-counter-source';
import { UplinkBuilder } from './uplink-builder';

interface UplinkChannel {
  connection: WatchConnection;
  commands: CommandQueue;
  media: MediaTransfer;
  log: ConnectionLog;
}

/** Passes the frames of one connection to the features. An alarm waits for no earlier frame. */
export class UplinkReceiver {
  private readonly uplinkBuilder: UplinkBuilder;
  private readonly stepCounterSource = new StepCounterSource();
  /** A step counter that is stored out of order would look like a restarted one. */
  private readonly runHeartbeatSequentially = pLimit(1);

  constructor(
    private readonly dependencies: SetrackerDependencies,
    private readonly channel: UplinkChannel,
  ) {
    this.uplinkBuilder = new UplinkBuilder(channel.connection.identity.imei);
  }

  /** Calls `sendReply` with the content of the reply, or null if there is none. Resolves after the commit, and never rejects. */
  async receive(frame: Frame, sendReply: (content: string | null) => void): Promise<void> {
    const { connection, commands } = this.channel;
    const message = decodeMessage(frame);
    connection.recordActivity();
    commands.startTimeouts();
    await connection.identityUpdated;
    const isBound = connection.watch !== null;
    const handlingResult = this.tryHandleMessage(message);
    // A watch sends no SOS while its heartbeat is unanswered, so that reply does not wait for the database.
    const isHandled = message.kind === 'heartbeat' || (await handlingResult);
    sendReply(encodeReply(message, { isHandled, isBound }));
    await handlingResult;
  }

  /** Resolves with false if `message` could not be stored. */
  private async tryHandleMessage(message: Message): Promise<boolean> {
    try {
      await this.handleMessage(message);
      return true;
    } catch (error) {
      this.channel.log.recordError(error);
      this.uplinkBuilder.resetStatus();
      return false;
    }
  }

  private async handleMessage(message: Message): Promise<void> {
    const { commands, media } = this.channel;
    switch (message.kind) {
      case 'heartbeat':
        return this.runHeartbeatSequentially(() => this.handleHeartbeat(message));
      case 'position':
      case 'backlog':
      case 'alarm':
        return this.handleReport(message);
      case 'voice':
        return media.storeVoice(message.bytes);
      case 'voice_chunk':
        return media.storeVoiceChunk(message);
      case 'photo':
        return media.storePhoto(message.bytes);
      case 'echo':
        commands.handleEcho(message.keyword, message.isAccepted);
        return;
      case 'bind_query':
      case 'notice':
        return;
    }
  }

  private async handleHeartbeat(heartbeat: Heartbeat): Promise<void> {
    const { database, clock, limitWrites } = this.dependencies;
    const { watch } = this.channel.connection;
    const stepCounter = this.stepCounterSource.selectCounter(heartbeat);
    await this.submitUplinks(heartbeat);
    if (!watch || stepCounter === undefined) return;
    await limitWrites(recordStepCounter, database, watch, stepCounter, clock.now());
  }

  private handleReport(report: ReportMessage): Promise<void> {
    const isReadable = report.recordedAt !== undefined && report.isSos !== undefined;
    if (!isReadable) this.channel.log.recordFault('unreadable_report');
    this.stepCounterSource.addReport(report);
    return this.submitUplinks(report);
  }

  private async submitUplinks(message: Heartbeat | ReportMessage): Promise<void> {
    if (!this.channel.connection.watch) return;
    const uplinks = this.uplinkBuilder.buildUplinks(message, this.dependencies.clock.now());
    await Promise.all(uplinks.map((uplink) => this.submitUplink(uplink)));
  }

  /** An uplink that a feature refuses counts as handled, because a repeat would be refused too. */
  private async submitUplink(uplink: Uplink): Promise<void> {
    try {
      await this.channel.connection.receive(uplink);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      this.channel.log.recordError(error);
    }
  }
}
