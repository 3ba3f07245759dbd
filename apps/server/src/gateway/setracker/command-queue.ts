import { addMilliseconds, SECOND_MS } from '@family-safety/contract/time';
import type { Clock } from '../../clock';
import { readKeyword } from './frame';

export const ECHO_TIMEOUT_MS = 30 * SECOND_MS;

const ROUND_TRIP_MS = 500;

/** 32 kbit/s, as on a 2G network. */
const TRANSFER_BYTES_PER_MS = 4;

export type CommandOutcome = 'accepted' | 'refused' | 'unanswered';

interface QueuedCommand {
  content: string;
  /** Set by `startTimeouts`. */
  deadline?: Date;
  resolve: (outcome: CommandOutcome) => void;
}

/** The commands of one keyword, oldest first. */
interface KeywordQueue {
  unsent: QueuedCommand[];
  outstanding: QueuedCommand[];
  /** Until then, an outstanding command delays the next one. */
  echoExpectedAt: Date;
}

/** A watch can echo these two commands with another numeric suffix than it received. */
function normalizeKeyword(keyword: string): string {
  return keyword.toUpperCase().replace(/^(SOS|SILENCETIME)\d$/, '$1');
}

/**
 * An echo names only a keyword, so it settles the oldest outstanding command of that keyword. The next command of the
 * keyword is written when the echo has arrived or is overdue, so a missing echo does not block it.
 */
export class CommandQueue {
  private readonly queuesByKeyword = new Map<string, KeywordQueue>();
  private isClosed = false;

  constructor(
    private readonly clock: Pick<Clock, 'now'>,
    private readonly writeCommand: (content: string) => void,
  ) {}

  /** Enqueues all of `contents` synchronously. Resolves with the first outcome that is not `accepted`, if any. */
  async send(contents: string[]): Promise<CommandOutcome> {
    if (this.isClosed) return 'unanswered';
    for (const pendingOutcome of contents.map((content) => this.enqueue(content))) {
      const outcome = await pendingOutcome;
      if (outcome !== 'accepted') return outcome;
    }
    return 'accepted';
  }

  /** Called for each frame from the watch. Until then a missing echo can mean a loss of signal, which TCP outlasts. */
  startTimeouts(): void {
    for (const { outstanding } of this.queuesByKeyword.values()) {
      for (const command of outstanding) command.deadline ??= addMilliseconds(this.clock.now(), ECHO_TIMEOUT_MS);
    }
  }

  handleEcho(echoedKeyword: string, isAccepted: boolean): void {
    const keyword = normalizeKeyword(echoedKeyword);
    const queue = this.queuesByKeyword.get(keyword);
    if (!queue) return;
    queue.outstanding.shift()?.resolve(isAccepted ? 'accepted' : 'refused');
    this.advanceQueue(keyword, queue);
  }

  runTimers(now: Date): void {
    for (const [keyword, queue] of this.queuesByKeyword) {
      const { outstanding } = queue;
      while (outstanding[0]?.deadline && outstanding[0].deadline <= now) outstanding.shift()?.resolve('unanswered');
      this.advanceQueue(keyword, queue);
    }
  }

  close(): void {
    this.isClosed = true;
    for (const { outstanding, unsent } of this.queuesByKeyword.values()) {
      for (const command of [...outstanding, ...unsent]) command.resolve('unanswered');
    }
    this.queuesByKeyword.clear();
  }

  private enqueue(content: string): Promise<CommandOutcome> {
    const keyword = normalizeKeyword(readKeyword(content));
    const queue = this.queuesByKeyword.get(keyword) ?? {
      unsent: [],
      outstanding: [],
      echoExpectedAt: this.clock.now(),
    };
    this.queuesByKeyword.set(keyword, queue);
    return new Promise((resolve) => {
      queue.unsent.push({ content, resolve });
      this.advanceQueue(keyword, queue);
    });
  }

  private advanceQueue(keyword: string, queue: KeywordQueue): void {
    const now = this.clock.now();
    if (queue.outstanding.length > 0 && queue.echoExpectedAt > now) return;
    const command = queue.unsent.shift();
    if (command) {
      queue.outstanding.push(command);
      queue.echoExpectedAt = addMilliseconds(now, ROUND_TRIP_MS + command.content.length / TRANSFER_BYTES_PER_MS);
      this.writeCommand(command.content);
    } else if (queue.outstanding.length === 0) {
      this.queuesByKeyword.delete(keyword);
    }
  }
}
