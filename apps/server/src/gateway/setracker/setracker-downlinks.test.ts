import { randomUUID } from 'node:crypto';
import { COMMAND_TIMEOUT_MS } from '@family-safety/contract/commands';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { describe, expect, onTestFinished } from 'vitest';
import { buildTextInput } from '../../../test/chat';
import { createTestAmrClip } from '../../../test/fake-transcoder';
import { postReward } from '../../../test/rewards';
import {
  bindSetrackerWatch,
  getSyncState,
  requestBinding,
  startSetrackerServer,
  test,
  type SetrackerFamily,
  type SetrackerServer,
} from '../../../test/setracker-test';
import { SetrackerWatch } from '../../../test/setracker-watch';
import { createTestPhoto } from '../../../test/test-photo';
import { createTestVoiceClip } from '../../../test/test-voice-clip';
import { addSettingsItem } from '../../../test/watch-settings';
import { ECHO_TIMEOUT_MS } from './command-queue';
import { encodeTextCommands } from './encode-text';

describe('commands', () => {
  test.for([
    ['locate', 'CR'],
    ['ring', 'FIND'],
    ['power_off', 'POWEROFF'],
  ] as const)('%s is done when the watch echoes %s', async ([type, keyword], { family }) => {
    const { admin, watch, devicePath } = family;

    await admin.post(`${devicePath}/commands`, { type });
    await watch.takeFrame(keyword);

    await expect.poll(() => admin.list(`${devicePath}/commands`)).toMatchObject([{ type, state: 'done' }]);
  });

  test('a photo completes its command', async ({ family: { admin, watch, devicePath } }) => {
    await admin.post(`${devicePath}/commands`, { type: 'photo' });
    await watch.takeFrame('rcapture');

    await watch.sendPhoto(await createTestPhoto());

    await expect
      .poll(() => admin.list(`${devicePath}/commands`))
      .toMatchObject([{ state: 'done', resultUrl: expect.any(String) }]);
  });

  test('a photo after its command has expired goes to the chat', async ({ server, family }) => {
    const { admin, watch, devicePath } = family;
    await admin.post(`${devicePath}/commands`, { type: 'photo' });
    await watch.takeFrame('rcapture');
    await server.clock.advance(COMMAND_TIMEOUT_MS);

    await watch.sendPhoto(await createTestPhoto());

    await expect.poll(() => admin.list(`${devicePath}/messages`)).toMatchObject([{ kind: 'photo' }]);
  });

  test('a reward sends the balance', async ({ family }) => {
    await postReward(family, { points: 7 });

    expect(await family.watch.takeFrame('FLOWER')).toBe('FLOWER,7');
  });
});

describe('chat', () => {
  test("a long text arrives in parts, after its sender's name", async ({ family: { admin, watch, devicePath } }) => {
    const body = 'Về nhà lúc sáu giờ nhé! '.repeat(6).trim();

    await admin.post(`${devicePath}/messages`, buildTextInput(body));

    expect((await watch.takeText()) + (await watch.takeText())).toBe(`Linh: ${body}`);
  });

  test('a text that contains a frame arrives as text', async ({ family: { admin, watch, devicePath } }) => {
    const body = `][3G*${watch.wireId}*0007*FACTORY]`;

    await admin.post(`${devicePath}/messages`, buildTextInput(body));

    expect(await watch.takeText()).toBe(`Linh: ${body}`);
  });

  test('an echoed text is delivered', async ({ family: { admin, devicePath } }) => {
    await admin.post(`${devicePath}/messages`, buildTextInput());

    await expect.poll(() => admin.list(`${devicePath}/messages`)).toMatchObject([{ status: 'delivered' }]);
  });

  test('a text without an echo is sent again on the next connection', async ({ family }) => {
    const { admin, watch, devicePath } = family;
    watch.ignoredKeywords.add('MESSAGE');
    await admin.post(`${devicePath}/messages`, buildTextInput('Call me'));
    await watch.takeText();

    await watch.connect();
    await watch.sendHeartbeat();

    expect(await watch.takeText()).toBe('Linh: Call me');
  });

  test('an echo after a loss of signal still delivers its text', async ({ server, family }) => {
    const { admin, watch, devicePath } = family;
    watch.ignoredKeywords.add('MESSAGE');
    await admin.post(`${devicePath}/messages`, buildTextInput());
    await watch.takeText();

    await server.clock.advance(3 * MINUTE_MS);
    watch.send('MESSAGE');

    await expect.poll(() => admin.list(`${devicePath}/messages`)).toMatchObject([{ status: 'delivered' }]);
  });

  test('one echo delivers only the older of two texts', async ({ family: { admin, watch, devicePath } }) => {
    watch.ignoredKeywords.add('MESSAGE');
    await admin.post(`${devicePath}/messages`, buildTextInput('First'));
    await admin.post(`${devicePath}/messages`, buildTextInput('Second'));
    await watch.takeText();

    watch.send('MESSAGE');
    await watch.takeText();

    await expect
      .poll(() => admin.list(`${devicePath}/messages`))
      .toMatchObject([{ status: 'sent' }, { status: 'delivered' }]);
  });

  test('a voice clip of 20 s arrives as two AMR files of 10 s', async ({ family: { admin, watch, devicePath } }) => {
    await admin.put(`${devicePath}/voice-messages/${randomUUID()}`, await createTestVoiceClip(20));

    const clips = [await watch.takeVoice(), await watch.takeVoice()];

    expect(clips).toEqual([createTestAmrClip(10), createTestAmrClip(10)]);
  });
});

describe('settings', () => {
  /** Resolves when the server has the echo of every part other than the phone book. */
  async function addContactWithoutEcho(family: SetrackerFamily) {
    family.watch.ignoredKeywords.add('PHB');
    await addSettingsItem(family, 'contacts');
    await family.watch.takeFrame('REMOVE');
    await family.watch.sendHeartbeat();
  }

  test.for([
    ['contacts', 'PHB', 'PHB,+84901234567,004C0069006E0068,'],
    ['alarms', 'REMIND', 'REMIND,06:30-1-3-0111110,'],
    ['quiet-blocks', 'SILENCETIME2', 'SILENCETIME2,07:45-11:30-0111110,'],
  ] as const)('an item of %s is sent with %s', async ([listPath, keyword, expectedPrefix], { family }) => {
    await addSettingsItem(family, listPath);

    expect(await family.watch.takeFrame(keyword)).toContain(expectedPrefix);
  });

  test('a new report interval is sent in seconds', async ({ family: { admin, watch, devicePath } }) => {
    await admin.patch(devicePath, { reportIntervalMin: 5 });

    expect(await watch.takeFrame('UPLOAD')).toBe('UPLOAD,300');
  });

  test('the settings are pending while one part has no echo', async ({ family }) => {
    await addContactWithoutEcho(family);

    expect(await getSyncState(family)).toBe('pending');
  });

  test('the settings are synced on a watch without a pedometer', async ({ family }) => {
    family.watch.ignoredKeywords.add('PEDO');

    await addSettingsItem(family, 'alarms');
    await family.watch.takeFrame('PEDO');

    await expect.poll(() => getSyncState(family)).toBe('synced');
  });

  test('a watch that ignores PHB is synced with PHBX', async ({ server, family }) => {
    await addContactWithoutEcho(family);

    await server.clock.advance(ECHO_TIMEOUT_MS);

    expect(await family.watch.takeFrame('PHBX')).toBe('PHBX,1,004C0069006E0068,+84901234567,');
    await expect.poll(() => getSyncState(family)).toBe('synced');
  });

  test('the settings are refused if the watch reports a failure', async ({ server, family }) => {
    family.watch.ignoredKeywords.add('PHBX');
    await addContactWithoutEcho(family);
    await server.clock.advance(ECHO_TIMEOUT_MS);
    await family.watch.takeFrame('PHBX');

    family.watch.send('PHBX,0');

    await expect.poll(() => getSyncState(family)).toBe('refused');
  });

  test('only the newer of two documents is sent in the other dialect', async ({ server, family }) => {
    await addContactWithoutEcho(family);
    await addContactWithoutEcho(family);
    await server.clock.advance(SECOND_MS);
    await family.watch.sendHeartbeat();

    await server.clock.advance(ECHO_TIMEOUT_MS);

    await expect.poll(() => getSyncState(family)).toBe('synced');
    expect(family.watch.received.frames.filter(({ content }) => content.startsWith('PHBX,1,'))).toHaveLength(1);
  });

  test('each connection gets the UTC offset', async ({ family: { watch } }) => {
    await watch.connect();
    await watch.sendHeartbeat();

    expect(await watch.takeFrame('LZ')).toBe('LZ,0,7');
  });

  test('the UTC offset is sent again when daylight-saving time starts', async () => {
    const server = await startSetrackerServer(new Date('2027-03-28T00:55:00Z'));
    onTestFinished(() => server.stop());
    const { watch } = await bindSetrackerWatch(server, { timeZone: 'Europe/London' });

    await server.clock.advance(5 * MINUTE_MS);

    await expect.poll(() => watch.received.frames.at(-1)?.content).toBe('LZ,0,1');
  });
});

describe('a watch that echoes nothing', () => {
  async function bindWithoutEchoes(server: SetrackerServer) {
    const family = await requestBinding(server, {}, new SetrackerWatch({ ...server, hasEchoes: false }));
    await family.admin.post(`${family.devicePath}/bind-code`, { code: await family.watch.takeBindCode() });
    await family.watch.takeFrame('REMOVE');
    return family;
  }

  /** Advances the clock by a second at each poll. The watch sends no frame, so no echo timeout starts. */
  function pollCommands({ clock }: SetrackerServer, { watch }: SetrackerFamily) {
    return expect.poll(async () => {
      await clock.advance(SECOND_MS);
      return watch.received.frames.map(({ content }) => content);
    });
  }

  test('gets every part of every text', async ({ server }) => {
    const family = await bindWithoutEchoes(server);
    const bodies = ['Dinner is at six. '.repeat(8).trim(), 'Call me'];

    for (const body of bodies) await family.admin.post(`${family.devicePath}/messages`, buildTextInput(body));

    const expectedCommands = bodies.flatMap((body) => encodeTextCommands(`Linh: ${body}`));
    await pollCommands(server, family).toEqual(expect.arrayContaining(expectedCommands));
  });

  test('gets changed settings', async ({ server }) => {
    const family = await bindWithoutEchoes(server);

    await family.admin.patch(family.devicePath, { reportIntervalMin: 5 });

    await pollCommands(server, family).toContain('UPLOAD,300');
  });
});
