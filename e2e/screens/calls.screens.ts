import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { callFamily } from '@family-safety/server/test/call-scenarios';
import { addFamilyMember, createFamilyWithWatch, disconnectWatch } from '@family-safety/server/test/scenarios';
import { expect, type Page } from '@playwright/test';
import { failRequests } from '../fixtures/api-faults';
import { pressButtons, startVideoCall, test } from '../fixtures/call-test';
import { captureScreen, pauseClock, renderPausedPage } from '../fixtures/capture-screen';
import { expectIncomingMedia, reportConnectionState } from '../fixtures/media-probe';

const SIM_NUMBER = '+84912345678';

async function captureCall(page: Page, expectedText: string, name: string) {
  await expect(page.getByRole('dialog').getByText(expectedText)).toBeVisible();
  await captureScreen(page, `call-${name}`);
}

test('a connected voice call', async ({ peers: { phone, face } }) => {
  await pressButtons(phone, 'Call');
  await expect(face.getByText('Incoming voice call')).toBeVisible();
  await captureScreen(face, 'watch-call-incoming');
  await pressButtons(face, 'Answer');
  await expect(phone.getByRole('timer')).toBeVisible();
  await phone.getByRole('switch', { name: 'Speaker' }).click();
  await captureScreen(phone, 'call-voice');

  await pressButtons(phone, 'Minimise call');
  await captureScreen(phone, 'call-minimized');
  await pressButtons(phone, 'Return to the call with Mai');

  await pressButtons(face, 'End');
  await captureCall(phone, 'Call ended', 'ended');
});

test('a connected video call', async ({ peers }) => {
  await startVideoCall(peers);
  await Promise.all(peers.probes.map(expectIncomingMedia));
  await captureScreen(peers.phone, 'call-video');
  await captureScreen(peers.face, 'watch-call-video');
});

test('a call that is reconnecting', async ({ peers: { phone, face, probes } }) => {
  await pressButtons(phone, 'Call');
  await pressButtons(face, 'Answer');
  await expect(phone.getByRole('timer')).toBeVisible();
  await Promise.all([phone, face].map(pauseClock));

  await reportConnectionState(probes[0], 'disconnected');
  await captureScreen(phone, 'call-reconnecting', renderPausedPage);
  await expect(phone.getByText('Reconnecting…')).toBeVisible();
});

test('a call that does not connect', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server, { simNumber: SIM_NUMBER });
  const page = await openApp({
    user: family.admin,
    permissionStates: { camera: 'blocked' },
  });
  const takeRingingCall = () => family.watch.events.take((event) => event.state === 'ringing');

  await pressButtons(page, 'Call');
  await page.getByRole('switch', { name: 'Video' }).click();
  await family.watch.client.send({ type: 'call_answer', callId: (await takeRingingCall()).callId });
  await captureCall(page, 'Connecting…', 'connecting-camera-refused');

  await pressButtons(page, 'End');
  await family.watch.events.take((event) => event.state === 'missed');
  await pressButtons(page, 'Call');
  await captureCall(page, 'Ringing the watch…', 'ringing');
  await family.watch.client.send({ type: 'call_end', callId: (await takeRingingCall()).callId, reason: 'hung_up' });
  await captureCall(page, 'Call declined', 'declined');

  await disconnectWatch(family);
  await page.getByRole('dialog').getByRole('button', { name: 'Call again' }).click();
  await captureCall(page, "We'll keep trying", 'ringing-offline');
  await server.clock.advance(CALL_TIMEOUT_MS);
  await captureCall(page, 'Watch offline', 'watch-offline');
});

test('an incoming call', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server, { childName: 'Nguyễn Hoàng Bảo Ngọc' });
  const grandma = await addFamilyMember(server, family.admin);
  const callId = await callFamily(family, 'video');
  const page = await openApp({ user: family.admin, path: `/calls/${callId}` });
  await captureCall(page, 'Incoming video call', 'incoming');

  await family.watch.client.send({ type: 'call_end', callId, reason: 'hung_up' });
  await captureCall(page, 'Missed call', 'missed');

  const secondCallId = await callFamily(family);
  await expect(page.getByText('Incoming voice call')).toBeVisible();
  await grandma.post(`/v1/calls/${secondCallId}/answer`);
  await captureCall(page, 'Answered by Grandma', 'answered-elsewhere');

  await pressButtons(page, 'Close', 'Call');
  await captureCall(page, 'Watch busy', 'busy');
});

test('the notification of a call that does not load', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  const page = await openApp({
    user: family.admin,
    path: `/calls/${await callFamily(family)}`,
    preparePage: (newPage) => failRequests(newPage, '**/v1/{calls/*,me/incoming-calls}'),
  });

  await expect(page.getByText("We couldn't load this call")).toBeVisible();
  await captureScreen(page, 'call-link-error');
});

test('a refused microphone', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, permissionStates: { microphone: 'blocked' } });

  await pressButtons(page, 'Call');

  await captureCall(page, 'Microphone access is off', 'microphone-refused');
});
