import { randomUUID } from 'node:crypto';
import { MAX_VOICE_BYTES, type Message } from '@family-safety/contract/chat';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { listMessages, sendText } from '../../../test/chat';
import { createFamilyWithWatch, disconnectWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { createTestPhoto } from '../../../test/test-photo';
import { createTestVoiceClip } from '../../../test/test-voice-clip';

const voiceClip = await createTestVoiceClip(3);

function sendVoice({ admin, devicePath }: FamilyWithWatch, clip: Blob, messageId = randomUUID()) {
  return admin.request<Message>('PUT', `${devicePath}/voice-messages/${messageId}?waveform=0,50,100`, clip);
}

function sendReceipt({ watch }: FamilyWithWatch, messageId: string, status: 'delivered' | 'read') {
  return watch.client.send({ type: 'chat_receipt', messageId, status });
}

/** Sends a final message and waits for it. Returns the texts that the watch received before it. */
async function collectReceivedTexts(family: FamilyWithWatch) {
  const { id } = await sendText(family);
  await family.watch.events.take((event) => event.type === 'chat' && event.messageId === id);
  return family.watch.events.frames.flatMap((event) => (event.type === 'chat' ? event.body : [])).slice(0, -1);
}

describe('delivery to the watch', () => {
  test("a connected watch receives a message with its sender's name", async ({ family }) => {
    const { id } = await sendText(family, 'Hello');

    expect(await family.watch.takeEvent('chat')).toMatchObject({ messageId: id, senderName: 'Linh', body: 'Hello' });
  });

  test('a watch that was offline receives what it missed, in order and once', async ({ family }) => {
    await disconnectWatch(family);
    for (const body of ['One', 'Two', 'Three']) await sendText(family, body);

    await family.watch.connect();

    expect(await collectReceivedTexts(family)).toEqual(['One', 'Two', 'Three']);
  });

  test('only a message without a receipt is repeated on the next connection', async ({ family }) => {
    const { id } = await sendText(family, 'Confirmed');
    await family.watch.takeEvent('chat');
    await sendReceipt(family, id, 'delivered');
    await sendText(family, 'Unconfirmed');
    await family.watch.takeEvent('chat');
    await disconnectWatch(family);

    await family.watch.connect();

    expect(await collectReceivedTexts(family)).toEqual(['Confirmed', 'Unconfirmed', 'Unconfirmed']);
  });

  test('a watch does not receive its own message', async ({ family }) => {
    await family.watch.client.send({ type: 'chat', body: 'Hi' });

    expect(await collectReceivedTexts(family)).toEqual([]);
  });
});

describe('receipts', () => {
  test("a receipt reaches the sender's socket", async ({ family }) => {
    const appSocket = await family.admin.openSocket();
    const { id } = await sendText(family);

    await sendReceipt(family, id, 'delivered');

    expect(await appSocket.takeEvent('message_updated')).toMatchObject({ message: { id, status: 'delivered' } });
  });

  test('a late delivery receipt does not undo a read receipt', async ({ family }) => {
    const { id } = await sendText(family);
    await sendReceipt(family, id, 'read');

    await sendReceipt(family, id, 'delivered');

    expect(await listMessages(family)).toMatchObject([{ status: 'read' }]);
  });

  test("another watch's receipt changes nothing", async ({ server, family }) => {
    const { id } = await sendText(family);

    await sendReceipt(await createFamilyWithWatch(server), id, 'read');

    expect(await listMessages(family)).toMatchObject([{ status: 'sent' }]);
  });
});

describe('messages from the watch', () => {
  test('a resent text is acknowledged and stored once', async ({ family }) => {
    await family.watch.client.send({ type: 'chat', id: 'm-1', body: 'Hi' });

    const result = await family.watch.client.send({ type: 'chat', id: 'm-1', body: 'Hi' });

    expect(result.ok).toBe(true);
    expect(await listMessages(family)).toMatchObject([{ senderType: 'device', senderId: family.deviceId, body: 'Hi' }]);
  });

  test('a resent voice clip is stored once', async ({ family }) => {
    await family.watch.client.transferFile('/v1/watch/voice-messages/m-1', voiceClip);

    await family.watch.client.transferFile('/v1/watch/voice-messages/m-1', voiceClip);

    expect(await listMessages(family)).toMatchObject([{ senderType: 'device', kind: 'voice', durationS: 3 }]);
  });

  test('a photo is served without its metadata', async ({ family }) => {
    await family.watch.client.transferFile('/v1/watch/photo-messages/m-1', await createTestPhoto());
    const [{ mediaUrl }] = await listMessages(family);

    const photoBytes = await family.admin.get<Buffer>(mediaUrl!);

    expect((await sharp(photoBytes).metadata()).exif).toBeUndefined();
  });
});

describe('voice clips from the app', () => {
  test('a clip is stored with its measured duration and its waveform', async ({ family }) => {
    const { body: message } = await sendVoice(family, voiceClip);

    expect(message).toMatchObject({ kind: 'voice', durationS: 3, waveform: [0, 50, 100] });
  });

  test('a retry stores one message', async ({ family }) => {
    const messageId = randomUUID();
    await sendVoice(family, voiceClip, messageId);

    const { body: message } = await sendVoice(family, voiceClip, messageId);

    expect(await listMessages(family)).toEqual([message]);
  });

  test('the watch downloads the uploaded bytes', async ({ family }) => {
    await sendVoice(family, voiceClip);
    const { mediaUrl } = await family.watch.takeEvent('chat');

    const response = await family.watch.client.transferFile(mediaUrl!);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from(await voiceClip.arrayBuffer()));
  });

  test('a clip is served in byte ranges', async ({ family }) => {
    const { body: message } = await sendVoice(family, voiceClip);

    const response = await family.admin.fetch('GET', message.mediaUrl!, undefined, { Range: 'bytes=4-7' });

    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  test.for([1, 60])('a clip of %d s is accepted', async (durationS, { family }) => {
    const { body: message } = await sendVoice(family, await createTestVoiceClip(durationS));

    expect(message.durationS).toBe(durationS);
  });

  test.for([0.5, 61])('a clip of %d s is refused', async (durationS, { family }) => {
    const { body } = await sendVoice(family, await createTestVoiceClip(durationS));

    expect(body).toMatchObject({ error: { message: expect.stringContaining('expected 1 to 60 s') } });
  });

  test.for([
    ['an empty file', new Blob([], { type: 'audio/mp4' })],
    ['text labeled as audio', new Blob(['<html>Hello</html>'], { type: 'audio/mp4' })],
    ['MP4 labeled as WebM', new Blob([voiceClip], { type: 'audio/webm' })],
    ['an unsupported Content-Type', new Blob([voiceClip], { type: 'audio/wav' })],
    ['a clip that ends within its header', voiceClip.slice(0, 500, 'audio/mp4')],
  ] as const)('%s is refused', async ([, clip], { family }) => {
    expect((await sendVoice(family, clip)).errorCode).toBe('media_invalid');
  });

  test('a clip over 2 MiB is refused', async ({ family }) => {
    const clip = new Blob([voiceClip, new Uint8Array(MAX_VOICE_BYTES)], { type: 'audio/mp4' });

    expect((await sendVoice(family, clip)).errorCode).toBe('payload_too_large');
  });
});
