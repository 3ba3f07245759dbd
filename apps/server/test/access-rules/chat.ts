import { randomUUID } from 'node:crypto';
import type { AccessRules } from '../access-rule';
import { buildTextInput } from '../chat';
import { createTestPhoto } from '../test-photo';
import { createTestVoiceClip } from '../test-voice-clip';

const voiceClip = await createTestVoiceClip();

async function createParams() {
  return { messageId: randomUUID(), uplinkId: 'm-1' };
}

export default {
  'GET /v1/threads': { role: 'member' },
  'GET /v1/devices/:deviceId/messages': { role: 'member' },
  'POST /v1/devices/:deviceId/messages': { role: 'member', body: buildTextInput },
  'POST /v1/devices/:deviceId/messages/read': { role: 'member', body: { sequence: 1 } },
  'PUT /v1/devices/:deviceId/voice-messages/:messageId': { role: 'member', body: voiceClip, createParams },
  'PUT /v1/watch/voice-messages/:uplinkId': { role: 'watch', body: voiceClip, createParams },
  'PUT /v1/watch/photo-messages/:uplinkId': { role: 'watch', body: await createTestPhoto(), createParams },
} satisfies AccessRules;
