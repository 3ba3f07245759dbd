import fc from 'fast-check';
import { buildMessage } from '../../../test/message-factory';
import { mergeMessages, mergeNewestPage, truncatePage } from './message-pages';

function buildPage(sequences: number[], nextCursor: string | null = null) {
  return { items: sequences.map((sequence) => buildMessage({ sequence })), nextCursor };
}

test('a late response does not move a status backwards', () => {
  const messages = mergeMessages([buildMessage({ status: 'read' })], [buildMessage({ status: 'sent' })]);

  expect(messages).toMatchObject([{ status: 'read' }]);
});

test('the order in which messages arrive does not change the result', () => {
  const messageArbitrary = fc
    .record({ sequence: fc.integer({ min: 1, max: 5 }), status: fc.constantFrom('sent', 'delivered', 'read') })
    .map(buildMessage);

  fc.assert(
    fc.property(fc.array(messageArbitrary), (messages) => {
      expect(mergeMessages([], [...messages].reverse())).toEqual(mergeMessages([], messages));
    }),
    { seed: 1 },
  );
});

test('an overlapping page keeps the older messages and their cursor', () => {
  expect(mergeNewestPage(buildPage([4, 3], '3'), buildPage([5, 4], '4'))).toEqual(buildPage([5, 4, 3], '3'));
});

test('a page without overlap replaces the older messages', () => {
  expect(mergeNewestPage(buildPage([2, 1]), buildPage([6, 5], '5'))).toEqual(buildPage([6, 5], '5'));
});

test('a message that the server has deleted discards the cached pages', () => {
  expect(mergeNewestPage(buildPage([7, 6, 5, 1]), buildPage([6, 5], '5'))).toEqual(buildPage([6, 5], '5'));
});

test('a truncated page continues before its oldest remaining message', () => {
  expect(truncatePage(buildPage([9, 7, 4]), 2)).toEqual(buildPage([9, 7], '7'));
});
