import { COMMAND_TIMEOUT_MS, type CommandType } from '@family-safety/contract/commands';
import type { Device } from '@family-safety/contract/devices';
import { useState } from 'react';
import { playSelectionHaptic } from '../../design/haptics';
import { useNow } from '../../formatting/use-now';
import { useCommand } from '../commands/use-command';
import { getCommandStatus, type CommandStatus } from './command-status';

export type RemoteCommandType = Exclude<CommandType, 'locate'>;

export interface RemoteCommand {
  type: RemoteCommandType;
  status: CommandStatus;
  isInProgress: boolean;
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
  const now = useNow();
  const canSend = control.canSend && device.poweredOff === null;
  const lastKnownStatus = control.isSending ? 'sending' : getCommandStatus(control.newestCommand, now);
  // An offline phone receives no events, and a powered-off watch sends no answer.
  const status = canSend ? lastKnownStatus : 'idle';

  return {
    type,
    status,
    isInProgress: status === 'sending' || status === 'queued' || status === 'sent',
    canSend,
    error: hasSent ? control.error : undefined,
    sendCommand: () => {
      playSelectionHaptic();
      setHasSent(true);
      control.sendCommand();
    },
  };
}
