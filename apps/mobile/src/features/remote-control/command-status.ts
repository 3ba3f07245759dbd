import { COMMAND_TIMEOUT_MS, type Command, type CommandState } from '@family-safety/contract/commands';

/** How long after `expiresAt` a command's outcome stays on screen. */
const OUTCOME_DURATION_MS = COMMAND_TIMEOUT_MS;

export type CommandStatus = 'idle' | 'sending' | CommandState;

export function getCommandStatus(command: Command | undefined, now: Date): CommandStatus {
  if (!command) return 'idle';
  if (command.state === 'queued' || command.state === 'sent') return command.state;
  if (command.type === 'power_off' && command.state === 'done') return 'idle';

  const timeSinceExpiryMs = now.getTime() - Date.parse(command.expiresAt);
  if (timeSinceExpiryMs > OUTCOME_DURATION_MS) return 'idle';
  const isAwaitingUpload = command.type === 'photo' && command.state === 'done' && command.resultUrl === null;
  if (isAwaitingUpload) return timeSinceExpiryMs < 0 ? 'sent' : 'failed';
  return command.state;
}
