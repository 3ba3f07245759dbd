import { COMMAND_TIMEOUT_MS, type CommandType } from '@family-safety/contract/commands';
import type { Device } from '@family-safety/contract/devices';
import { useState } from 'react';
import { playSelectionHaptic } from '../../design/haptics';
import { formatAge } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import { useCommand } from '../commands/use-command';
import { useFormatMember } from '../family/use-format-member';
import { getCommandStatus, type CommandStatus } from './command-status';

export type RemoteCommandType = Exclude<CommandType, 'locate'>;

export interface RemoteCommand {
  type: RemoteCommandType;
  status: CommandStatus;
  isInProgress: boolean;
  /** "Requested by Grandma 2 min ago", for the command that `status` describes. */
  attribution: string | undefined;
  /** False while the phone is offline or the watch is powered off. */
  canSend: boolean;
  /** Why the server refused the last request of this component. */
  error: unknown;
  sendCommand: () => void;
}

/** Sends a command, and follows the newest one of its type, whichever member requested it. */
export function useRemoteCommand(device: Device, type: RemoteCommandType): RemoteCommand {
  const control = useCommand({ deviceId: device.id, type, timeoutMs: COMMAND_TIMEOUT_MS });
  const [hasSent, setHasSent] = useState(false);
  const formatMember = useFormatMember();
  const now = useNow();
  const canSend = control.canSend && device.poweredOff === null;
  const command = control.isSending ? undefined : control.newestCommand;
  const lastKnownStatus = control.isSending ? 'sending' : getCommandStatus(command, now);
  // An offline phone receives no events, and a powered-off watch sends no answer.
  const status = canSend ? lastKnownStatus : 'idle';

  return {
    type,
    status,
    isInProgress: status === 'sending' || status === 'queued' || status === 'sent',
    attribution: command && `Requested by ${formatMember(command.requestedBy)} ${formatAge(command.createdAt, now)}`,
    canSend,
    error: hasSent ? control.error : undefined,
    sendCommand: () => {
      playSelectionHaptic();
      setHasSent(true);
      control.sendCommand();
    },
  };
}
