import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { createSecretlessIdentity, deriveShortId } from '../../features/devices/watch-identity';
import { CommandQueue } from './command-queue';
import type { ConnectionLog } from './connection-log';
import { DownlinkSender } from './downlink-sender';
import { buildCommandHeader, encodeFrame, type Frame, type FrameHeader } from './frame';
import { MediaTransfer } from './media-transfer';
import type { SetrackerDependencies } from './setracker-dependencies';
import { SettingsSender } from './settings-sender';
import { UplinkReceiver } from './uplink-receiver';

const OFFSET_CHECK_INTERVAL_MS = MINUTE_MS;

export interface SessionSocket {
  log: ConnectionLog;
  write(data: string): void;
  close(): void;
}

/** The protocol state of a socket whose watch is known. */
export interface WatchSession {
  /** The two forms of the watch's id. */
  wireIds: string[];
  /** Never rejects. */
  handleFrame(frame: Frame): Promise<void>;
  runTimers(now: Date): void;
  close?(): void;
}

/** Connects the socket of a pending or bound watch to the features. */
export function openWatchSession(
  dependencies: SetrackerDependencies,
  socket: SessionSocket,
  imei: string,
  firstHeader: FrameHeader,
): WatchSession {
  const { connections, clock } = dependencies;
  const commandHeader = buildCommandHeader(firstHeader);
  const writeCommand = (content: string): void => socket.write(encodeFrame(commandHeader, content));
  const connection = connections.add(createSecretlessIdentity(imei, 'setracker'), {
    send: (downlink): void => void sender.send(downlink),
    close: () => socket.close(),
  });
  const commands = new CommandQueue(clock, writeCommand);
  const settingsSender = new SettingsSender(clock, commands);
  const media = new MediaTransfer(dependencies, connection);
  const sender = new DownlinkSender(dependencies, { connection, commands, settingsSender, media, writeCommand });
  const receiver = new UplinkReceiver(dependencies, { connection, commands, media, log: socket.log });
  let nextOffsetCheckAt = clock.now();

  return {
    wireIds: [imei, deriveShortId(imei)],

    handleFrame(frame) {
      return receiver.receive(frame, (reply) => {
        if (reply !== null) socket.write(encodeFrame(frame, reply));
      });
    },

    runTimers(now) {
      commands.runTimers(now);
      if (nextOffsetCheckAt > now) return;
      nextOffsetCheckAt = addMilliseconds(now, OFFSET_CHECK_INTERVAL_MS);
      settingsSender.refreshOffset();
    },

    close() {
      commands.close();
      connections.remove(connection);
    },
  };
}
