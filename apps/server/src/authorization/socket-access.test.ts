import { randomUUID } from 'node:crypto';
import { APP_SOCKET_PATH, AppRequestSchema } from '@family-safety/contract/app-socket';
import { CommandFrameSchema } from '@family-safety/contract/commands';
import { AUTHENTICATION_TIMEOUT_MS, CLOSE_CODES, MAX_JSON_BYTES } from '@family-safety/contract/transport';
import { UplinkSchema, WATCH_SOCKET_PATH } from '@family-safety/contract/watch-protocol';
import { describe, expect } from 'vitest';
import { buildHeartbeat, callWatch } from '../../test/call-scenarios';
import { sendText } from '../../test/chat';
import { TOWN_CENTER } from '../../test/factories';
import { DEFAULT_START_TIME } from '../../test/fake-clock';
import { openRawSocket } from '../../test/raw-socket';
import { recordSideEffects } from '../../test/record-side-effects';
import { sendCommand } from '../../test/remote-control';
import { createFamilyWithWatch, type FamilyWithWatch } from '../../test/scenarios';
import { test } from '../../test/server-test';
import { TestWatch } from '../../test/test-watch';

type ResourceIds = Record<'deviceId' | 'callId' | 'commandId' | 'messageId', string>;

interface FrameRule {
  /** Builds a valid frame that refers to `ids` wherever it can. */
  buildFields: (ids: ResourceIds) => object;
  /** The error for another family's ids. Without one, the frame is accepted and concerns only its sender. */
  foreignError?: string;
  /** The state of the call in which its own peer could send the frame. The default is `active`. */
  callState?: 'ringing';
  isAllowedUnbound?: true;
}

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
const REPORT_TIME = DEFAULT_START_TIME.toISOString();
const UNKNOWN_IDS = { deviceId: randomUUID(), callId: randomUUID(), commandId: randomUUID(), messageId: randomUUID() };

const APP_RULES: Record<string, FrameRule> = {
  ping: { buildFields: () => ({}), isAllowedUnbound: true },
  call_heartbeat: { buildFields: ({ callId }) => buildHeartbeat(callId), foreignError: 'not_found' },
  call_signal: {
    buildFields: ({ callId }) => ({ callId, sequence: 1, signal: { type: 'camera', isOn: true } }),
    foreignError: 'not_found',
  },
};

const UPLINK_RULES: Record<string, FrameRule> = {
  ...APP_RULES,
  ack: { buildFields: ({ commandId }) => ({ ack: commandId, ok: true }), isAllowedUnbound: true },
  location: { buildFields: () => ({ t: REPORT_TIME, ...TOWN_CENTER, acc: 20, src: 'gps' }) },
  sos: { buildFields: () => ({}) },
  status: { buildFields: () => ({ t: REPORT_TIME, bat: 50 }) },
  health: { buildFields: () => ({ date: REPORT_TIME.slice(0, 10), steps: 4210 }) },
  chat: { buildFields: () => ({ body: 'On my way' }) },
  chat_receipt: { buildFields: ({ messageId }) => ({ messageId, status: 'read' }) },
  call_start: { buildFields: ({ callId }) => ({ callId, kind: 'voice' }), foreignError: 'id_conflict' },
  call_answer: { buildFields: ({ callId }) => ({ callId }), foreignError: 'not_found', callState: 'ringing' },
  call_end: { buildFields: ({ callId }) => ({ callId, reason: 'hung_up' }), foreignError: 'not_found' },
};

function buildFrame(type: string, rule: FrameRule, ids: ResourceIds) {
  return { type, deviceId: ids.deviceId, ...rule.buildFields(ids) };
}

/** Returns once the watch has received each resource, so that no delivery writes to them later. */
async function createResources(family: FamilyWithWatch, { callState }: FrameRule): Promise<ResourceIds> {
  const { deviceId, watch } = family;
  const { id: commandId } = await sendCommand(family, 'ring');
  await watch.takeCommand('ring');
  const { id: messageId } = await sendText(family);
  await watch.takeEvent('chat');
  const { id: callId } = await callWatch(family);
  await watch.takeEvent('call_updated');
  if (callState !== 'ringing') await watch.client.send({ type: 'call_answer', callId });
  return { deviceId, callId, commandId, messageId };
}

describe.for([
  [APP_SOCKET_PATH, AppRequestSchema, APP_RULES],
  [WATCH_SOCKET_PATH, UplinkSchema, UPLINK_RULES],
] as const)('the socket %s', ([path, schema, rules]) => {
  test('has a rule for every frame type', () => {
    const frameTypes = schema.options.map((option) => option.entries.type.literal);

    expect(Object.keys(rules).sort()).toEqual(frameTypes.sort());
  });

  test.for(Object.entries(rules))('closes at a %s frame before authentication', async ([type, rule], { server }) => {
    const rawSocket = await openRawSocket(server.url + path);

    rawSocket.sendFrame(buildFrame(type, rule, UNKNOWN_IDS));

    expect(await rawSocket.closed).toBe(CLOSE_CODES.unauthenticated);
  });
});

describe("the app's socket", () => {
  test.for(Object.entries(APP_RULES))(
    "a %s frame with another family's ids has no effect on that family",
    async ([type, rule], { server, family }) => {
      const ids = await createResources(await createFamilyWithWatch(server), rule);
      const appSocket = await family.admin.openSocket();

      const outcome = await recordSideEffects(server, Object.values(ids), async () => {
        appSocket.sendFrame(buildFrame(type, rule, ids));
        return (await appSocket.takeEvent(rule.foreignError ? 'call_frame_refused' : 'pong')).error;
      });

      expect(outcome).toEqual({ result: rule.foreignError, sideEffects: [] });
    },
  );

  test('closes at a frame over 64 KiB', async ({ family }) => {
    const appSocket = await family.admin.openSocket();

    appSocket.sendFrame({ type: 'ping', padding: 'x'.repeat(MAX_JSON_BYTES) });

    expect(await appSocket.closed).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  test('closes unless it is authenticated within 10 s', async ({ server }) => {
    const rawSocket = await openRawSocket(server.url + APP_SOCKET_PATH);

    await server.clock.advance(AUTHENTICATION_TIMEOUT_MS);

    expect(await rawSocket.closed).toBe(CLOSE_CODES.authenticationTimeout);
  });
});

describe("a watch's socket", () => {
  test.for(Object.entries(UPLINK_RULES))(
    "a %s uplink with another family's ids has no effect on that family",
    async ([type, rule], { server, family }) => {
      const ids = await createResources(await createFamilyWithWatch(server), rule);

      const outcome = await recordSideEffects(
        server,
        Object.values(ids),
        async () => (await family.watch.client.send(buildFrame(type, rule, ids))).error,
      );

      expect(outcome).toEqual({ result: rule.foreignError, sideEffects: [] });
    },
  );

  test("an uplink with the watch's own ids has a recorded effect", async ({ server, family }) => {
    const ids = await createResources(family, UPLINK_RULES.ack);

    const { sideEffects } = await recordSideEffects(server, [ids.commandId], () =>
      family.watch.client.send(buildFrame('ack', UPLINK_RULES.ack, ids)),
    );

    expect(sideEffects.join()).toMatch(/commands\(.+command_updated/);
  });

  test.for(Object.entries(UPLINK_RULES).filter(([, rule]) => !rule.isAllowedUnbound))(
    'a %s uplink is refused before binding',
    async ([type, rule], { server }) => {
      const watch = await new TestWatch(server).connect();

      const { error } = await watch.client.send(buildFrame(type, rule, UNKNOWN_IDS));

      expect(error).toBe('device_not_bound');
    },
  );

  test('carries no remote command beyond locate, ring, photo and power off', () => {
    expect(CommandFrameSchema.entries.cmd.options).toEqual(['locate', 'ring', 'photo', 'power_off']);
  });
});
