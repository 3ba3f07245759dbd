import type { Message } from '@family-safety/contract/chat';
import { DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { buildInstant, OTHER_USER_ID } from '../../../test/factories';
import { buildMessage } from '../../../test/message-factory';
import { buildThreadItems } from './thread-items';

/** `overridesList` and the result are oldest first. */
function buildItems(overridesList: Partial<Message>[]) {
  const messages = overridesList.map((overrides, index) => buildMessage({ sequence: index + 1, ...overrides }));
  return buildThreadItems(messages.reverse(), [], (instant) => instant.slice(0, 10)).reverse();
}

test("a sender's consecutive messages of one minute form a group", () => {
  expect(buildItems([{ kind: 'text' }, { kind: 'voice' }, { kind: 'photo' }])).toMatchObject([
    { isFirstOfGroup: true, isLastOfGroup: false },
    { isFirstOfGroup: false, isLastOfGroup: false },
    { isFirstOfGroup: false, isLastOfGroup: true },
  ]);
});

test.each<[string, Partial<Message>]>([
  ['another sender', { senderType: 'user', senderId: OTHER_USER_ID }],
  ['another status', { status: 'read' }],
  ['another minute', { createdAt: buildInstant(MINUTE_MS) }],
  ['a call line', { kind: 'voice_call' }],
])('%s ends a group', (_difference, overrides) => {
  expect(buildItems([{}, overrides])).toMatchObject([{ isLastOfGroup: true }, { isFirstOfGroup: true }]);
});

test('only the first message of a day has a separator', () => {
  const items = buildItems([{ createdAt: buildInstant(-DAY_MS) }, {}, {}]);

  expect(items.map(({ separatorDate }) => separatorDate)).toEqual(['2027-01-11', '2027-01-12', null]);
});
