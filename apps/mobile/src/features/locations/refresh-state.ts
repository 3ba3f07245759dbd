import type { CommandProgress } from '../commands/use-command';

export type RefreshState = 'idle' | 'queued' | 'locating' | 'updated' | 'failed' | 'unanswered';

/** The state of "Refresh location". A new location ends the refresh, whether or not the watch answers the command. */
export function getRefreshState(
  { isSending, command, hasTimeoutElapsed }: CommandProgress,
  hasNewLocation: boolean,
): RefreshState {
  if (isSending) return 'queued';
  if (!command) return 'idle';
  if (hasNewLocation) return hasTimeoutElapsed ? 'idle' : 'updated';

  switch (command.state) {
    case 'queued':
      return hasTimeoutElapsed ? 'unanswered' : 'queued';
    case 'sent':
      return hasTimeoutElapsed ? 'unanswered' : 'locating';
    case 'done':
      return hasTimeoutElapsed ? 'failed' : 'locating';
    case 'failed':
      return 'failed';
    case 'expired':
      return 'unanswered';
  }
}
