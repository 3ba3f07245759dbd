import { SECOND_MS } from '@family-safety/contract/time';
import { expect, test } from 'vitest';
import { createFakeClock } from '../../../test/fake-clock';
import { CommandQueue, ECHO_TIMEOUT_MS } from './command-queue';

function createQueue() {
  const clock = createFakeClock();
  const writtenCommands: string[] = [];
  const queue = new CommandQueue(clock, (content) => writtenCommands.push(content));
  clock.repeat(SECOND_MS, async () => queue.runTimers(clock.now()));
  return { queue, clock, writtenCommands };
}

test('a command waits only for the echo of its own keyword', () => {
  const { queue, writtenCommands } = createQueue();

  void queue.send(['MESSAGE,1', 'MESSAGE,2', 'CR']);

  expect(writtenCommands).toEqual(['MESSAGE,1', 'CR']);
});

test('an echo releases the next command at once', () => {
  const { queue, writtenCommands } = createQueue();
  void queue.send(['MESSAGE,1', 'MESSAGE,2']);

  queue.handleEcho('MESSAGE', true);

  expect(writtenCommands).toEqual(['MESSAGE,1', 'MESSAGE,2']);
});

test.for([
  { byteCount: 400, elapsedS: 1, expectedCount: 2 },
  { byteCount: 24_000, elapsedS: 6, expectedCount: 1 },
  { byteCount: 24_000, elapsedS: 7, expectedCount: 2 },
])(
  'without an echo, $expectedCount commands of $byteCount bytes are written in $elapsedS s',
  async ({ byteCount, elapsedS, expectedCount }) => {
    const { queue, clock, writtenCommands } = createQueue();
    const content = 'TK,'.padEnd(byteCount, 'x');
    void queue.send([content, content]);

    await clock.advance(elapsedS * SECOND_MS);

    expect(writtenCommands).toHaveLength(expectedCount);
  },
);

test('a late echo settles only the older of two outstanding commands', async () => {
  const { queue, clock } = createQueue();
  const outcomes = Promise.all([queue.send(['MESSAGE,1']), queue.send(['MESSAGE,2'])]);
  await clock.advance(SECOND_MS);

  queue.startTimeouts();
  queue.handleEcho('MESSAGE', true);
  await clock.advance(ECHO_TIMEOUT_MS);

  expect(await outcomes).toEqual(['accepted', 'unanswered']);
});

test('closing settles outstanding and unsent commands', async () => {
  const { queue } = createQueue();
  const outcomes = Promise.all([queue.send(['CR']), queue.send(['CR'])]);

  queue.close();

  expect(await outcomes).toEqual(['unanswered', 'unanswered']);
});
