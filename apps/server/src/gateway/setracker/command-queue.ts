import { addMilliseconds, SECOND_MS } from '@family-safety/contract/time';
import type { Clock } from '../../clock';
import { readKeyword } from './frame';

export const ECHO_TIMEOUT_MS = 30 * SECOND_MS;

export type CommandOutcome = 'accepted' | 'refused' | 'unanswered';

interface QueuedCommand {
  content: string;
  /** Set by `startTimeouts`. */
  deadline?: Date;
  resolve: (outcome: CommandOutcome) => void;
}

/** A watch can echo these two commands with another numeric suffix than it received. */
function normalizeKeyword(keyword: string): string {
  return keyword.toUpperCase().replace(/^(SOS|SILENCETIME)\d$/, '$1');
}

/** An echo names only the keyword of its command, so one command of each keyword is outstanding at a time. */
export class CommandQueue {
  private readonly commandsByKeyword = new Map<string, QueuedCommand[]>();
  private isClosed = false;

  constructor(
    private readonly clock: Pick<Clock, 'now'>,
    private readonly writeCommand: (content: string) => void,
  ) {}

  /** Sends each of `contents` after the echo of the previous one, and stops at the first that is not accepted. */
  async send(contents: string[]): Promise<CommandOutcome> {
    for (const content of contents) {
      const outcome = this.isClosed ? 'unanswered' : await this.enqueue(content);
      if (outcome !== 'accepted') return outcome;
    }
    return 'accepted';
  }

  /** Called for each frame from the watch. Until then a missing echo can mean a loss of signal, which TCP outlasts. */
  startTimeouts(): void {
    for (const [command] of this.commandsByKeyword.values()) {
      if (command) command.deadline ??= addMilliseconds(this.clock.now(), ECHO_TIMEOUT_MS);
    }
  }

  handleEcho(keyword: string, isAccepted: boolean): void {
    this.settleOutstanding(normalizeKeyword(keyword), isAccepted ? 'accepted' : 'refused');
  }

  expireCommands(now: Date): void {
    for (const [keyword, [command]] of this.commandsByKeyword) {
      if (command?.deadline && command.deadline <= now) this.settleOutstanding(keyword, 'unanswered');
    }
  }

  close(): void {
    this.isClosed = true;
    for (const command of [...this.commandsByKeyword.values()].flat()) command.resolve('unanswered');
    this.commandsByKeyword.clear();
  }

  private enqueue(content: string): Promise<CommandOutcome> {
    const keyword = normalizeKeyword(readKeyword(content));
    const earlierCommands = this.commandsByKeyword.get(keyword) ?? [];
    return new Promise((resolve) => {
      this.commandsByKeyword.set(keyword, [...earlierCommands, { content, resolve }]);
      if (earlierCommands.length === 0) this.writeNext(keyword);
    });
  }

  private settleOutstanding(keyword: string, outcome: CommandOutcome): void {
    this.commandsByKeyword.get(keyword)?.shift()?.resolve(outcome);
    this.writeNext(keyword);
  }

  private writeNext(keyword: string): void {
    const command = this.commandsByKeyword.get(keyword)?.[0];
    if (command) this.writeCommand(command.content);
    else this.commandsByKeyword.delete(keyword);
  }
}
