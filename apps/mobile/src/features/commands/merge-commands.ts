import type { Command, CommandState } from '@family-safety/contract/commands';

const STAGE_INDEXES: Record<CommandState, number> = { queued: 0, sent: 1, done: 2, failed: 2, expired: 2 };

/** A photo's `resultUrl` can follow the state `done`. */
function getStageIndex({ state, resultUrl }: Command): number {
  return STAGE_INDEXES[state] + (resultUrl === null ? 0 : 1);
}

/**
 * Returns each command once, in its most advanced state, newest first. A state never reverts on the server, so the
 * result does not depend on the order in which responses and events arrive.
 */
export function mergeCommands(cachedCommands: Command[], receivedCommands: Command[]): Command[] {
  const commandsById = new Map<string, Command>();
  for (const command of [...cachedCommands, ...receivedCommands]) {
    const knownCommand = commandsById.get(command.id);
    if (!knownCommand || getStageIndex(command) > getStageIndex(knownCommand)) {
      commandsById.set(command.id, command);
    }
  }
  return [...commandsById.values()].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}
