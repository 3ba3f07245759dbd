import type { Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import { bindWatch, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { startSecretlessGateway } from '@family-safety/server/test/secretless-watch';
import { TestWatch } from '@family-safety/server/test/test-watch';
import { addSettingsItem } from '@family-safety/server/test/watch-settings';
import { expect, type Page } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { submitImei } from '../fixtures/bind-steps';
import { captureScreen } from '../fixtures/capture-screen';
import { sendMessage } from '../fixtures/chat-steps';
import { test as setrackerTest, SIM_NUMBER } from '../fixtures/setracker-app-test';

const IMEI = '861247000000175';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

async function captureText(page: Page, text: string, name: string) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('replacing and unbinding', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  await bindWatch(server, admin, { childName: 'Bảo' });
  const newWatch = await new TestWatch(server).connect();
  const page = await openApp({ user: admin, path: '/settings' });
  await captureText(page, 'Bind a watch', 'watches-section');

  await pressButton(page, "Bảo's watch");
  await captureText(page, 'Replace watch', 'watches-actions');
  await pressButton(page, 'Unbind watch');
  await captureText(page, 'This erases', 'watches-unbind');
  await pressButton(page, 'Unbind and erase');
  await pressButton(page, "Bảo's watch was unbound");

  await pressButton(page, "Mai's watch");
  await pressButton(page, 'Replace watch');
  await page.getByRole('textbox', { name: 'IMEI' }).fill(newWatch.imei);
  await captureScreen(page, 'replace-imei');
  await pressButton(page, 'Send to watch');
  await captureText(page, "Confirm on Mai's new watch", 'replace-pending');
  newWatch.client.answerCommand((await newWatch.takeCommand('bind')).id, false);
  await captureText(page, 'Nothing changed', 'replace-declined');
  await pressButton(page, 'Try again');
  newWatch.client.answerCommand((await newWatch.takeCommand('bind')).id, true);
  await captureText(page, "Mai's new watch is ready", 'replace-bound');
});

setrackerTest('binding by text message and code', async ({ server, openApp, advanceTime }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: `/bind?deviceId=${deviceId}` });
  await captureText(page, 'Which kind', 'setracker-bind-kind');
  await pressButton(page, 'SeTracker watch');
  await captureText(page, 'not encrypted', 'setracker-bind-warning');
  await pressButton(page, 'I understand');
  await submitImei(page, IMEI);
  await page.getByRole('textbox', { name: 'SIM number' }).fill('+84 90 123 4567');
  await captureScreen(page, 'setracker-bind-sim');
  await pressButton(page, 'Continue');
  await captureText(page, 'Give it a new password', 'setracker-bind-texts');
  await captureText(page, 'Cancel', 'setracker-bind-texts-end');

  await advanceTime(15 * MINUTE_MS);
  await captureText(page, 'If no code appeared', 'setracker-bind-timeout');
  await pressButton(page, 'Try again');
  await expect(page.getByText('Send the watch two texts')).toBeVisible();

  const gateway = await startSecretlessGateway(server);
  const { code } = await (await gateway.connectWatch(IMEI)).takeBindCommand();
  await gateway.stop();
  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await captureText(page, "That code isn't right", 'setracker-bind-code');
});

setrackerTest('a watch with fewer capabilities', async ({ server, openApp, previewUrl, advanceTime }) => {
  const family = await createFamilyWithWatch(server, { simNumber: SIM_NUMBER });
  const { admin, watch, deviceId, devicePath } = family;
  await watch.reportLocation();
  await watch.client.send({ type: 'health', date: '2027-01-12', steps: 4210 });
  for (const time of ['06:30', '07:10', '16:00', '19:30']) await addSettingsItem(family, 'alarms', { time, label: '' });
  await addSettingsItem(family, 'contacts', { isSos: true });
  const request = await admin.post<Device>(`${devicePath}/replacements`, { imei: IMEI, protocol: 'setracker' });
  const gateway = await startSecretlessGateway(server);
  const { code } = await (await gateway.connectWatch(IMEI)).takeBindCommand();
  await admin.post(`/v1/devices/${request.id}/bind-code`, { code });

  const page = await openApp({ user: admin, path: '/chat' });
  await sendMessage(page, 'Home by six, please');
  await captureText(page, 'read receipts', 'setracker-chat');
  await gateway.stop();

  for (const { path, text, name } of [
    { path: '/health', text: "doesn't measure sleep", name: 'health' },
    { path: '/alarms', text: 'up to 3 alarms', name: 'alarms' },
    { path: '/quiet-hours/new', text: 'blocks all calls', name: 'quiet-time' },
    { path: '/contacts', text: '1 of 10 contacts', name: 'contacts' },
    { path: '', text: 'not encrypted', name: 'child' },
  ]) {
    await page.goto(`${previewUrl}/devices/${deviceId}${path}`);
    await captureText(page, text, `setracker-${name}`);
  }
  await pressButton(page, 'Details');
  await captureText(page, 'Others could look in', 'setracker-encryption');

  await advanceTime(2 * MINUTE_MS);
  await page.goto(`${previewUrl}/settings`);
  await pressButton(page, "Mai's watch");
  await pressButton(page, 'Unbind watch');
  await captureText(page, 'It will keep your contacts', 'setracker-unbind-offline');
});
