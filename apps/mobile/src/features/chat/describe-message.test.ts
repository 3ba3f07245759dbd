import { USER_ID } from '../../../test/factories';
import { buildMessage, buildOwnMessage } from '../../../test/message-factory';
import { describeMessage } from './describe-message';

test.each([
  ['You sent Mai 5 points', buildOwnMessage({ kind: 'points', points: 5 })],
  ['You sent Mai 1 point', buildOwnMessage({ kind: 'points', points: 1 })],
  ['You video-called Mai · 2:31', buildOwnMessage({ kind: 'video_call', durationS: 151 })],
  ['You called Mai · no answer', buildOwnMessage({ kind: 'voice_call', durationS: null })],
  ['Mai called · 0:40', buildMessage({ kind: 'voice_call', durationS: 40 })],
  ['Missed video call from Mai', buildMessage({ kind: 'video_call', durationS: null })],
  ['Mai sent a photo', buildMessage({ kind: 'photo' })],
  ['Former member: Hello', buildMessage({ senderType: 'user', senderId: null, body: 'Hello' })],
])('a message is described as "%s"', (expectedText, message) => {
  expect(describeMessage(message, { childName: 'Mai', userId: USER_ID })).toBe(expectedText);
});
