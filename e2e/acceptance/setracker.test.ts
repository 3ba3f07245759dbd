import type { Device } from '@family-safety/contract/devices';
import { SECOND_MS } from '@family-safety/contract/time';
import { buildPosition, buildZoneInput } from '@family-safety/server/test/factories';
import { createTestAmrClip } from '@family-safety/server/test/fake-transcoder';
import { createFamilyAdmin } from '@family-safety/server/test/scenarios';
import { SetrackerWatch } from '@family-safety/server/test/setracker-watch';
import { expect } from '@playwright/test';
import { enterChildDetails, submitImei } from '../fixtures/bind-steps';
import { holdRecordButton } from '../fixtures/chat-steps';
import { SIM_NUMBER, test } from '../fixtures/setracker-app-test';

test('a SeTracker watch works with the app over TCP', async ({
  server,
  gatewayPort,
  openApp,
  previewUrl,
  advanceTime,
}) => {
  const admin = await createFamilyAdmin(server);
  const watch = new SetrackerWatch({ port: gatewayPort, clock: server.clock });
  server.onStop(() => watch.disconnect());
  const page = await openApp({ user: admin, path: '/bind' });
  const pressButton = (name: string) => page.getByRole('button', { name }).click();

  await test.step('it is bound with the code on its screen', async () => {
    await pressButton('SeTracker watch');
    await pressButton('I understand');
    await submitImei(page, watch.imei);
    await page.getByRole('textbox', { name: 'SIM number' }).fill(SIM_NUMBER);
    await pressButton('Continue');
    await enterChildDetails(page);
    await pressButton('Continue');
    await expect(page.getByText(`,ip,family.example.org,${gatewayPort}#`)).toBeVisible();

    await watch.connect();
    await watch.sendHeartbeat();
    await page.getByLabel('6-digit code').fill(await watch.takeBindCode());

    await expect(page.getByText("Mai's watch is ready")).toBeVisible();
  });
  const [{ id: deviceId }] = await admin.list<Device>('/v1/devices');

  await test.step('entering a zone raises an alert', async () => {
    await admin.post(`/v1/devices/${deviceId}/zones`, buildZoneInput({ name: 'School' }));
    watch.sendPosition(buildPosition(1000));
    await page.goto(`${previewUrl}/alerts`);
    await advanceTime(SECOND_MS);

    watch.sendPosition(buildPosition(0));

    await expect(page.getByRole('button', { name: 'Unread, Mai entered School' })).toBeVisible();
  });

  await test.step('its voice message appears in the chat', async () => {
    await page.goto(`${previewUrl}/chat`);

    await watch.sendVoice(createTestAmrClip(3));

    await expect(page.getByRole('button', { name: 'Play voice message' })).toHaveText('0:03');
  });

  await test.step('it receives a voice message from the app', async () => {
    await holdRecordButton(page);
    await page.mouse.up();

    expect((await watch.takeVoice()).toString()).toMatch(/^#!AMR\n/);
    await expect(page.getByText('· Delivered')).toBeVisible();
  });

  await test.step('it receives a new contact', async () => {
    await page.goto(`${previewUrl}/devices/${deviceId}/contacts`);
    await pressButton('Add a contact');
    await page.getByRole('textbox', { name: 'Name' }).fill('Hoa');
    await page.getByRole('textbox', { name: 'Phone number' }).fill('+84 91 234 5678');

    await pressButton('Save');

    await expect.poll(() => watch.takeFrame('PHB')).toContain('84912345678');
    await expect(page.getByText('All settings are on the watch')).toBeVisible();
  });

  await test.step('its SOS opens the card', async () => {
    await advanceTime(SECOND_MS);

    await watch.pressSos(buildPosition(0));

    await expect(
      page.getByRole('alertdialog', { name: 'SOS from Mai' }).getByLabel('Mai on the SOS map'),
    ).toBeVisible();
  });
});
