import type { AppEvent } from '@family-safety/contract/app-socket';
import type { AppThunk } from '../../store/store';
import { commandsApi } from './commands.api';
import { mergeCommands } from './merge-commands';

export function applyCommandEvent(event: AppEvent): AppThunk {
  return (dispatch, getState) => {
    if (event.type !== 'command_updated') return;
    const { command } = event;
    const { data: cachedCommands } = commandsApi.endpoints.listCommands.select(command.deviceId)(getState());
    if (cachedCommands) {
      const commands = mergeCommands(cachedCommands, [command]);
      dispatch(commandsApi.util.updateQueryData('listCommands', command.deviceId, () => commands));
    } else {
      // The first fetch has failed, or is in flight and may predate the event.
      dispatch(commandsApi.util.invalidateTags([{ type: 'Commands', id: command.deviceId }]));
    }
  };
}
